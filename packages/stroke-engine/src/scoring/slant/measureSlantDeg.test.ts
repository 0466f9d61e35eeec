import type { Point } from "../../geometry/point";
import {
  createGuide,
  createLine,
  EDGED_HAND,
  PATHS,
} from "../testing/fixtures";
import { simulateTrace } from "../testing/simulateTrace";
import { measureSlantDeg } from "./measureSlantDeg";

function measureError(points: readonly Point[], expectedDeg: number): number {
  return Math.abs((measureSlantDeg(points) ?? Infinity) - expectedDeg);
}

describe("measureSlantDeg", () => {
  it.each([10, 55, 90, 135])(
    "reads a line at %i° in either direction",
    (angleDeg) => {
      expect(measureSlantDeg(createLine(angleDeg))).toBeCloseTo(angleDeg);
      expect(measureSlantDeg(createLine(angleDeg).reverse())).toBeCloseTo(
        angleDeg,
      );
    },
  );

  it("reads a line of two points", () => {
    expect(measureSlantDeg(createLine(55, 100, 2))).toBeCloseTo(55);
  });

  it.each(["stem", "underturn", "overturn", "oval"] as const)(
    "reads a 55° %s within 1° under 1 pt of jitter",
    (name) => {
      const { points } = createGuide(PATHS[name]);
      for (let seed = 0; seed < 10; seed++) {
        expect(
          measureError(simulateTrace(points, { jitterPt: 1, seed }), 55),
        ).toBeLessThan(1);
      }
    },
  );

  it("reads a stem between two serifs", () => {
    const { points } = createGuide(
      "M0 1L0.15 0.85L0.15 0.15L0.3 0",
      EDGED_HAND,
    );
    expect(measureError(points, 90)).toBeLessThan(1);
  });

  it.each([
    ["no points", []],
    ["a repeated point", createLine(55, 0)],
    ["a circle", createGuide(PATHS.circle, EDGED_HAND).points],
  ])("returns null for %s", (_, points) => {
    expect(measureSlantDeg(points)).toBeNull();
  });
});
