import { getLength } from "../../geometry/point";
import type { PointerSample } from "../../types";
import { scoreAttempt } from "../scoreAttempt";
import { createGuide, EDGED_HAND, PATHS } from "../testing/fixtures";
import { simulateTrace } from "../testing/simulateTrace";
import { measureShortfall } from "./measureShortfall";
import { resamplePoints } from "./polyline";

const guide = createGuide(PATHS.retracedFoot, EDGED_HAND);
/** The foot turns back 36 pt before its end, and forward again at 25 pt. */
const SHORTFALLS_PT = [0, 8, 16, 22, 30, 34, 40];

function traceShort(shortfall: number): PointerSample[] {
  const share = 1 - shortfall / getLength(guide.points);
  return simulateTrace(
    resamplePoints(guide.points, 200, 0, share).map((point) => ({
      ...point,
      pressure: 0,
    })),
  );
}

describe("measureShortfall", () => {
  it.each(SHORTFALLS_PT)(
    "measures a stop %i pt early in a retraced foot",
    (shortfall) => {
      expect(
        measureShortfall(guide.points, traceShort(shortfall), 0),
      ).toBeCloseTo(shortfall);
    },
  );

  it("lowers the score for each earlier stop in a retraced foot", () => {
    const scores = SHORTFALLS_PT.map(
      (shortfall) =>
        scoreAttempt({ guide, samples: traceShort(shortfall) })?.score ?? 0,
    );
    expect(scores).toEqual([...scores].sort((first, second) => second - first));
  });

  it("is 0 for a trace that skips the retrace", () => {
    const { points } = createGuide("M0 1L0 0.15L0.09 0.06", EDGED_HAND);
    expect(measureShortfall(guide.points, points, 0)).toBeCloseTo(0);
  });

  it("is 0 for an oval that overlaps its start", () => {
    const { points } = createGuide(PATHS.oval);
    expect(
      measureShortfall(points, [...points, ...points.slice(1, 12)], 0),
    ).toBe(0);
  });
});
