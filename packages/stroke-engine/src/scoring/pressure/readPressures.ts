import { isPressureConstant } from "../../ink/isPressureConstant";
import type { PointerSample } from "../../types";
import type { Comparison } from "../compareAttempt";
import { averageByFraction } from "../statistics";

/** A stylus takes about this long to reach its pressure after touch-down, and to lose it before the lift. */
const RAMP_DURATION_MS = 70;
/** The share of a quick stroke's duration that each ramp may take. */
const MAX_RAMP_SHARE = 0.2;
/** The share of the length left out at each end, whatever the timestamps say. */
const END_MARGIN = 0.05;
/** With fewer readings, `isPressureConstant` cannot tell whether there is a sensor. */
const MIN_READING_COUNT = 10;

/**
 * Returns the raw sensor pressure at each point of `attemptPath`, with null on
 * the ramps and between sparse readings. Returns null without a working sensor.
 */
export function readPressures({
  samples,
  attemptLine,
  attemptPath,
}: Comparison): (number | null)[] | null {
  const startTime = samples[0].t;
  const endTime = samples[samples.length - 1].t;
  const rampDuration = Math.min(
    RAMP_DURATION_MS,
    (endTime - startTime) * MAX_RAMP_SHARE,
  );
  const readings: PointerSample[] = [];
  const pressures: number[] = [];
  const fractions: number[] = [];
  samples.forEach((sample, index) => {
    const { t, pressure } = sample;
    const fraction = attemptLine.fractions[index];
    const isOnRamp =
      t - startTime < rampDuration ||
      endTime - t < rampDuration ||
      fraction < END_MARGIN ||
      fraction > 1 - END_MARGIN;
    if (isOnRamp || pressure === null || !(pressure >= 0)) return;
    readings.push(sample);
    pressures.push(Math.min(pressure, 1));
    fractions.push(fraction);
  });
  return readings.length < MIN_READING_COUNT || isPressureConstant(readings)
    ? null
    : averageByFraction(pressures, fractions, attemptPath.length);
}
