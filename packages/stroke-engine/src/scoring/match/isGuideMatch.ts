import {
  getDirection,
  getDistance,
  getDotProduct,
  type Point,
} from "../../geometry/point";
import { getCenter, getExtent, isFinitePoint } from "../path/polyline";
import { measureShapeDistance } from "./measureShapeDistance";

/** A smaller stroke has no outline that a finger can reproduce. */
export const MAX_DOT_EXTENT_PT = 12;
/** A pointer moves this far during a tap. */
export const MAX_TAP_EXTENT_PT = 6;

/** A match is no further from the guide than a line is from itself after this rotation. */
const MAX_ROTATION_DEG = 29;
const MAX_SHAPE_DISTANCE = 2 * Math.sin((MAX_ROTATION_DEG * Math.PI) / 360);
/** The larger stroke's extent over the smaller one's. */
const MAX_SIZE_RATIO = 2;
/** The distance between the centers, over the guide's extent. */
const MAX_OFFSET_RATIO = 0.5;

function getChordDirection(points: readonly Point[]): Point {
  return getDirection(points[0], points[points.length - 1]);
}

/** Returns true when the attempt is this stroke, in this direction, at about this position and size. */
export function isGuideMatch(
  guidePoints: readonly Point[],
  attemptPoints: readonly Point[],
): boolean {
  const guide = guidePoints.filter(isFinitePoint);
  const attempt = attemptPoints.filter(isFinitePoint);
  if (guide.length === 0 || attempt.length === 0) return false;

  const guideExtent = getExtent(guide);
  const attemptExtent = getExtent(attempt);
  const offset = getDistance(getCenter(guide), getCenter(attempt));
  if (
    offset > Math.max(guideExtent * MAX_OFFSET_RATIO, MAX_DOT_EXTENT_PT) ||
    attemptExtent > Math.max(guideExtent, MAX_DOT_EXTENT_PT) * MAX_SIZE_RATIO
  ) {
    return false;
  }
  if (guideExtent <= MAX_DOT_EXTENT_PT) {
    return (
      Math.min(guideExtent, attemptExtent) <= MAX_TAP_EXTENT_PT ||
      getDotProduct(getChordDirection(guide), getChordDirection(attempt)) >= 0
    );
  }
  return (
    attemptExtent * MAX_SIZE_RATIO >= guideExtent &&
    measureShapeDistance(guide, attempt) <= MAX_SHAPE_DISTANCE
  );
}
