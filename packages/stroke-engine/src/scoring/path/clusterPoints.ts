import type { Point } from "../../geometry/point";

export interface Clusters {
  centers: Point[];
  /** For each input point, the index of its center. */
  centerIndexes: number[];
}

/** Points this close are averaged: above sensor noise, below the tightest turn. */
const CLUSTER_RADIUS_PT = 4;
/** Keeps the shape of a small stroke. */
const MAX_CLUSTER_EXTENT_RATIO = 1 / 8;

/** Averages each run of nearby `points`, and keeps the first and the last. `extent` is their bounding diagonal. */
export function clusterPoints(
  points: readonly Point[],
  extent: number,
): Clusters {
  const squaredRadius =
    Math.min(CLUSTER_RADIUS_PT, extent * MAX_CLUSTER_EXTENT_RATIO) ** 2;
  const lastIndex = points.length - 1;
  const centers: Point[] = [points[0]];
  const centerIndexes = [0];
  let index = 1;
  while (index < lastIndex) {
    const startIndex = index;
    const { x, y } = points[startIndex];
    let sumX = 0;
    let sumY = 0;
    for (; index < lastIndex; index++) {
      const deltaX = points[index].x - x;
      const deltaY = points[index].y - y;
      if (deltaX * deltaX + deltaY * deltaY > squaredRadius) break;
      sumX += deltaX;
      sumY += deltaY;
      centerIndexes[index] = centers.length;
    }
    const count = index - startIndex;
    centers.push({ x: x + sumX / count, y: y + sumY / count });
  }
  centerIndexes[lastIndex] = centers.length;
  centers.push(points[lastIndex]);
  return { centers, centerIndexes };
}
