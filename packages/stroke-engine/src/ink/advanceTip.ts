import {
  getDirection,
  getDistance,
  getDotProduct,
  interpolatePoint,
  type Point,
} from "../geometry/point";
import {
  getSmoothingWeight,
  interpolate,
  smoothstep,
} from "../geometry/scalar";
import type { InkPoint } from "../types";
import type { RoundNib } from "./createNib";

/** The state of the tip at the end of the ink. */
export interface Tip extends InkPoint {
  /** Direction averaged over a short distance. */
  heading: Point;
  /** Direction averaged over a long distance. It trails `heading` in a turn. */
  trailingHeading: Point;
}

export interface TipLoad {
  /** From 0 to 1, before the sensitivity curve. */
  pressure: number;
  isFromSensor: boolean;
}

const ORIGIN: Point = { x: 0, y: 0 };
const HEADING_DISTANCE_PT = 4;
const TRAILING_HEADING_DISTANCE_PT = 14;
/** The cap fades in from horizontal to this vertical component, about 5° upward. */
const FULL_CAP_DIRECTION_Y = -0.08;
/** Cosines of the angle from the slant between which a finger's shade swells: 70° and 8°. */
const SHADE_COSINE = { none: 0.34, full: 0.99 };
/** Distances over which the width closes most of the gap to its target. */
const RAMP_DISTANCE_PT = { widening: 5, narrowing: 3 };
/** Width change per point of travel that lets the ramp reach its target exactly. */
const MIN_RAMP_SLOPE = 0.08;

function getTargetWidth(
  nib: RoundNib,
  load: TipLoad,
  direction: Point,
  turnY: number,
): number {
  let pressure = load.isFromSensor
    ? load.pressure ** nib.pressureExponent
    : load.pressure;
  if (nib.maxUpstrokeWidth === null) {
    return interpolate(nib.minWidth, nib.maxWidth, pressure);
  }
  if (!load.isFromSensor) {
    const alignment = getDotProduct(direction, nib.shadeDirection);
    const shadeShare =
      smoothstep(SHADE_COSINE.none, SHADE_COSINE.full, alignment) ** 2;
    // Off the slant, a finger draws the tool's ordinary upstroke.
    const upstrokeShare =
      (nib.maxUpstrokeWidth - nib.minWidth) / (nib.maxWidth - nib.minWidth);
    pressure *= Math.max(shadeShare, upstrokeShare);
  }
  // In an upward turn the cap arrives early, so the ink is thin once it rises.
  const expectedDirectionY = direction.y + Math.min(turnY, 0);
  const widthLimit = interpolate(
    nib.maxUpstrokeWidth,
    nib.maxWidth,
    smoothstep(FULL_CAP_DIRECTION_Y, 0, expectedDirectionY),
  );
  return Math.min(
    interpolate(nib.minWidth, nib.maxWidth, pressure),
    widthLimit,
  );
}

function rampWidth(
  width: number,
  targetWidth: number,
  distance: number,
): number {
  const gap = targetWidth - width;
  const rampDistance =
    gap > 0 ? RAMP_DISTANCE_PT.widening : RAMP_DISTANCE_PT.narrowing;
  const change =
    Math.abs(gap) * getSmoothingWeight(distance, rampDistance) +
    MIN_RAMP_SLOPE * distance;
  return change >= Math.abs(gap)
    ? targetWidth
    : width + Math.sign(gap) * change;
}

/** Returns the tip at touch-down. A tap has no `direction`, and draws as a shade does. */
export function createTip(
  nib: RoundNib,
  load: TipLoad,
  position: Point,
  direction: Point,
): Tip {
  const heading =
    direction.x === 0 && direction.y === 0 ? nib.shadeDirection : direction;
  const width = getTargetWidth(nib, load, heading, 0);
  return {
    x: position.x,
    y: position.y,
    width,
    heading,
    trailingHeading: heading,
  };
}

/** Moves a round tip to `position` and ramps its width, so it neither steps nor flickers. */
export function advanceTip(
  nib: RoundNib,
  load: TipLoad,
  tip: Tip,
  position: Point,
): Tip {
  const distance = getDistance(tip, position);
  const stepDirection = getDirection(tip, position);
  const heading = interpolatePoint(
    tip.heading,
    stepDirection,
    getSmoothingWeight(distance, HEADING_DISTANCE_PT),
  );
  const trailingHeading = interpolatePoint(
    tip.trailingHeading,
    stepDirection,
    getSmoothingWeight(distance, TRAILING_HEADING_DISTANCE_PT),
  );
  const direction = getDirection(ORIGIN, heading);
  const turnY = direction.y - getDirection(ORIGIN, trailingHeading).y;
  const width = rampWidth(
    tip.width,
    getTargetWidth(nib, load, direction, turnY),
    distance,
  );
  return { x: position.x, y: position.y, width, heading, trailingHeading };
}
