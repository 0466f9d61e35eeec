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
  const points = samples.map(({ x, y }, index) => ({
    point: { x, y },
    distance:
      Math.abs(attemptLine.fractions[index] - fraction) * attemptLine.length,
  }));
  const nearest = findMinimum(points, ({ distance }) => distance);
  return {
    ...finding,
    position: nearest.point,
    span: points
      .filter(
        ({ distance }) =>
          distance <= Math.max(SPAN_RADIUS_PT, nearest.distance),
      )
      .map(({ point }) => point),
  };
}
