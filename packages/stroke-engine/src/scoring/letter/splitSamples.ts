import { getArcLengths, getDistance } from "../../geometry/point";
import type { PointerSample } from "../../types";
import type { Comparison } from "../compareAttempt";
import { findMinimum } from "../statistics";

/** Pairing is this accurate, in path steps; the nearest sample within it is the boundary. */
const SEARCH_RADIUS_STEPS = 2;

/**
 * Cuts the attempt where the parts of a joined guide meet. `partPointCounts`
 * gives each part's share of `guide.points`. Travel between two parts is dropped.
 */
export function splitSamples(
  comparison: Comparison,
  partPointCounts: readonly number[],
): PointerSample[][] {
  const { guide, samples, attemptLine, attemptPath, pairs, guideOffsetX } =
    comparison;
  const arcLengths = getArcLengths(guide.points);
  const lastPointIndex = guide.points.length - 1;
  const stepCount = attemptPath.length - 1;
  const sampleIndexes = samples.map((_, index) => index);

  const findSampleIndex = (pointIndex: number): number => {
    if (pointIndex === 0) return 0;
    if (pointIndex === lastPointIndex) return samples.length - 1;
    const guideStep =
      (arcLengths[pointIndex] / arcLengths[lastPointIndex]) * stepCount;
    const [, attemptStep] = findMinimum(pairs, (pair) =>
      Math.abs(pair[0] - guideStep),
    );
    const { x, y } = guide.points[pointIndex];
    const boundary = { x: x + guideOffsetX, y };
    return findMinimum(sampleIndexes, (index) =>
      Math.abs(attemptLine.fractions[index] * stepCount - attemptStep) <=
      SEARCH_RADIUS_STEPS
        ? getDistance(samples[index], boundary)
        : Infinity,
    );
  };

  let pointIndex = 0;
  return partPointCounts.map((pointCount) => {
    const startIndex = findSampleIndex(pointIndex);
    pointIndex += pointCount;
    const endIndex = Math.max(findSampleIndex(pointIndex - 1), startIndex);
    return samples.slice(startIndex, endIndex + 1);
  });
}
