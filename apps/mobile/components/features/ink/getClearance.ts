import { getDistance, type Point } from "@ductus/stroke-engine";

/** Returns the distance from `position` to the nearest of `obstacles`. */
export function getClearance(
  position: Point,
  obstacles: readonly Point[],
): number {
  return Math.min(
    ...obstacles.map((obstacle) => getDistance(position, obstacle)),
  );
}
