import {
  type Fault,
  type GuideGeometry,
  getLength,
  scoreAttempt,
} from "@ductus/stroke-engine";
import {
  CAREFUL_FINGER,
  LIGHT_STYLUS,
  placeGuides,
  runInjections,
  SLOPPY_FINGER,
  simulateLetter,
  simulateTrace,
  type Writer,
} from "@ductus/stroke-engine/simulation";
import { getHandOf, strokes } from "./hands";
import { letters, resolveLetterParts } from "./letters";

const MIN_EXACT_SCORE = 95;

const strokeGuides = strokes.map((stroke) => ({
  id: stroke.id,
  guide: placeGuides([stroke], getHandOf(stroke))[0],
}));

function scoreTrace(guide: GuideGeometry, writer: Writer): number {
  return (
    scoreAttempt({ guide, samples: simulateTrace(guide.points, writer) })
      ?.score ?? 0
  );
}

function findStrokeIds(isFailure: (guide: GuideGeometry) => boolean): string[] {
  return strokeGuides
    .filter(({ guide }) => isFailure(guide))
    .map(({ id }) => id);
}

describe("scoring every stroke", () => {
  it.each([
    ["finger", {}],
    ["stylus", LIGHT_STYLUS],
  ])("gives an exact %s trace at least 95", (_, writer) => {
    expect(
      findStrokeIds((guide) => scoreTrace(guide, writer) < MIN_EXACT_SCORE),
    ).toEqual([]);
  });

  it("scores a careful trace within 3 points at 60 and 240 Hz", () => {
    const scoreAtRate = (guide: GuideGeometry, rateHz: number): number =>
      scoreTrace(guide, { ...CAREFUL_FINGER, ...LIGHT_STYLUS, rateHz });
    expect(
      findStrokeIds(
        (guide) =>
          Math.abs(scoreAtRate(guide, 60) - scoreAtRate(guide, 240)) > 3,
      ),
    ).toEqual([]);
  });

  it("scores a sloppy 240 Hz trace within 3 points of its every fourth sample", () => {
    const hasRateGap = (guide: GuideGeometry): boolean => {
      const trace = simulateTrace(guide.points, {
        ...SLOPPY_FINGER,
        rateHz: 240,
      });
      const sparseTrace = trace.filter(
        (_, index) => index % 4 === 0 || index === trace.length - 1,
      );
      const [score, sparseScore] = [trace, sparseTrace].map(
        (samples) => scoreAttempt({ guide, samples })?.score ?? 0,
      );
      return Math.abs(score - sparseScore) > 3;
    };
    expect(findStrokeIds(hasRateGap)).toEqual([]);
  });
});

/** Returns `fault.amount` as a multiple of the smallest visible one, or null for a fault with no minimum. */
function measureVisibility(
  { code, amount }: Fault,
  { points, transform }: GuideGeometry,
): number | null {
  const magnitude = Math.abs(amount);
  const heights = points.map(({ y }) => y);
  switch (code) {
    case "widthDeviation":
      return magnitude / 0.06;
    case "heightDeviation":
      return Math.min(
        magnitude / 0.06,
        (magnitude * (Math.max(...heights) - Math.min(...heights))) / 4,
      );
    case "slantDeviation":
      return magnitude / 3;
    case "startOffset":
      return (magnitude * transform.unitSize) / 13;
    case "incompletePath":
      return (magnitude * getLength(points)) / 4;
    case "baselineOffset":
    case "endOvershoot":
    case "unclosedPath":
      return (magnitude * transform.unitSize) / 4;
    default:
      return null;
  }
}

describe.each([
  [3, 2, 3],
  [5, 0, 0],
  [0, -3, 1],
  [-8, 5, 7],
])(
  "tracing every stroke %i pt right and %i pt low, with %i pt of wander",
  (offsetX, offsetY, wanderPt) => {
    const trials = strokeGuides.flatMap(({ id, guide }, seed) => {
      const samples = simulateTrace(guide.points, { wanderPt, seed }).map(
        (sample) => ({
          ...sample,
          x: sample.x + offsetX,
          y: sample.y + offsetY,
        }),
      );
      const fault = scoreAttempt({ guide, samples })?.fault;
      return fault ? [{ id, guide, samples, fault }] : [];
    });

    it("names no amount below its visible size", () => {
      const failures = trials.filter(
        ({ fault, guide }) => (measureVisibility(fault, guide) ?? 1) < 1,
      );
      expect(trials).not.toHaveLength(0);
      expect(
        failures.map(({ id, fault }) => `${id}: ${fault.code} ${fault.amount}`),
      ).toEqual([]);
    });

    it("names no start offset for ink that starts within 13 pt of the start dot", () => {
      const failures = trials.filter(
        ({ fault, guide, samples }) =>
          fault.code === "startOffset" &&
          getLength([guide.points[0], samples[0]]) < 13,
      );
      expect(failures.map(({ id }) => id)).toEqual([]);
    });
  },
);

// The scoring evaluation covers every stroke, at more severities.
describe("injecting one fault into every fifth stroke", () => {
  const allSeries = strokeGuides
    .filter((_, index) => index % 5 === 0)
    .flatMap(({ id, guide }) =>
      runInjections(guide, [1, 2]).map((series) => ({ ...series, id })),
    );

  it("names that fault at least 95% of the time", () => {
    const outcomes = allSeries.flatMap((series) => series.outcomes);
    expect(
      outcomes.filter(Boolean).length / outcomes.length,
    ).toBeGreaterThanOrEqual(0.95);
  });

  it("never raises the score for a larger fault", () => {
    const rises = allSeries.filter(({ hasScoreRise }) => hasScoreRise);
    expect(rises.map(({ id, code }) => `${id}: ${code}`)).toEqual([]);
  });
});

describe("scoring every letter", () => {
  it.each([
    ["lifted", false],
    ["joined", true],
  ])("gives each part of an exact %s trace at least 95", (_, isJoined) => {
    const failures = letters.filter((letter) => {
      const sources = resolveLetterParts(letter);
      if (isJoined && !sources.some((source) => source.joinsPrevious))
        return false;
      const parts = placeGuides(sources, getHandOf(letter)).map(
        (guide, index) => ({
          guide,
          joinsPrevious: sources[index].joinsPrevious,
        }),
      );
      const results = simulateLetter(parts, LIGHT_STYLUS, isJoined);
      return (
        results.length !== parts.length ||
        results.some((result) => result.score < MIN_EXACT_SCORE)
      );
    });
    expect(failures.map((letter) => letter.id)).toEqual([]);
  });
});
