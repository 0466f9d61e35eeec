import { type CubicCurve, evaluateCubic } from "../geometry/evaluateCubic";
import {
  getDirection,
  getDistance,
  getDotProduct,
  type Point,
  translatePoint,
} from "../geometry/point";

/** The longest straight piece of ink. */
const MAX_STEP_PT = 4;
/** Bounds the work for one sample, however far the pointer jumps. */
const MAX_STEP_COUNT = 48;
/** Cosine of 65°: a sharper turn between sparse samples is a corner, not a curve. */
const CORNER_COSINE = 0.42;

/** Returns the Bézier handle at `anchor` for the segment toward `target`. */
function getHandle(neighbor: Point, anchor: Point, target: Point): Point {
  const incoming = getDirection(neighbor, anchor);
  const outgoing = getDirection(anchor, target);
  const handleLength = getDistance(anchor, target) / 3;
  if (getDotProduct(incoming, outgoing) < CORNER_COSINE) {
    return translatePoint(anchor, outgoing, handleLength);
  }
  const tangent = getDirection(
    translatePoint(anchor, incoming, -1),
    translatePoint(anchor, outgoing, 1),
  );
  // A long segment must not bulge beside a short one, whose direction is mostly noise.
  const maxHandleLength = getDistance(neighbor, anchor);
  return translatePoint(
    anchor,
    tangent,
    Math.min(handleLength, maxHandleLength),
  );
}

/** Returns points on a smooth curve after `from`, up to and including `to`. */
export function interpolateSegment(
  before: Point,
  from: Point,
  to: Point,
  after: Point,
): Point[] {
  const stepCount = Math.min(
    Math.ceil(getDistance(from, to) / MAX_STEP_PT),
    MAX_STEP_COUNT,
  );
  if (stepCount <= 1) return [to];

  const curve: CubicCurve = [
    from,
    getHandle(before, from, to),
    getHandle(after, to, from),
    to,
  ];
  const points: Point[] = [];
  for (let step = 1; step <= stepCount; step++) {
    points.push(evaluateCubic(curve, step / stepCount));
  }
  return points;
}
