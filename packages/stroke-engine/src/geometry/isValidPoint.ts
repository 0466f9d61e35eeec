import type { Point } from "./point";

/** Coordinates beyond this are corrupt, and could overflow or print in exponent notation. */
const MAX_COORDINATE_PT = 1e6;

export function isValidPoint({ x, y }: Point): boolean {
  return Math.abs(x) < MAX_COORDINATE_PT && Math.abs(y) < MAX_COORDINATE_PT;
}
