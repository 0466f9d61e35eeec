import type { PointerSample } from "../types";

/** A real sensor varies within this many samples. */
const MIN_SAMPLE_COUNT = 8;

/**
 * Returns true when a stylus reported one value for a whole stroke, as those
 * without a sensor do. The caller then passes null pressure for later strokes.
 */
export function isPressureConstant(samples: readonly PointerSample[]): boolean {
  // Touch-down and lift can report 0 even without a sensor.
  const readings = samples.slice(1, -1).map((sample) => sample.pressure);
  return (
    readings.length >= MIN_SAMPLE_COUNT &&
    readings.every((reading) => reading !== null && reading === readings[0])
  );
}
