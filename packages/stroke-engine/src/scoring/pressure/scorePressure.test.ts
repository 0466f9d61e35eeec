import { clamp } from "../../geometry/scalar";
import type { GuideGeometry } from "../../guide/types";
import { scoreAttempt } from "../scoreAttempt";
import {
  createGuide,
  EDGED_HAND,
  movePoints,
  PATHS,
} from "../testing/fixtures";
import { pressureInjections } from "../testing/injectPressureFaults";
import { LIGHT_STYLUS, simulateTrace } from "../testing/simulateTrace";
import type { AttemptResult } from "../types";

const underturn = createGuide(PATHS.underturn);
const hairline = createGuide(PATHS.hairline);

function scoreWithPressure(
  guide: GuideGeometry,
  getPressure: (index: number) => number | null,
  sensitivity?: number,
): AttemptResult | null {
  const samples = simulateTrace(guide.points).map((sample, index) => ({
    ...sample,
    pressure: getPressure(index),
  }));
  return scoreAttempt({ guide, samples, sensitivity });
}

/** Returns a steady press with the ripple of a real sensor. */
function createSteadyPress(level: number): (index: number) => number {
  return (index) => level + 0.01 * Math.sin(index);
}

describe("pressure", () => {
  it.each([
    [0.15, 0.35],
    [0.05, 1],
  ])(
    "gives full marks within a range of %f to %f, ramps included",
    (low, high) => {
      const samples = simulateTrace(underturn.points, {
        pressureRange: [low, high],
      });
      expect(
        scoreAttempt({ guide: underturn, samples })?.pressureScore,
      ).toBeGreaterThanOrEqual(98);
    },
  );

  it.each([null, 0, 0.5])(
    "gives no score or advice when every reading is %s",
    (pressure) => {
      const result = scoreWithPressure(underturn, () => pressure);
      expect(result).not.toHaveProperty("pressureScore");
      expect(result?.fault).toBeNull();
    },
  );

  it("gives no score for an edged pen", () => {
    const guide = createGuide(PATHS.underturn, EDGED_HAND);
    const samples = simulateTrace(guide.points, LIGHT_STYLUS);
    expect(scoreAttempt({ guide, samples })).not.toHaveProperty(
      "pressureScore",
    );
  });

  it("skips missing, negative and NaN readings", () => {
    const trace = simulateTrace(underturn.points, LIGHT_STYLUS);
    const result = scoreWithPressure(
      underturn,
      (index) => [trace[index].pressure, null, -1, Number.NaN][index % 4],
    );
    expect(result?.pressureScore).toBeGreaterThanOrEqual(98);
  });

  it("gives a misplaced stroke credit for its weight", () => {
    const samples = movePoints(
      simulateTrace(underturn.points, LIGHT_STYLUS),
      0,
      40,
    );
    expect(
      scoreAttempt({ guide: underturn, samples })?.pressureScore,
    ).toBeGreaterThanOrEqual(98);
  });

  it("accepts a steady press on a shade", () => {
    expect(
      scoreWithPressure(createGuide(PATHS.stem), createSteadyPress(0.3))
        ?.pressureScore,
    ).toBeGreaterThanOrEqual(95);
  });

  it("reports a steady press through an underturn as a heavy upstroke", () => {
    expect(
      scoreWithPressure(underturn, createSteadyPress(0.3))?.fault?.code,
    ).toBe("excessUpstrokePressure");
  });

  it("accepts an ordinary press on a hairline", () => {
    expect(
      scoreWithPressure(hairline, createSteadyPress(0.24))?.pressureScore,
    ).toBe(100);
  });

  it("reports a heavy press on a hairline", () => {
    expect(
      scoreWithPressure(hairline, createSteadyPress(0.7))?.fault?.code,
    ).toBe("excessUpstrokePressure");
  });

  it("allows a heavier hairline at a firm sensitivity", () => {
    expect(
      scoreWithPressure(hairline, createSteadyPress(0.5), 0)?.fault,
    ).toBeNull();
    expect(
      scoreWithPressure(hairline, createSteadyPress(0.5), 1)?.fault,
    ).not.toBeNull();
  });

  it("reports dips in a stroke of nearly even weight", () => {
    const stem = createGuide(PATHS.stem);
    const points = stem.points.map((point, index) => ({
      ...point,
      pressure: 0.55 + (0.25 * index) / stem.points.length,
    }));
    const dippedPoints = points.map((point, index) => ({
      ...point,
      pressure: point.pressure * (1 - 0.8 * Math.sin(index / 3) ** 2),
    }));
    const samples = simulateTrace(dippedPoints, LIGHT_STYLUS);
    expect(
      scoreAttempt({ guide: { ...stem, points }, samples })?.fault?.code,
    ).toBe("pressureVariance");
  });

  it("reports a late release on a long taper, although it scores well", () => {
    const stem = createGuide("M0 2L0 0");
    const taperPoints = (startShare: number): GuideGeometry["points"] =>
      stem.points.map((point, index) => ({
        ...point,
        pressure: clamp(
          1 - (index / stem.points.length - startShare) / 0.6,
          0,
          1,
        ),
      }));
    const result = scoreAttempt({
      guide: { ...stem, points: taperPoints(0.1) },
      samples: simulateTrace(taperPoints(0.2), LIGHT_STYLUS),
    });
    expect(result?.pressureScore).toBeGreaterThan(85);
    expect(result?.fault?.code).toBe("latePressureRelease");
  });

  it.each(pressureInjections)("reports $code", ({ code, inject }) => {
    const guide =
      code === "earlyPressureOnset" ? createGuide(PATHS.overturn) : underturn;
    expect(
      scoreAttempt({ guide, samples: inject(guide, 1) })?.fault?.code,
    ).toBe(code);
  });
});
