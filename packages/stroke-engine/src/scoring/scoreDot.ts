import { getDistance } from "../geometry/point";
import type { GuideGeometry } from "../guide/types";
import type { Comparison } from "./compareAttempt";
import { markFault } from "./markFault";
import { MAX_DOT_EXTENT_PT } from "./match/isGuideMatch";
import { getCentroid, getExtent } from "./path/polyline";
import { MIN_FAULTLESS_SCORE } from "./scoreMatch";
import { findPeakDeviation } from "./shape/findPeakDeviation";
import { isFaultVisible } from "./shape/isFaultVisible";
import { measureStartOffset } from "./shape/measureStartOffset";
import { scoreError } from "./statistics";
import type { AttemptResult } from "./types";

/** A guide within this many nib widths is a dot, such as a diamond or a nuqta. */
const MAX_DOT_NIB_WIDTHS = 2;

export function isDotGuide({
  points,
  hand,
  transform,
}: GuideGeometry): boolean {
  const nibWidth = hand.nibWidth * transform.unitSize;
  return (
    getExtent(points) <=
    Math.max(MAX_DOT_EXTENT_PT, nibWidth * MAX_DOT_NIB_WIDTHS)
  );
}

/** Returns the distance in points between the centers of the attempt and the guide. */
export function measureDotOffset({
  guidePath,
  attemptPath,
}: Comparison): number {
  return getDistance(getCentroid(guidePath), getCentroid(attemptPath));
}

/** Scores a mark too small to have a shape, by its position alone. */
export function scoreDot(
  comparison: Comparison,
  tolerance: number,
): AttemptResult {
  const offset = measureDotOffset(comparison);
  const score = Math.round(scoreError(offset, tolerance));
  const startOffset = measureStartOffset(comparison);
  const finding = isFaultVisible(startOffset)
    ? startOffset.finding
    : findPeakDeviation(comparison);
  return {
    score,
    shapeScore: score,
    fault: score < MIN_FAULTLESS_SCORE ? markFault(comparison, finding) : null,
    guideOffsetX: comparison.guideOffsetX,
  };
}
