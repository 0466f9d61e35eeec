import {
  type AttemptResult,
  combinePartResults,
  type SheetTransform,
} from "@ductus/stroke-engine";
import { type Attempt, getAcceptedStrokes, getPartResults } from "./attempts";

/** What the learner is told about an attempt so far. */
export interface Feedback {
  /** The whole attempt's result once it is complete, and until then the latest part's. */
  result: AttemptResult;
  /** The part that `result.fault` belongs to. */
  partIndex: number;
  /** The transform under which that part was drawn. */
  transform: SheetTransform;
  isComplete: boolean;
  /** True when that part must be written again. */
  isRejected: boolean;
  isFromMemory: boolean;
}

export function getFeedback(
  attempt: Attempt | undefined,
  partCount: number,
): Feedback | null {
  const results = getPartResults(attempt);
  const rejected = attempt?.inkStrokes.find(
    (inkStroke) => inkStroke.isRejected,
  );
  if (attempt && rejected) {
    return {
      result: rejected.results[0],
      partIndex: results.length,
      transform: rejected.transform,
      isComplete: false,
      isRejected: true,
      isFromMemory: attempt.isFromMemory,
    };
  }
  if (!attempt || results.length === 0) return null;
  const isComplete = results.length >= partCount;
  const combined = isComplete ? combinePartResults(results) : null;
  const partIndex = combined?.weakestPartIndex ?? results.length - 1;
  const transforms = getAcceptedStrokes(attempt).flatMap(
    ({ results, transform }) => results.map(() => transform),
  );
  return {
    result: combined ?? results[partIndex],
    partIndex,
    transform: transforms[partIndex],
    isComplete,
    isRejected: false,
    isFromMemory: attempt.isFromMemory,
  };
}
