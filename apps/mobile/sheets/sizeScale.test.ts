import { getHandOf, hands } from "@ductus/content";
import { describeBodyHeight, getSizeScale, getUnitSizeMm } from "./sizeScale";

test.each([
  ["copperplate", "x-height", 6],
  ["italic", "Nib width", 2],
  ["arabic", "Nib width", 2],
  ["east-asian", "Square", 45],
])("%s is sized by %s, %d mm by default", (handId, name, defaultSizeMm) => {
  expect(getSizeScale(getHandOf({ handId }))).toMatchObject({
    name,
    defaultSizeMm,
  });
});

test.each(hands)("$name offers sizes below and above its default", (hand) => {
  const { sizesMm, defaultSizeMm } = getSizeScale(hand);

  expect(sizesMm.slice(1, -1)).toContain(defaultSizeMm);
});

test("an edged pen's x-height is the hand's number of nib widths", () => {
  expect(getUnitSizeMm(getHandOf({ handId: "foundational" }), 3)).toBe(12);
});

test("a reed's body height is called the alif", () => {
  expect(describeBodyHeight(getHandOf({ handId: "arabic" }), 2)).toBe(
    "Alif 14.3 mm",
  );
});
