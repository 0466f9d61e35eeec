import { getAngleDirection, type Point } from "../geometry/point";
import { clamp, interpolate } from "../geometry/scalar";
import type { HandMetrics } from "../types";

/** A flexible tip whose width follows pressure. Widths are in points. */
export interface RoundNib {
  shape: "round";
  minWidth: number;
  maxWidth: number;
  /** The widest upward line, or null when upward movement is not capped. */
  maxUpstrokeWidth: number | null;
  /** The unit vector that points down the slant. */
  shadeDirection: Point;
  /** Sensor pressure is raised to this power. */
  pressureExponent: number;
}

/** A rigid edge whose line width follows direction. Lengths are in points. */
export interface EdgeNib {
  shape: "edge";
  width: number;
  thickness: number;
  /** The unit vector along the edge. */
  edgeDirection: Point;
}

export type Nib = RoundNib | EdgeNib;

export interface NibOptions {
  /** Points per unit; scales an edged nib. */
  unitSize?: number;
  /** From 0 (needs a firm press) to 1 (needs a light press). */
  sensitivity?: number;
}

export const DEFAULT_SENSITIVITY = 0.5;
const DEFAULT_UNIT_SIZE_PT = 50;

const MIN_WIDTH_PT = 1;
const MAX_WIDTH_PT = { pointedPen: 9, brush: 14 };
const MAX_UPSTROKE_PRESSURE = 0.15;
/** Keeps a rendered hairline within 1.5 pt after rounding and antialiasing. */
const MAX_POINTED_UPSTROKE_WIDTH_PT = 1.4;

/** The default, 0.6, maps an ordinary stylus press of 0.24 to 0.42. */
const PRESSURE_EXPONENT = { firm: 0.9, light: 0.3 };

/** Thickness over width of a sharp edged nib. */
const EDGE_THICKNESS_RATIO = 0.06;

export function createNib(hand: HandMetrics, options: NibOptions = {}): Nib {
  const { unitSize = DEFAULT_UNIT_SIZE_PT, sensitivity = DEFAULT_SENSITIVITY } =
    options;
  if (hand.tool === "broadEdge" || hand.tool === "reed") {
    const width = hand.nibWidth * unitSize;
    return {
      shape: "edge",
      width,
      thickness: width * EDGE_THICKNESS_RATIO,
      edgeDirection: getAngleDirection(hand.nibAngleDeg ?? 0),
    };
  }

  const maxWidth = MAX_WIDTH_PT[hand.tool];
  const maxUpstrokeWidth =
    hand.tool === "pointedPen"
      ? MAX_POINTED_UPSTROKE_WIDTH_PT
      : interpolate(MIN_WIDTH_PT, maxWidth, MAX_UPSTROKE_PRESSURE);
  return {
    shape: "round",
    minWidth: MIN_WIDTH_PT,
    maxWidth,
    maxUpstrokeWidth: hand.hasThinUpstrokes ? maxUpstrokeWidth : null,
    shadeDirection: getAngleDirection(hand.slantDeg + 180),
    pressureExponent: interpolate(
      PRESSURE_EXPONENT.firm,
      PRESSURE_EXPONENT.light,
      clamp(sensitivity, 0, 1),
    ),
  };
}

/** Returns the widest line that `nib` draws, in points. */
export function getNibWidth(nib: Nib): number {
  return nib.shape === "edge" ? nib.width : nib.maxWidth;
}
