export function clamp(value: number, minimum: number, maximum: number): number {
  return Math.min(Math.max(value, minimum), maximum);
}

export function interpolate(
  from: number,
  to: number,
  fraction: number,
): number {
  return from + (to - from) * fraction;
}

/** Rises from 0 at `lowerEdge` to 1 at `upperEdge`, with zero slope at both. */
export function smoothstep(
  lowerEdge: number,
  upperEdge: number,
  value: number,
): number {
  const fraction = clamp((value - lowerEdge) / (upperEdge - lowerEdge), 0, 1);
  return fraction * fraction * (3 - 2 * fraction);
}

/** Returns the weight of a new value in an exponential average, independent of the sampling rate. */
export function getSmoothingWeight(
  interval: number,
  decayInterval: number,
): number {
  return 1 - Math.exp(-interval / decayInterval);
}
