import { type GuideGeometry, scoreAttempt } from "@ductus/stroke-engine";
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
