import { findMinimum, getMean } from "../statistics";
import type { AttemptResult, LetterResult } from "../types";

const OPTIONAL_METRICS = [
  "slantScore",
  "pressureScore",
  "smoothnessScore",
] as const;

/** The weakest part counts as much as the average, so that one wrong stroke spoils a letter. */
function combineScores(scores: readonly number[]): number {
  return Math.round((getMean(scores) + Math.min(...scores)) / 2);
}

/** Returns one result for a letter, with the fault of its weakest part. `results` are in part order. */
export function combinePartResults(
  results: readonly AttemptResult[],
): LetterResult {
  if (results.length === 0)
    throw new RangeError("results must have at least one part");
  const faultyResults = results.filter((result) => result.fault !== null);
  const weakest = findMinimum(
    faultyResults.length > 0 ? faultyResults : results,
    (result) => result.score,
  );
  const combined: LetterResult = {
    score: combineScores(results.map((result) => result.score)),
    shapeScore: combineScores(results.map((result) => result.shapeScore)),
    fault: weakest.fault,
    guideOffsetX: results[0].guideOffsetX,
    weakestPartIndex: results.indexOf(weakest),
  };
  for (const metric of OPTIONAL_METRICS) {
    const scores = results.flatMap((result) => result[metric] ?? []);
    if (scores.length > 0) combined[metric] = combineScores(scores);
  }
  return combined;
}
