import { getArcLengths, getDistance, type Point } from "../../geometry/point";
import { getCentroid, getExtent } from "./polyline";

/** A stroke without sensor noise or pauses, so that its length does not depend on the sampling rate. */
export interface Centerline {
  points: Point[];
  length: number;
  /** For each input point, its position as a share of `length`. */
  fractions: number[];
}

/** Points this close are averaged: above sensor noise, below the tightest turn. */
const CLUSTER_RADIUS_PT = 4;
/** Keeps the shape of a small stroke. */
const MAX_CLUSTER_EXTENT_RATIO = 1 / 8;

/** Averages each run of nearby `points`, and keeps the first and the last. */
export function buildCenterline(points: readonly Point[]): Centerline {
  const radius = Math.min(
    CLUSTER_RADIUS_PT,
    getExtent(points) * MAX_CLUSTER_EXTENT_RATIO,
  );
  const lastIndex = points.length - 1;
  const centers: Point[] = [points[0]];
  const centerIndexes = [0];
  let startIndex = 1;
  while (startIndex < lastIndex) {
    let endIndex = startIndex;
    while (
      endIndex < lastIndex &&
      getDistance(points[startIndex], points[endIndex]) <= radius
    ) {
      centerIndexes.push(centers.length);
      endIndex++;
    }
    centers.push(getCentroid(points.slice(startIndex, endIndex)));
    startIndex = endIndex;
  }
  if (lastIndex > 0) centerIndexes.push(centers.length);
  centers.push(points[lastIndex]);

  const arcLengths = getArcLengths(centers);
  const length = arcLengths[centers.length - 1];
  return {
    points: centers,
    length,
    fractions: centerIndexes.map((index) => arcLengths[index] / (length || 1)),
  };
}
