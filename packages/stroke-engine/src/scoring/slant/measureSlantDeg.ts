import { isValidPoint } from "../../geometry/isValidPoint";
import type { Point } from "../../geometry/point";
import { buildCenterline } from "../path/buildCenterline";
import { getCentroid, getExtent } from "../path/polyline";
import { fitStraightSlant, isFlat } from "./fitSlant";

/** A stroke is one line when its root mean square distance from it is within this share of its extent. */
const MAX_LINE_RESIDUAL_RATIO = 0.02;
/** A line that strays further than sensor noise may have serifs, which the fit of its descents discounts. */
const MAX_PLAIN_LINE_RESIDUAL_PT = 1.5;
/** Sensor noise adds this much, which must not turn a stroke with a slant into a round one. */
const NOISE_CURVATURE = 0.003;

/** Returns the angle of the principal axis, and the root mean square distance from it. */
function fitAxis(points: readonly Point[]): {
  angleDeg: number;
  residual: number;
} {
  const center = getCentroid(points);
  let varianceX = 0;
  let varianceY = 0;
  let covariance = 0;
  for (const { x, y } of points) {
    varianceX += (x - center.x) ** 2 / points.length;
    varianceY += (y - center.y) ** 2 / points.length;
    covariance += ((x - center.x) * (center.y - y)) / points.length;
  }
  const crossVariance =
    (varianceX +
      varianceY -
      Math.hypot(varianceX - varianceY, 2 * covariance)) /
    2;
  const angleDeg =
    (Math.atan2(2 * covariance, varianceX - varianceY) * 90) / Math.PI;
  return {
    angleDeg: (angleDeg + 180) % 180,
    residual: Math.sqrt(Math.max(crossVariance, 0)),
  };
}

/**
 * Returns the slant in degrees anticlockwise from the baseline, from 0 to 180.
 * A stroke with turns is read from its descents. A dot or a round stroke gives null.
 */
export function measureSlantDeg(points: readonly Point[]): number | null {
  const validPoints = points.filter(isValidPoint);
  if (validPoints.length < 2) return null;
  const extent = getExtent(validPoints);
  if (extent === 0) return null;
  const { angleDeg, residual } = fitAxis(validPoints);
  const lineDeg =
    residual <= extent * MAX_LINE_RESIDUAL_RATIO ? angleDeg : null;
  if (
    lineDeg !== null &&
    (residual <= MAX_PLAIN_LINE_RESIDUAL_PT || isFlat(lineDeg))
  ) {
    return lineDeg;
  }
  return (
    fitStraightSlant(buildCenterline(validPoints).points, NOISE_CURVATURE)
      ?.slantDeg ?? lineDeg
  );
}
