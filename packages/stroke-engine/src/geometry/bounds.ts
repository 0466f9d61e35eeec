import type { Point } from "./point";

export interface Bounds {
  minX: number;
  minY: number;
  maxX: number;
  maxY: number;
}

export interface Size {
  width: number;
  height: number;
}

export function getBounds(points: readonly Point[], padding = 0): Bounds {
  const bounds = {
    minX: Infinity,
    minY: Infinity,
    maxX: -Infinity,
    maxY: -Infinity,
  };
  for (const { x, y } of points) {
    if (x - padding < bounds.minX) bounds.minX = x - padding;
    if (x + padding > bounds.maxX) bounds.maxX = x + padding;
    if (y - padding < bounds.minY) bounds.minY = y - padding;
    if (y + padding > bounds.maxY) bounds.maxY = y + padding;
  }
  return bounds;
}
