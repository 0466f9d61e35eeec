import { getDistance, type Point } from "../../geometry/point";
import { blendErrors } from "../statistics";
import { alignPoints, type IndexPair } from "./alignPoints";

export interface PathComparison {
  /** Pairs of a guide index and an attempt index. */
  pairs: IndexPair[];
  /** For each attempt point, the widest gap between the two paths there. */
  gaps: number[];
  /** One distance that sums up `gaps`. */
  error: number;
}

/** Lets an attempt lack or add this share of the path and still pair correctly. */
const DEFAULT_MAX_DRIFT = 0.25;

function getSquaredSegmentDistance(
  point: Point,
  from: Point,
  to: Point,
): number {
  const segmentX = to.x - from.x;
  const segmentY = to.y - from.y;
  let deltaX = point.x - from.x;
  let deltaY = point.y - from.y;
  const projection = deltaX * segmentX + deltaY * segmentY;
  if (projection > 0) {
    const squaredLength = segmentX * segmentX + segmentY * segmentY;
    const fraction =
      projection < squaredLength ? projection / squaredLength : 1;
    deltaX -= segmentX * fraction;
    deltaY -= segmentY * fraction;
  }
  return deltaX * deltaX + deltaY * deltaY;
}

/** Measures to the two segments at `index`, so that the point spacing adds no error. */
function getLocalDistance(
  point: Point,
  path: readonly Point[],
  index: number,
): number {
  const vertex = path[index];
  return Math.sqrt(
    Math.min(
      getSquaredSegmentDistance(point, vertex, path[index - 1] ?? vertex),
      getSquaredSegmentDistance(point, vertex, path[index + 1] ?? vertex),
    ),
  );
}

/** Raises `guideGaps` to the distance along `guide` from a stop `shortfall` points before its end. */
function applyShortfall(
  guide: readonly Point[],
  guideGaps: number[],
  shortfall: number,
): void {
  let gap = shortfall;
  for (let index = guide.length - 1; index > 0 && gap > 0; index--) {
    guideGaps[index] = Math.max(guideGaps[index], gap);
    gap -= getDistance(guide[index - 1], guide[index]);
  }
}

/** Compares two evenly spaced paths with the same point count, in writing order. `shortfall` is from `measureShortfall`. */
export function comparePaths(
  guide: readonly Point[],
  attempt: readonly Point[],
  { maxDrift = DEFAULT_MAX_DRIFT, shortfall = 0 } = {},
): PathComparison {
  const pairs = alignPoints(guide, attempt, maxDrift);
  const guideGaps = guide.map(() => 0);
  const gaps = attempt.map(() => 0);
  for (const pair of pairs) {
    const guideIndex = pair[0];
    const attemptIndex = pair[1];
    const gap = Math.max(
      getLocalDistance(attempt[attemptIndex], guide, guideIndex),
      getLocalDistance(guide[guideIndex], attempt, attemptIndex),
    );
    if (gap > guideGaps[guideIndex]) guideGaps[guideIndex] = gap;
    if (gap > gaps[attemptIndex]) gaps[attemptIndex] = gap;
  }
  applyShortfall(guide, guideGaps, shortfall);
  gaps[gaps.length - 1] = Math.max(gaps[gaps.length - 1], shortfall);
  return { pairs, gaps, error: blendErrors(gaps.concat(guideGaps)) };
}
