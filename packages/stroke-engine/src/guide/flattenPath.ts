import svgpath from "svgpath";
import { type CubicCurve, evaluateCubic } from "../geometry/evaluateCubic";
import { getLength, interpolatePoint, type Point } from "../geometry/point";

/** Keeps tight turns smooth, however short they are. */
const MIN_CURVE_STEP_COUNT = 7;

function countSteps(polygon: readonly Point[], maxStep: number): number {
  return Math.ceil(getLength(polygon) / maxStep);
}

/**
 * Samples a path of one M followed by L and C commands, about `maxStep` apart.
 * Every segment end is a sample, so corners stay sharp.
 */
export function flattenPath(pathData: string, maxStep: number): Point[] {
  const points: Point[] = [];
  svgpath(pathData)
    .abs()
    .unshort()
    .iterate((segment, index, x, y) => {
      const start = { x, y };
      if (segment[0] === "M" && index === 0) {
        points.push({ x: segment[1], y: segment[2] });
      } else if (segment[0] === "L") {
        const end = { x: segment[1], y: segment[2] };
        const stepCount = countSteps([start, end], maxStep);
        for (let step = 1; step <= stepCount; step++) {
          points.push(interpolatePoint(start, end, step / stepCount));
        }
      } else if (segment[0] === "C") {
        const curve: CubicCurve = [
          start,
          { x: segment[1], y: segment[2] },
          { x: segment[3], y: segment[4] },
          { x: segment[5], y: segment[6] },
        ];
        const stepCount = Math.max(
          countSteps(curve, maxStep),
          MIN_CURVE_STEP_COUNT,
        );
        for (let step = 1; step <= stepCount; step++) {
          points.push(evaluateCubic(curve, step / stepCount));
        }
      } else {
        throw new Error(
          `Unsupported command ${segment[0]} at index ${index} of guidePath "${pathData}"`,
        );
      }
    });
  if (points.length < 2) {
    throw new Error(`guidePath "${pathData}" is invalid or has no length`);
  }
  return points;
}
