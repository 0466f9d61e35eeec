import type { Point } from "../../geometry/point";

/** 1 for downward travel and -1 for upward, as canvas y runs. */
export type VerticalDirection = 1 | -1;

/** A run of a path in one vertical direction. */
export interface Limb {
  startIndex: number;
  endIndex: number;
  height: number;
}

/** Returns the runs in `direction` that are at least `minHeight` tall. A smaller reversal does not end a run. */
export function findLimbs(
  points: readonly Point[],
  direction: VerticalDirection,
  minHeight: number,
): Limb[] {
  const levels = points.map((point) => point.y * direction);
  const limbs: Limb[] = [];
  let startIndex = 0;
  let endIndex = 0;
  for (let index = 1; index <= levels.length; index++) {
    const level = levels[index] ?? -Infinity;
    const height = levels[endIndex] - levels[startIndex];
    if (level > levels[endIndex]) {
      endIndex = index;
    } else if (
      level <= levels[startIndex] ||
      levels[endIndex] - level >= minHeight
    ) {
      if (height >= minHeight) limbs.push({ startIndex, endIndex, height });
      startIndex = index;
      endIndex = index;
    }
  }
  return limbs;
}
