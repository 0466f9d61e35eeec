import { getBounds } from "../../geometry/bounds";
import {
  getArcLengths,
  getDirection,
  interpolatePoint,
  type Point,
} from "../../geometry/point";

/** Returns the diagonal of the bounding box. */
export function getExtent(points: readonly Point[]): number {
  const { minX, minY, maxX, maxY } = getBounds(points);
  return Math.hypot(maxX - minX, maxY - minY);
}

export function getCentroid(points: readonly Point[]): Point {
  let x = 0;
  let y = 0;
  for (const point of points) {
    x += point.x;
    y += point.y;
  }
  return { x: x / points.length, y: y / points.length };
}

/** Returns the shift that moves the centroid of `from` onto that of `to`. */
export function getCentroidOffset(
  from: readonly Point[],
  to: readonly Point[],
): Point {
  const fromCentroid = getCentroid(from);
  const toCentroid = getCentroid(to);
  return { x: toCentroid.x - fromCentroid.x, y: toCentroid.y - fromCentroid.y };
}

/** Returns the center of the bounding box. */
export function getCenter(points: readonly Point[]): Point {
  const { minX, minY, maxX, maxY } = getBounds(points);
  return { x: (minX + maxX) / 2, y: (minY + maxY) / 2 };
}

/** Returns the unit direction of travel at each point. */
export function getTangents(points: readonly Point[]): Point[] {
  return points.map((point, index) =>
    getDirection(points[index - 1] ?? point, points[index + 1] ?? point),
  );
}

export function shiftPoints(points: readonly Point[], offset: Point): Point[] {
  return points.map(({ x, y }) => ({ x: x + offset.x, y: y + offset.y }));
}

/** Leans `points` to the right by `shear` per point of height. */
export function shearPoints(points: readonly Point[], shear: number): Point[] {
  return points.map(({ x, y }) => ({ x: x - y * shear, y }));
}

/** Returns `count` evenly spaced points between two fractions of the length. */
export function resamplePoints(
  points: readonly Point[],
  count: number,
  startFraction = 0,
  endFraction = 1,
): Point[] {
  const arcLengths = getArcLengths(points);
  const lastIndex = points.length - 1;
  const start = arcLengths[lastIndex] * startFraction;
  const step = (arcLengths[lastIndex] * endFraction - start) / (count - 1);
  const resampled: Point[] = [];
  let toIndex = Math.min(1, lastIndex);
  for (let index = 0; index < count; index++) {
    const length = start + index * step;
    while (toIndex < lastIndex && arcLengths[toIndex] < length) toIndex++;
    const fromIndex = Math.max(toIndex - 1, 0);
    const segmentLength = arcLengths[toIndex] - arcLengths[fromIndex];
    resampled.push(
      interpolatePoint(
        points[fromIndex],
        points[toIndex],
        segmentLength > 0
          ? (length - arcLengths[fromIndex]) / segmentLength
          : 0,
      ),
    );
  }
  return resampled;
}

/** Applies a [1, 2, 1] filter `passCount` times and keeps both ends in place. */
export function smoothPoints(
  points: readonly Point[],
  passCount: number,
): Point[] {
  const smoothed = points.map(({ x, y }) => ({ x, y }));
  for (let pass = 0; pass < passCount; pass++) {
    let { x: previousX, y: previousY } = smoothed[0];
    for (let index = 1; index < smoothed.length - 1; index++) {
      const point = smoothed[index];
      const next = smoothed[index + 1];
      const { x, y } = point;
      point.x = (previousX + 2 * x + next.x) / 4;
      point.y = (previousY + 2 * y + next.y) / 4;
      previousX = x;
      previousY = y;
    }
  }
  return smoothed;
}
