import { getArcLengths, getDistance, type Point } from "../../geometry/point";
import { clamp, interpolate } from "../../geometry/scalar";
import { interpolateSegment } from "../../ink/interpolateSegment";
import { clusterPoints } from "./clusterPoints";
import { getExtent, resamplePoints, smoothPoints } from "./polyline";

/** A stroke without sensor noise, pauses or any detail that a 60 Hz screen would miss. */
export interface Centerline {
  points: Point[];
  length: number;
  /** The diagonal of the input points' bounding box. */
  extent: number;
  /** For each input point, its position as a share of `length`. */
  fractions: number[];
}

const STEP_PT = 4;
/** The lower limit keeps the shape of a small stroke; the upper bounds the time for a scribble. */
const POINT_COUNT = { min: 12, max: 600 };
/** With the step, a blur of 4 pt: about the spacing of a brisk stroke at 60 Hz. */
const SMOOTHING_PASS_COUNT = 2;
/** A shorter segment is within sensor noise of the curve through its ends. */
const MIN_CURVED_SEGMENT_PT = 6;

/** Returns the curve that the ink draws through sparse `points`, and the index of each on it. */
function buildCurve(points: readonly Point[]): {
  curve: Point[];
  curveIndexes: number[];
} {
  const curve = [points[0]];
  const curveIndexes = [0];
  for (let index = 1; index < points.length; index++) {
    const from = points[index - 1];
    const to = points[index];
    if (getDistance(from, to) < MIN_CURVED_SEGMENT_PT) {
      curve.push(to);
    } else {
      const before = points[index - 2] ?? from;
      const after = points[index + 1] ?? to;
      curve.push(...interpolateSegment(before, from, to, after));
    }
    curveIndexes.push(curve.length - 1);
  }
  return { curve, curveIndexes };
}

/** Blurs `samples` by distance, so that the result does not depend on the sampling rate. */
export function buildCenterline(samples: readonly Point[]): Centerline {
  const extent = getExtent(samples);
  const { centers, centerIndexes } = clusterPoints(samples, extent);
  const { curve, curveIndexes } = buildCurve(centers);
  const curveLengths = getArcLengths(curve);
  const curveLength = curveLengths[curve.length - 1];
  const count = clamp(
    Math.round(curveLength / STEP_PT) + 1,
    POINT_COUNT.min,
    POINT_COUNT.max,
  );
  const points = smoothPoints(
    resamplePoints(curve, count),
    SMOOTHING_PASS_COUNT,
  );

  const arcLengths = getArcLengths(points);
  const length = arcLengths[count - 1];
  const centerFractions = curveIndexes.map((curveIndex) => {
    const position =
      (curveLengths[curveIndex] / (curveLength || 1)) * (count - 1);
    const index = Math.min(Math.floor(position), count - 2);
    return (
      interpolate(arcLengths[index], arcLengths[index + 1], position - index) /
      (length || 1)
    );
  });
  return {
    points,
    length,
    extent,
    fractions: centerIndexes.map((index) => centerFractions[index]),
  };
}
