import { getBounds } from "../../geometry/bounds";
import type { Point } from "../../geometry/point";
import { findMinimum } from "../statistics";
import { findLimbs, type Limb, type VerticalDirection } from "./findLimbs";
import { fitLimb, type LimbFit } from "./fitLimb";

export interface SlantFit extends LimbFit {
  slantDeg: number;
  direction: VerticalDirection;
  tallestLimb: Limb;
}

/** A limb under this share of the stroke's height is a hook or a wobble. */
const MIN_LIMB_HEIGHT_RATIO = 0.25;
/** The side of a narrow oval has a slant; the side of a circle has none. */
const MAX_CURVATURE = 0.0348;
/** A stroke that leans further from upright is a horizontal. */
const MAX_LEAN_DEG = 65;

export function isFlat(slantDeg: number): boolean {
  return Math.abs(slantDeg - 90) > MAX_LEAN_DEG;
}

/** Fits one slant to the limbs of `points` that run in `direction`; null without any. */
export function fitSlant(
  points: readonly Point[],
  direction: VerticalDirection,
): SlantFit | null {
  const { minY, maxY } = getBounds(points);
  if (maxY === minY) return null;
  const limbs = findLimbs(
    points,
    direction,
    (maxY - minY) * MIN_LIMB_HEIGHT_RATIO,
  );
  if (limbs.length === 0) return null;

  let shear = 0;
  let curvature = 0;
  let weightSum = 0;
  for (const limb of limbs) {
    const fit = fitLimb(points, limb);
    // The variance of a fitted slope falls with the cube of its height.
    const weight = limb.height ** 3;
    shear += fit.shear * weight;
    curvature += fit.curvature * weight;
    weightSum += weight;
  }
  return {
    shear: shear / weightSum,
    curvature: curvature / weightSum,
    slantDeg: (Math.atan2(weightSum, shear) * 180) / Math.PI,
    direction,
    tallestLimb: findMinimum(limbs, (limb) => -limb.height),
  };
}

/** Fits the descents, or the ascents of a stroke that only rises; null when they are not straight. */
export function fitStraightSlant(
  points: readonly Point[],
  curvatureMargin = 0,
): SlantFit | null {
  const fit = fitSlant(points, 1) ?? fitSlant(points, -1);
  return fit && fit.curvature <= MAX_CURVATURE + curvatureMargin ? fit : null;
}
