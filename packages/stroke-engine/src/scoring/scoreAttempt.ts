import { isValidPoint } from "../geometry/isValidPoint";
import type { Point } from "../geometry/point";
import { getShear } from "../guide/sampleGuide";
import { type Comparison, compareAttempt } from "./compareAttempt";
import {
  isGuideMatch,
  MAX_DOT_EXTENT_PT,
  MAX_TAP_EXTENT_PT,
} from "./match/isGuideMatch";
import { getCentroidOffset, shearPoints, shiftPoints } from "./path/polyline";
import { isDotGuide, measureDotOffset, scoreDot } from "./scoreDot";
import { scoreMatch } from "./scoreMatch";
import { scoreMismatch, scoreReversed, scoreTap } from "./scoreMismatch";
import { getShapeTolerance } from "./shape/getShapeTolerance";
import type { AttemptInput, AttemptResult } from "./types";

/** A tap further than this from a dot was not aimed at it. */
const MAX_TAP_OFFSET_PT = 32;
/** An attempt within this share of the tolerance is the stroke, even if a small guide makes its outline differ. */
const CLOSE_TRACE_RATIO = 0.6;
/** An attempt within this share of the guide's extent lies on the guide, and needs no test of its outline. */
const MAX_OVERLAY_ERROR_RATIO = 0.07;

/** Position is scored separately. A slant makes all strokes more alike, so they are matched upright. */
function isShapeMatch(
  { guide, guidePath }: Comparison,
  attemptPath: Point[],
): boolean {
  const shear = -getShear(guide.hand.slantDeg);
  const centeredPath = shiftPoints(
    attemptPath,
    getCentroidOffset(attemptPath, guidePath),
  );
  return isGuideMatch(
    shearPoints(guidePath, shear),
    shearPoints(centeredPath, shear),
  );
}

/** Scores `comparison`, which was built from `input`. */
export function scoreComparison(
  input: AttemptInput,
  comparison: Comparison,
): AttemptResult {
  const { guideLine, attemptLine, attemptPath, error } = comparison;
  const tolerance = getShapeTolerance(input);
  const hasOutline = guideLine.extent > MAX_DOT_EXTENT_PT;
  if (hasOutline && attemptLine.extent <= MAX_TAP_EXTENT_PT) {
    return scoreTap(comparison, tolerance);
  }
  const isMatch =
    error <= guideLine.extent * MAX_OVERLAY_ERROR_RATIO ||
    isShapeMatch(comparison, attemptPath);
  if (isMatch && !hasOutline) {
    return scoreDot(comparison, tolerance);
  }
  if (isMatch) return scoreMatch(input, comparison, tolerance);
  if (isShapeMatch(comparison, [...attemptPath].reverse())) {
    return scoreReversed(comparison, tolerance);
  }
  return error <= tolerance * CLOSE_TRACE_RATIO
    ? scoreMatch(input, comparison, tolerance)
    : scoreMismatch(comparison, tolerance);
}

/** Scores one pointer-down to pointer-up against `guide`. Returns null for a stray tap. */
export function scoreAttempt(input: AttemptInput): AttemptResult | null {
  const samples = input.samples.filter(isValidPoint);
  if (samples.length === 0) return null;
  const validInput = { ...input, samples };
  const comparison = compareAttempt(validInput);
  const isStrayTap =
    comparison.attemptLine.extent <= MAX_TAP_EXTENT_PT &&
    !(
      isDotGuide(input.guide) &&
      measureDotOffset(comparison) <= MAX_TAP_OFFSET_PT
    );
  return isStrayTap ? null : scoreComparison(validInput, comparison);
}
