import { interpolatePoint, type Point } from "../../geometry/point";
import { interpolate } from "../../geometry/scalar";
import { getQuantile } from "../statistics";
import type { Limb } from "./findLimbs";

export interface LimbFit {
  /** Rightward shift per point of height, as from `getShear`. */
  shear: number;
  /** The median distance from the fitted line, over the limb's length. */
  curvature: number;
}

const LEVEL_COUNT = 24;
/** The share of a limb's height left out at each end, where it turns or the pen lands. */
const END_MARGIN = 0.1;
/** Passes that discount the points furthest from the line, such as a serif. */
const REWEIGHTING_PASS_COUNT = 3;
/** A point this many median residuals from the line has half weight. */
const OUTLIER_RESIDUAL_RATIO = 2;
/** A point within sensor noise of the line is never an outlier. */
const MIN_OUTLIER_RESIDUAL_PT = 1;

/** Returns the limb's points at evenly spaced heights, so that a flat part has no weight. */
function sampleLevels(points: readonly Point[], limb: Limb): Point[] {
  const startY = points[limb.startIndex].y;
  const endY = points[limb.endIndex].y;
  let index = limb.startIndex + 1;
  return Array.from({ length: LEVEL_COUNT }, (_, level) => {
    const y = interpolate(
      startY,
      endY,
      interpolate(END_MARGIN, 1 - END_MARGIN, level / (LEVEL_COUNT - 1)),
    );
    while ((y - points[index].y) * (endY - startY) > 0) index++;
    const from = points[index - 1];
    const to = points[index];
    return interpolatePoint(from, to, (y - from.y) / (to.y - from.y));
  });
}

/** Regresses x on y, which gives a slanted oval's side the slant of its axis. */
function fitLine(
  points: readonly Point[],
  weights: readonly number[],
): { slope: number; residuals: number[] } {
  let weightSum = 0;
  let meanX = 0;
  let meanY = 0;
  points.forEach(({ x, y }, index) => {
    weightSum += weights[index];
    meanX += x * weights[index];
    meanY += y * weights[index];
  });
  meanX /= weightSum;
  meanY /= weightSum;
  let covariance = 0;
  let variance = 0;
  points.forEach(({ x, y }, index) => {
    covariance += (x - meanX) * (y - meanY) * weights[index];
    variance += (y - meanY) ** 2 * weights[index];
  });
  const slope = covariance / variance;
  return {
    slope,
    residuals: points.map(({ x, y }) =>
      Math.abs(x - meanX - slope * (y - meanY)),
    ),
  };
}

export function fitLimb(points: readonly Point[], limb: Limb): LimbFit {
  const levels = sampleLevels(points, limb);
  let line = fitLine(
    levels,
    levels.map(() => 1),
  );
  for (let pass = 0; pass < REWEIGHTING_PASS_COUNT; pass++) {
    const scale = Math.hypot(
      OUTLIER_RESIDUAL_RATIO * getQuantile(line.residuals, 0.5),
      MIN_OUTLIER_RESIDUAL_PT,
    );
    line = fitLine(
      levels,
      line.residuals.map((residual) => 1 / (1 + (residual / scale) ** 2)),
    );
  }
  return {
    shear: -line.slope,
    curvature:
      getQuantile(line.residuals, 0.5) / limb.height / (1 + line.slope ** 2),
  };
}
