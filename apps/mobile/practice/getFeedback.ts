import {
  type AttemptResult,
  combinePartResults,
  type SheetTransform,
} from "@ductus/stroke-engine";
import { type Attempt, getPartResults } from "./attempts";

/** What the learner is told about an attempt so far. */
export interface Feedback {
  /** The whole attempt's result once it is complete, and until then the latest part's. */
  result: AttemptResult;
  /** The part that `result.fault` belongs to. */
  partIndex: number;
  /** The transform under which that part was drawn. */
  transform: SheetTransform;
  isComplete: boolean;
  isFromMemory: boolean;
}

export function getFeedback(
  attempt: Attempt | undefined,
  partCount: number,
): Feedback | null {
  const results = getPartResults(attempt);
  if (!attempt || results.length === 0) return null;
  const isComplete = results.length >= partCount;
  const combined = isComplete ? combinePartResults(results) : null;
  const partIndex = combined?.weakestPartIndex ?? results.length - 1;
  const transforms = attempt.inkStrokes.flatMap(({ results, transform }) =>
    results.map(() => transform),
  );
  return {
    result: combined ?? results[partIndex],
    partIndex,
    transform: transforms[partIndex],
    isComplete,
    isFromMemory: attempt.isFromMemory,
  };
}
