import type { Comparison } from "./compareAttempt";
import { markFault } from "./markFault";
import { scorePressure } from "./pressure/scorePressure";
import { diagnoseShape } from "./shape/diagnoseShape";
import { findPeakDeviation } from "./shape/findPeakDeviation";
import { isFaultVisible } from "./shape/isFaultVisible";
import { type SlantMetric, scoreSlant } from "./slant/scoreSlant";
import { scoreSmoothness } from "./smoothness/scoreSmoothness";
import { findMinimum, getMean, scoreError } from "./statistics";
import type { AttemptInput, AttemptResult, Finding, Metric } from "./types";

/** An attempt that scores less is given a fault. */
export const MIN_FAULTLESS_SCORE = 90;
/** A metric that scores less is given a fault, however good the others are. */
const MIN_FAULTLESS_METRIC_SCORE = 85;
/** A named fault must account for this share of the distance from the guide. */
const MIN_EXPLAINED_SHARE = 0.25;
/** Under this, an attempt that no fault explains is a similar stroke, such as an oval for an underturn. */
const MIN_RECOGNIZED_SHAPE_SCORE = 15;

function findShapeFault(
  comparison: Comparison,
  shapeScore: number,
  slant: SlantMetric | null,
): Finding {
  const { finding, explainedShare } = diagnoseShape(comparison, slant);
  const isExplained = explainedShare >= MIN_EXPLAINED_SHARE;
  if (isExplained && finding) return finding;
  const deviation = findPeakDeviation(comparison);
  if (!isExplained && shapeScore < MIN_RECOGNIZED_SHAPE_SCORE)
    return { ...deviation, code: "shapeMismatch", amount: 0 };
  return slant && slant.score < shapeScore && isFaultVisible(slant)
    ? slant.finding
    : deviation;
}

/** Shape counts as much as the other metrics together, and the weakest as much as the average. */
function combineScores(shapeScore: number, metrics: readonly Metric[]): number {
  const scores = metrics.map((metric) => metric.score);
  const average =
    scores.length > 0 ? (shapeScore + getMean(scores)) / 2 : shapeScore;
  return (average + Math.min(shapeScore, ...scores)) / 2;
}

/** Scores an attempt that is the right stroke. */
export function scoreMatch(
  input: AttemptInput,
  comparison: Comparison,
  tolerance: number,
): AttemptResult {
  const shapeScore = scoreError(comparison.error, tolerance);
  const slant = scoreSlant(comparison);
  const pressure = scorePressure(comparison, input.sensitivity);
  const smoothness = scoreSmoothness(comparison);
  const score = Math.round(
    combineScores(
      shapeScore,
      [slant, pressure, smoothness].filter((metric) => metric !== null),
    ),
  );

  // A wrong slant also moves the shape, so one diagnosis serves both.
  const geometry = {
    score: Math.min(shapeScore, slant?.score ?? shapeScore),
    finding: null,
    isConclusive: false,
  };
  const weakest = findMinimum(
    [geometry, pressure, smoothness].filter((metric) => metric !== null),
    (metric) => metric.score,
  );
  const hasFault =
    score < MIN_FAULTLESS_SCORE ||
    weakest.score < MIN_FAULTLESS_METRIC_SCORE ||
    weakest.isConclusive;
  return {
    score,
    shapeScore: Math.round(shapeScore),
    ...(slant && { slantScore: Math.round(slant.score) }),
    ...(pressure && { pressureScore: Math.round(pressure.score) }),
    ...(smoothness && { smoothnessScore: Math.round(smoothness.score) }),
    fault: hasFault
      ? markFault(
          comparison,
          weakest.finding ?? findShapeFault(comparison, shapeScore, slant),
        )
      : null,
    guideOffsetX: comparison.guideOffsetX,
  };
}
