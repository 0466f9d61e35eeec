import { getDistance, type Point } from "../../geometry/point";
import { alignPoints } from "../path/alignPoints";
import { clusterPoints } from "../path/clusterPoints";
import {
  getCentroid,
  getExtent,
  getTangents,
  resamplePoints,
  smoothPoints,
} from "../path/polyline";
import { getRootMeanSquare } from "../statistics";

const POINT_COUNT = 32;
/** Lets one limb be longer or shorter by this share of the stroke. */
const MAX_DRIFT = 0.2;

/** Centers a stroke on the origin and scales it to a root mean square radius of 1. */
function normalizeStroke(points: readonly Point[]): Point[] {
  const path = smoothPoints(
    resamplePoints(
      clusterPoints(points, getExtent(points)).centers,
      POINT_COUNT,
    ),
    1,
  );
  const center = getCentroid(path);
  const radius =
    getRootMeanSquare(path.map((point) => getDistance(center, point))) || 1;
  return path.map(({ x, y }) => ({
    x: (x - center.x) / radius,
    y: (y - center.y) / radius,
  }));
}

/**
 * Returns how far two strokes differ in outline and direction, whatever their
 * position and size. A line rotated by an angle is 2 sin(angle / 2) from itself.
 */
export function measureShapeDistance(
  guidePoints: readonly Point[],
  attemptPoints: readonly Point[],
): number {
  const guide = normalizeStroke(guidePoints);
  const attempt = normalizeStroke(attemptPoints);
  const pairs = alignPoints(guide, attempt, MAX_DRIFT);
  const measurePairs = (first: Point[], second: Point[]): number =>
    getRootMeanSquare(
      pairs.map((pair) => getDistance(first[pair[0]], second[pair[1]])),
    );
  return (
    (measurePairs(guide, attempt) +
      measurePairs(getTangents(guide), getTangents(attempt))) /
    2
  );
}
