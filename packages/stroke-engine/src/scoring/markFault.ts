import type { Comparison } from "./compareAttempt";
import { findMinimum } from "./statistics";
import type { Fault, Finding } from "./types";

/** The length of ink marked on each side of a fault. */
const SPAN_RADIUS_PT = 18;

/** Places `finding` on the learner's own points. */
export function markFault(
  { samples, attemptLine }: Comparison,
  { fraction, ...finding }: Finding,
): Fault {
  const { fractions, length } = attemptLine;
  const nearestFraction = findMinimum(fractions, (candidate) =>
    Math.abs(candidate - fraction),
  );
  const { x, y } = samples[fractions.indexOf(nearestFraction)];
  const span = samples
    .filter(
      (_, index) =>
        Math.abs(fractions[index] - nearestFraction) * length <= SPAN_RADIUS_PT,
    )
    .map((sample) => ({ x: sample.x, y: sample.y }));
  return { ...finding, position: { x, y }, span };
}
