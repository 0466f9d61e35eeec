import type { Point } from "../geometry/point";
import type { HandMetrics } from "../types";

/** Pairs of [fraction of the path's length, pressure], both from 0 to 1. */
export type PressureProfile = readonly (readonly [number, number])[];

/** One pen-down to pen-up, as authored: upright, in units, with y up from the baseline. */
export interface GuideSource {
  guidePath: string;
  /** Without one, pressure follows how closely the path runs down the slant. */
  pressureProfile?: PressureProfile;
  nibAngleDeg?: number;
  slantDeg?: number;
  /** [x, y] factors, applied before `offset`. */
  scale?: readonly [number, number];
  offset?: readonly [number, number];
}

export interface GuidePoint extends Point {
  /** The exemplar's pressure, from 0 to 1. */
  pressure: number;
}

/** Maps units (y up) to canvas points (y down). */
export interface SheetTransform {
  unitSize: number;
  originX: number;
  baselineY: number;
}

/** A guide's slanted centerline in canvas points. */
export interface GuideGeometry {
  points: GuidePoint[];
  /** The hand, with the guide's own slant and nib angle applied. */
  hand: HandMetrics;
  transform: SheetTransform;
}
