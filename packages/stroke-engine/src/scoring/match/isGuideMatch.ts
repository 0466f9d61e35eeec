import { isValidPoint } from "../../geometry/isValidPoint";
import {
  getDirection,
  getDistance,
  getDotProduct,
  type Point,
} from "../../geometry/point";
import { getCenter, getExtent } from "../path/polyline";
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
/** A fingertip hides this much of a small guide, which widens both limits. */
const FINGERTIP_WIDTH_PT = 44;

function getChordDirection(points: readonly Point[]): Point {
  return getDirection(points[0], points[points.length - 1]);
}

/** Returns true when the attempt is this stroke, in this direction, at about this position and size. */
export function isGuideMatch(
  guidePoints: readonly Point[],
  attemptPoints: readonly Point[],
): boolean {
  const guide = guidePoints.filter(isValidPoint);
  const attempt = attemptPoints.filter(isValidPoint);
  if (guide.length === 0 || attempt.length === 0) return false;

  const guideExtent = getExtent(guide);
  const attemptExtent = getExtent(attempt);
  const offset = getDistance(getCenter(guide), getCenter(attempt));
  if (
    offset > Math.max(guideExtent * MAX_OFFSET_RATIO, FINGERTIP_WIDTH_PT / 2) ||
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
  const minExtent = Math.min(
    guideExtent / MAX_SIZE_RATIO,
    guideExtent - FINGERTIP_WIDTH_PT,
  );
  if (attemptExtent < minExtent) return false;

  const distance = measureShapeDistance(guide, attempt);
  if (distance > MAX_SHAPE_DISTANCE) return false;
  // A narrow loop loosely matches its own reverse, so the nearer direction decides.
  return (
    distance <= MAX_SHAPE_DISTANCE / 2 ||
    distance <= measureShapeDistance(guide, [...attempt].reverse())
  );
}
