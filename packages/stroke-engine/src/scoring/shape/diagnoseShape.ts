import { getDistance, getLength, type Point } from "../../geometry/point";
import { getShear } from "../../guide/sampleGuide";
import type { Comparison } from "../compareAttempt";
import { comparePaths } from "../path/comparePaths";
import {
  getCentroidOffset,
  resamplePoints,
  shiftPoints,
} from "../path/polyline";
import type { SlantMetric } from "../slant/scoreSlant";
import { getRootMeanSquare } from "../statistics";
import type { Finding } from "../types";
import type { Hypothesis, PathPair } from "./hypothesis";
import { isFaultVisible } from "./isFaultVisible";
import { measureStartOffset } from "./measureStartOffset";
import { proposeEndFaults } from "./proposeEndFaults";
import {
  proposeOffsetFault,
  proposeProportionFaults,
} from "./proposeProportionFaults";

export interface Diagnosis {
  /** Null when the best model's fault is too small to see. */
  finding: Finding | null;
  /** The share of the distance from the guide that the fault accounts for. */
  explainedShare: number;
  /** The distance that remains, in points. */
  residual: number;
}

/** Enough to tell faults apart, and few enough to compare ten models quickly. */
const MAX_POINT_COUNT = 22;
/** The right model needs little warping. */
const MAX_DRIFT = 0.12;
/** An earlier, simpler hypothesis wins when it achieves this share of the best one's gain. */
const MIN_RELATIVE_GAIN = 0.9;
/** Warping is slow, so only this many models, the nearest without it, are compared in full. */
const FINALIST_COUNT = 3;
/** A model this near the best is a finalist too, so that a tie goes to the simpler one. */
const TIE_MARGIN_PT = 0.5;
/** A scaled or sheared model is also moved, so it may keep at most this share of the error that moving alone leaves. */
const MAX_PROPORTION_ERROR_RATIO = 0.9;

/** Returns the root mean square distance between points of equal index. */
function measureUnwarpedError({ guide, attempt }: Hypothesis): number {
  return getRootMeanSquare(
    guide.map((point, index) => getDistance(point, attempt[index])),
  );
}

/** Returns the `FINALIST_COUNT` nearest of `hypotheses`, in their given order. */
function selectFinalists(hypotheses: readonly Hypothesis[]): Hypothesis[] {
  const errors = hypotheses.map(measureUnwarpedError);
  const sorted = Float64Array.from(errors).sort();
  const maxError = Math.max(
    sorted[FINALIST_COUNT - 1],
    sorted[0] + TIE_MARGIN_PT,
  );
  return hypotheses.filter((_, index) => errors[index] <= maxError);
}

/** Returns the single fault that best accounts for the attempt's distance from the guide. */
export function diagnoseShape(
  comparison: Comparison,
  slant: SlantMetric | null,
): Diagnosis {
  const { guide, guidePath, attemptPath, isPositionFree } = comparison;
  const reducePoints = (points: Point[]): Point[] =>
    points.length > MAX_POINT_COUNT
      ? resamplePoints(points, MAX_POINT_COUNT)
      : points;
  const paths: PathPair = {
    guide: reducePoints(guidePath),
    attempt: reducePoints(attemptPath),
    guidePath,
    attemptPath,
    guideLength: getLength(guidePath),
    attemptLength: getLength(attemptPath),
    unitSize: guide.transform.unitSize,
  };
  const placeModel = (hypothesis: Hypothesis): Hypothesis => {
    if (!isPositionFree) return hypothesis;
    const { x } = getCentroidOffset(hypothesis.guide, hypothesis.attempt);
    return { ...hypothesis, guide: shiftPoints(hypothesis.guide, { x, y: 0 }) };
  };
  const startOffset = measureStartOffset(comparison);
  const offsetModel = proposeOffsetFault(paths, startOffset);
  const maxProportionError =
    measureUnwarpedError(offsetModel) * MAX_PROPORTION_ERROR_RATIO;
  const proportionModels = proposeProportionFaults(
    paths,
    getShear(guide.hand.slantDeg),
    slant,
  ).filter(
    (model) =>
      isFaultVisible(model) &&
      measureUnwarpedError(model) <= maxProportionError,
  );
  const finalists = selectFinalists(
    [
      offsetModel,
      ...proposeEndFaults(paths, startOffset),
      ...proportionModels,
    ].map(placeModel),
  );

  const { error } = comparePaths(paths.guide, paths.attempt, {
    maxDrift: MAX_DRIFT,
  });
  const gains = finalists.map((model) =>
    Math.max(
      error -
        comparePaths(model.guide, model.attempt, { maxDrift: MAX_DRIFT }).error,
      0,
    ),
  );
  const minGain = Math.max(...gains) * MIN_RELATIVE_GAIN;
  const index = gains.findIndex((gain) => gain >= minGain);
  return {
    finding: isFaultVisible(finalists[index]) ? finalists[index].finding : null,
    explainedShare: gains[index] / (error || 1),
    residual: error - gains[index],
  };
}
