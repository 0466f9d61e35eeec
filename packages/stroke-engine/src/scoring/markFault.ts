import type { Comparison } from "./compareAttempt";
import type { Fault, Finding } from "./types";

/** The length of ink marked on each side of a fault. */
const SPAN_RADIUS_PT = 18;

/** Places `finding` on the learner's own points. */
export function markFault(
  { samples, attemptLine }: Comparison,
  { fraction, ...finding }: Finding,
): Fault {
  const { fractions, length } = attemptLine;
  // `fractions` never decreases.
  const nextIndex = fractions.findIndex((candidate) => candidate >= fraction);
  const index = nextIndex === -1 ? samples.length - 1 : nextIndex;
  const radius = SPAN_RADIUS_PT / (length || 1);
  let startIndex = index;
  while (fractions[startIndex - 1] >= fractions[index] - radius) startIndex--;
  let endIndex = index;
  while (fractions[endIndex] <= fractions[index] + radius) endIndex++;
  const span = samples
    .slice(startIndex, endIndex)
    .map(({ x, y }) => ({ x, y }));
  return { ...finding, position: span[index - startIndex], span };
}
