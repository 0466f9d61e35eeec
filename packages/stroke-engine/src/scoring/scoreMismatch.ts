import type { Comparison } from "./compareAttempt";
import { markFault } from "./markFault";
import { comparePaths } from "./path/comparePaths";
import { diagnoseShape } from "./shape/diagnoseShape";
import { findPeakDeviation } from "./shape/findPeakDeviation";
import { scoreSlant } from "./slant/scoreSlant";
import { scoreError } from "./statistics";
import type { AttemptResult, Finding } from "./types";

/** The share of its shape score that a wrong or reversed stroke keeps. */
const MISMATCH_CREDIT = 0.3;
/** A wrong stroke is given a specific fault, such as stopping halfway, only when little else is wrong. */
const MIN_EXPLAINED_SHARE = 0.7;

function buildResult(
  comparison: Comparison,
  shapeScore: number,
  finding: Finding,
): AttemptResult {
  const score = Math.round(shapeScore * MISMATCH_CREDIT);
  return {
    score,
    shapeScore: score,
    fault: markFault(comparison, finding),
    guideOffsetX: comparison.guideOffsetX,
  };
}

/** Scores a tap on a dot that is large enough to need a stroke, such as a diamond. */
export function scoreTap(
  comparison: Comparison,
  tolerance: number,
): AttemptResult {
  const { error, attemptLine, guideLine } = comparison;
  return buildResult(comparison, scoreError(error, tolerance), {
    code: "incompletePath",
    amount: 1 - attemptLine.extent / guideLine.extent,
    fraction: 1,
  });
}

/** Scores the right stroke drawn from its far end. */
export function scoreReversed(
  comparison: Comparison,
  tolerance: number,
): AttemptResult {
  const { error } = comparePaths(
    comparison.guidePath,
    [...comparison.attemptPath].reverse(),
  );
  return buildResult(comparison, scoreError(error, tolerance), {
    code: "reversedDirection",
    amount: 0,
    fraction: 0,
  });
}

/** Scores an attempt that is not the guide's stroke. */
export function scoreMismatch(
  comparison: Comparison,
  tolerance: number,
): AttemptResult {
  const { error } = comparison;
  const { finding, explainedShare, residual } = diagnoseShape(
    comparison,
    scoreSlant(comparison),
  );
  const isExplained =
    explainedShare >= MIN_EXPLAINED_SHARE && residual <= tolerance;
  const deviation = findPeakDeviation(comparison);
  return buildResult(
    comparison,
    scoreError(error, tolerance),
    isExplained
      ? (finding ?? deviation)
      : { ...deviation, code: "shapeMismatch", amount: 0 },
  );
}
