import type { Point } from "./point";

/** Returns SVG path data, to be stroked, through `points`. */
export function formatPolyline(points: readonly Point[]): string {
  return points
    .map(
      ({ x, y }, index) =>
        `${index === 0 ? "M" : "L"}${x.toFixed(2)} ${y.toFixed(2)}`,
    )
    .join("");
}
