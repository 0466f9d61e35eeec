import type { Point } from "../../geometry/point";
import { buildCenterline } from "../path/buildCenterline";
import { getCentroid, getExtent, isValidPoint } from "../path/polyline";
import { fitStraightSlant } from "./fitSlant";

/** A stroke is one line when its root mean square distance from it is within this share of its extent. */
const MAX_LINE_RESIDUAL_RATIO = 0.02;

/** Returns the angle of the principal axis, or null when `points` are not a line. */
function measureLineDeg(
  points: readonly Point[],
  extent: number,
): number | null {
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
  if (crossVariance > (extent * MAX_LINE_RESIDUAL_RATIO) ** 2) return null;
  const angleDeg =
    (Math.atan2(2 * covariance, varianceX - varianceY) * 90) / Math.PI;
  return (angleDeg + 180) % 180;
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
  return (
    measureLineDeg(validPoints, extent) ??
    fitStraightSlant(buildCenterline(validPoints).points)?.slantDeg ??
    null
  );
}
