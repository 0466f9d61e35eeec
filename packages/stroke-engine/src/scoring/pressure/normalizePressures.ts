import { clamp } from "../../geometry/scalar";
import { getCorrelation, getQuantile } from "../statistics";

/** Quantiles that bound a range without its spikes. */
const RANGE_RANKS = { low: 0.05, high: 0.95 };
/** An exemplar whose pressure stays under this has no shade. */
const MIN_SHADE_PRESSURE = 0.25;
/** A hairline takes at most this share of the pressure of a full shade. */
const MAX_HAIRLINE_SHARE = 0.5;
/** After the sensitivity curve, more than this is heavy for any writer. */
const MAX_LIGHT_PRESSURE = 0.55;

/** Maps raw `pressures` from the writer's own range onto the scale of `expected`. */
export function normalizePressures(
  pressures: readonly number[],
  expected: readonly number[],
  pressureExponent: number,
): number[] {
  const expectedHigh = getQuantile(expected, RANGE_RANKS.high);
  if (expectedHigh < MIN_SHADE_PRESSURE) {
    // A stroke with no shade does not reveal the writer's range.
    return pressures.map(
      (pressure, index) =>
        expected[index] +
        Math.max(pressure ** pressureExponent - MAX_LIGHT_PRESSURE, 0) /
          (1 - MAX_LIGHT_PRESSURE),
    );
  }

  const contrast = expectedHigh - getQuantile(expected, RANGE_RANKS.low);
  const high = getQuantile(pressures, RANGE_RANKS.high);
  // Variation that does not follow the exemplar is a fault, not the writer's range.
  const range =
    (high - getQuantile(pressures, RANGE_RANKS.low)) *
    getCorrelation(pressures, expected);
  // At the upper limit a hairline takes no pressure; it also serves an exemplar of even weight.
  const gain = clamp(
    range / (contrast || Number.EPSILON),
    high * (1 - MAX_HAIRLINE_SHARE),
    high / expectedHigh,
  );
  return pressures.map((pressure) =>
    Math.max(expectedHigh - (high - pressure) / (gain || 1), 0),
  );
}
