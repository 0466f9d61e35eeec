import { getArcLengths } from "../../geometry/point";
import { interpolate } from "../../geometry/scalar";
import type { GuidePoint } from "../../guide/types";
import type { Comparison } from "../compareAttempt";
import type { IndexPair } from "../path/alignPoints";
import { comparePaths } from "../path/comparePaths";
import { getCentroidOffset, getTangents, shiftPoints } from "../path/polyline";
import { averageByFraction } from "../statistics";

/** The writer's pressure at one point of the guide. */
export interface PressurePair {
  /** The index into `guidePath`. */
  guideIndex: number;
  /** The share of the attempt's length. */
  fraction: number;
  pressure: number;
  isRising: boolean;
}

/** The upward component, about 15°, above which the guide is an upstroke. */
const MIN_RISE = 0.25;
/** A smaller offset barely changes the pairing. */
const MIN_OFFSET_PT = 6;

/** Returns the exemplar's pressure at `count` evenly spaced points. */
export function resamplePressures(
  points: readonly GuidePoint[],
  count: number,
): number[] {
  const arcLengths = getArcLengths(points);
  const lastIndex = points.length - 1;
  let toIndex = 1;
  return Array.from({ length: count }, (_, index) => {
    const length = (arcLengths[lastIndex] * index) / (count - 1);
    while (toIndex < lastIndex && arcLengths[toIndex] <= length) toIndex++;
    const fromLength = arcLengths[toIndex - 1];
    return interpolate(
      points[toIndex - 1].pressure,
      points[toIndex].pressure,
      (length - fromLength) / (arcLengths[toIndex] - fromLength || 1),
    );
  });
}

/** Pairs the paths as if the attempt were in place, because a misplaced stroke can still be well weighted. */
function pairCenteredPaths({
  guidePath,
  attemptPath,
  pairs,
  error,
}: Comparison): IndexPair[] {
  const offset = getCentroidOffset(guidePath, attemptPath);
  if (Math.hypot(offset.x, offset.y) < MIN_OFFSET_PT) return pairs;
  const centered = comparePaths(shiftPoints(guidePath, offset), attemptPath);
  return centered.error < error ? centered.pairs : pairs;
}

/** Assigns each of `readings`, one per point of `attemptPath`, to a point of the guide. */
export function pairPressures(
  comparison: Comparison,
  readings: readonly (number | null)[],
): PressurePair[] {
  const { guidePath, attemptPath } = comparison;
  const pairs = pairCenteredPaths(comparison);
  const lastIndex = attemptPath.length - 1;
  const guideIndexes = averageByFraction(
    pairs.map((pair) => pair[0]),
    pairs.map((pair) => pair[1] / lastIndex),
    attemptPath.length,
  );
  const tangents = getTangents(guidePath);
  return readings.flatMap((pressure, index) => {
    if (pressure === null) return [];
    const guideIndex = Math.round(guideIndexes[index] ?? index);
    const isRising = -tangents[guideIndex].y > MIN_RISE;
    return [{ guideIndex, fraction: index / lastIndex, pressure, isRising }];
  });
}
