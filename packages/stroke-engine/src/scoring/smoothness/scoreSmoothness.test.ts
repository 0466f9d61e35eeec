import { getDistance } from "../../geometry/point";
import { scoreAttempt } from "../scoreAttempt";
import { createGuide, EDGED_HAND, PATHS } from "../testing/fixtures";
import { displacePoints, simulateTrace } from "../testing/simulateTrace";

const underturn = createGuide(PATHS.underturn);

describe("smoothness", () => {
  it("marks a tremor where it occurs", () => {
    const samples = displacePoints(
      simulateTrace(underturn.points),
      (length) => ({
        x: length > 200 ? 4 * Math.sin(length / 3) : 0,
        y: length > 200 ? 3 * Math.sin(length / 3) : 0,
      }),
    );
    const fault = scoreAttempt({ guide: underturn, samples })?.fault;
    expect(fault?.code).toBe("jitter");
    expect(
      fault && getDistance(fault.position, samples[samples.length - 1]),
    ).toBeLessThan(140);
  });

  it("does not count the guide's own corners", () => {
    const guide = createGuide(
      "M0 1L0.2 0.8L0 0.6L0.2 0.4L0 0.2L0.2 0",
      EDGED_HAND,
    );
    expect(
      scoreAttempt({ guide, samples: simulateTrace(guide.points) })
        ?.smoothnessScore,
    ).toBe(100);
  });

  it("does not count whole-point coordinates", () => {
    const samples = simulateTrace(underturn.points).map((sample) => ({
      ...sample,
      x: Math.round(sample.x),
      y: Math.round(sample.y),
    }));
    expect(scoreAttempt({ guide: underturn, samples })?.smoothnessScore).toBe(
      100,
    );
  });

  it.each([60, 240])(
    "does not count 1 pt of sensor noise at %i Hz",
    (rateHz) => {
      const samples = simulateTrace(underturn.points, { rateHz, jitterPt: 1 });
      expect(
        scoreAttempt({ guide: underturn, samples })?.smoothnessScore,
      ).toBeGreaterThanOrEqual(98);
    },
  );

  it("scores one tremor alike at 60 and 240 Hz", () => {
    const [slowScore, fastScore] = [60, 240].map((rateHz) => {
      const samples = displacePoints(
        simulateTrace(underturn.points, { rateHz }),
        (length) => ({
          x: 3 * Math.sin(length / 3),
          y: 0,
        }),
      );
      return scoreAttempt({ guide: underturn, samples })?.score ?? Number.NaN;
    });
    expect(Math.abs(slowScore - fastScore)).toBeLessThanOrEqual(3);
  });
});
