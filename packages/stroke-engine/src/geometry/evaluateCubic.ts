import type { Point } from "./point";

export type CubicCurve = readonly [Point, Point, Point, Point];

/** Returns the point of a cubic Bézier curve at `parameter`, from 0 to 1. */
export function evaluateCubic(curve: CubicCurve, parameter: number): Point {
  const remainder = 1 - parameter;
  const weight0 = remainder * remainder * remainder;
  const weight1 = 3 * remainder * remainder * parameter;
  const weight2 = 3 * remainder * parameter * parameter;
  const weight3 = parameter * parameter * parameter;
  return {
    x:
      weight0 * curve[0].x +
      weight1 * curve[1].x +
      weight2 * curve[2].x +
      weight3 * curve[3].x,
    y:
      weight0 * curve[0].y +
      weight1 * curve[1].y +
      weight2 * curve[2].y +
      weight3 * curve[3].y,
  };
}
