import type { Point } from "./geometry/point";

export type Tool = "pointedPen" | "broadEdge" | "brush" | "reed";

export type GridType = "ruled" | "square" | "dots";

/**
 * The measurements of a hand. Lengths are in units: one x-height, one side of
 * the square, or one alif. Angles run anticlockwise from the baseline.
 */
export interface HandMetrics {
  tool: Tool;
  slantDeg: number;
  nibAngleDeg: number | null;
  /** The width of an edged nib, or of a flexible tip at full pressure. */
  nibWidth: number;
  /** True when upward movement always draws a hairline. */
  hasThinUpstrokes: boolean;
  gridType: GridType;
  /** Extent above the body. */
  ascenderHeight: number;
  /** Extent below the baseline. */
  descenderDepth: number;
}

/** A raw input event in canvas points (y down), with `t` in milliseconds. */
export interface PointerSample extends Point {
  t: number;
  /** From 0 to 1, or null without a sensor. */
  pressure: number | null;
}

/** A filtered input point. `pressure` comes from the sensor or from speed. */
export interface CanvasPoint extends Point {
  t: number;
  pressure: number;
}

/** A centerline point with the width of the tip there, in points. */
export interface InkPoint extends Point {
  width: number;
}
