import { getHandOf, hands } from "@ductus/content";
import { faultCodes } from "@ductus/stroke-engine";
import { describeFault } from "./describeFault";

const getMessages = (handId) =>
  faultCodes
    .map(
      (code) =>
        describeFault(
          { code, amount: 0.2, expectedSlantDeg: 60 },
          getHandOf({ handId }),
        ).message,
    )
    .join(" ");

test.each([
  [4, 55, "4° too upright"],
  [-4, 55, "leans 4° too far"],
  [4, 110, "leans 4° too far"],
  [4, 90, "4° to the left"],
])(
  "a slant error of %d° from %d° reads as %s",
  (amount, expectedSlantDeg, expectedText) => {
    expect(
      describeFault(
        { code: "slantDeviation", amount, expectedSlantDeg },
        hands[0],
      ).message,
    ).toContain(expectedText);
  },
);

test("a brush hand is never told about a nib or a shade", () => {
  expect(getMessages("modern-brush")).not.toMatch(/nib|shade/);
});

test("a hand written in a square is never told about a baseline or slant lines", () => {
  expect(getMessages("east-asian")).not.toMatch(/baseline|slant lines/);
});
