import {
  type GuideGeometry,
  getDirection,
  scoreAttempt,
} from "@ductus/stroke-engine";
import {
  CAREFUL_FINGER,
  LIGHT_STYLUS,
  placeGuides,
  runInjections,
  simulateLetter,
  simulateTrace,
  type Writer,
} from "../../../stroke-engine/src/scoring/testing";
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

/** A path that doubles back can stop nearer its end by stopping sooner. */
function hasRetrace({ points }: GuideGeometry): boolean {
  return points.slice(2).some((point, index) => {
    const incoming = getDirection(points[index], points[index + 1]);
    const outgoing = getDirection(points[index + 1], point);
    return incoming.x * outgoing.x + incoming.y * outgoing.y < -0.9;
  });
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
});

// The scoring evaluation covers every stroke, at more severities.
describe("injecting one fault into every fifth stroke", () => {
  const allSeries = strokeGuides
    .filter((_, index) => index % 5 === 0)
    .flatMap(({ id, guide }) =>
      runInjections(guide, [1, 2]).map((series) => ({ ...series, id, guide })),
    );

  it("names that fault at least 95% of the time", () => {
    const outcomes = allSeries.flatMap((series) => series.outcomes);
    expect(
      outcomes.filter(Boolean).length / outcomes.length,
    ).toBeGreaterThanOrEqual(0.95);
  });

  it("never raises the score for a larger fault, short of stopping inside a retrace", () => {
    const rises = allSeries.filter(
      ({ hasScoreRise, code, guide }) =>
        hasScoreRise && !(code === "incompletePath" && hasRetrace(guide)),
    );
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
