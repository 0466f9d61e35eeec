import { getDistance, type Point } from "../geometry/point";
import { clamp, getSmoothingWeight, interpolate } from "../geometry/scalar";
import type { CanvasPoint, PointerSample } from "../types";

/** A canvas point with the running values that the next sample needs. */
export interface FilteredPoint extends CanvasPoint {
  rawPosition: Point;
  /** The last valid reading, or null until the sensor reports more than zero. */
  sensorPressure: number | null;
  /** Decayed sums whose ratio is the speed; samples with equal `t` stay finite. */
  recentDistance: number;
  recentDuration: number;
}

/** Longer smoothing would hide the learner's faults. */
const SMOOTHING_TIME_MS = 20;
/** Speed is noisier than position, because event times are irregular. */
const SPEED_SMOOTHING_TIME_MS = 40;
/** Keeps the ink under a fast pointer and keeps its corners. */
const MAX_LAG_PT = 1.5;
const ZERO_PRESSURE_SPEED_PT_PER_MS = 1.5;

function getSensorPressure(
  reading: number | null,
  previous: number | null,
): number | null {
  const isValid = reading !== null && Number.isFinite(reading) && reading >= 0;
  if (!isValid || (reading === 0 && previous === null)) return previous;
  return Math.min(reading, 1);
}

/** Smooths position and pressure by time, and derives pressure from speed without a sensor. */
export function filterSample(
  previous: FilteredPoint | null,
  sample: PointerSample,
): FilteredPoint {
  const sensorPressure = getSensorPressure(
    sample.pressure,
    previous?.sensorPressure ?? null,
  );
  const t = Number.isFinite(sample.t) ? sample.t : (previous?.t ?? 0);
  if (previous === null) {
    return {
      x: sample.x,
      y: sample.y,
      t,
      pressure: sensorPressure ?? 1,
      rawPosition: sample,
      sensorPressure,
      recentDistance: 0,
      recentDuration: 0,
    };
  }

  const duration = Math.max(t - previous.t, 0);
  const speedDecay = 1 - getSmoothingWeight(duration, SPEED_SMOOTHING_TIME_MS);
  const recentDistance =
    previous.recentDistance * speedDecay +
    getDistance(previous.rawPosition, sample);
  const recentDuration = previous.recentDuration * speedDecay + duration;
  const speed = recentDuration > 0 ? recentDistance / recentDuration : 0;

  const weight = Math.max(
    getSmoothingWeight(duration, SMOOTHING_TIME_MS),
    1 - MAX_LAG_PT / getDistance(previous, sample),
  );
  let pressure = clamp(1 - speed / ZERO_PRESSURE_SPEED_PT_PER_MS, 0, 1);
  if (sensorPressure !== null) {
    pressure =
      previous.sensorPressure === null
        ? sensorPressure
        : interpolate(previous.pressure, sensorPressure, weight);
  }
  return {
    x: interpolate(previous.x, sample.x, weight),
    y: interpolate(previous.y, sample.y, weight),
    t,
    pressure,
    rawPosition: sample,
    sensorPressure,
    recentDistance,
    recentDuration,
  };
}
