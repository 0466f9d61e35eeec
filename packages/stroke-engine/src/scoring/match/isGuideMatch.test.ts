import {
  createGuide,
  createLine,
  movePoints,
  PATHS,
} from "../testing/fixtures";
import { SLOPPY_FINGER, simulateTrace } from "../testing/simulateTrace";
import { isGuideMatch } from "./isGuideMatch";

const underturn = createGuide(PATHS.underturn).points;

describe("isGuideMatch", () => {
  it("accepts a sloppy trace", () => {
    expect(
      isGuideMatch(underturn, simulateTrace(underturn, SLOPPY_FINGER)),
    ).toBe(true);
  });

  it("accepts a line given by its two ends", () => {
    expect(isGuideMatch(createLine(55), createLine(60, 110, 2))).toBe(true);
  });

  it("accepts an attempt 3 pt off an 8 pt guide", () => {
    const guide = createLine(90, 8);
    expect(isGuideMatch(guide, movePoints(guide, 3, 0))).toBe(true);
  });

  it("accepts a short attempt on a guide that a fingertip hides", () => {
    expect(isGuideMatch(createLine(130, 45), createLine(130, 18))).toBe(true);
  });

  it("ignores non-finite points", () => {
    expect(
      isGuideMatch(underturn, [{ x: Number.NaN, y: 0 }, ...underturn]),
    ).toBe(true);
  });

  it.each([
    ["a line", createLine(55)],
    ["an 8 pt line", createLine(55, 8)],
    ["an oval", createGuide(PATHS.oval).points],
    [
      "a narrow loop",
      createGuide("M0 0C0.3 1 0.3 2.5 0.1 2.5C-0.1 2.5 0 1 0.1 0").points,
    ],
  ])("rejects %s drawn in reverse", (_, guide) => {
    expect(isGuideMatch(guide, [...guide].reverse())).toBe(false);
  });

  it.each([25, 85])("rejects a line at %i° against a 55° guide", (angleDeg) => {
    expect(isGuideMatch(createLine(55), createLine(angleDeg))).toBe(false);
  });

  it("rejects another stroke", () => {
    expect(isGuideMatch(underturn, createGuide(PATHS.overturn).points)).toBe(
      false,
    );
  });

  it("rejects the right shape far from the guide", () => {
    expect(isGuideMatch(underturn, movePoints(underturn, 0, 200))).toBe(false);
  });

  it.each([40, 360])(
    "rejects a %i pt line against a 120 pt guide",
    (length) => {
      expect(isGuideMatch(createLine(55), createLine(55, length))).toBe(false);
    },
  );

  it("rejects an empty attempt", () => {
    expect(isGuideMatch(underturn, [])).toBe(false);
  });
});
