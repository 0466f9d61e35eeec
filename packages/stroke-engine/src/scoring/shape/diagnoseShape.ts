import type { Point } from "../../geometry/point";
import { getShear } from "../../guide/sampleGuide";
import type { Comparison } from "../compareAttempt";
import { comparePaths } from "../path/comparePaths";
import {
  getCentroidOffset,
  getLength,
  resamplePoints,
  shiftPoints,
} from "../path/polyline";
import type { SlantMetric } from "../slant/scoreSlant";
import type { Finding } from "../types";
import type { PathPair } from "./hypothesis";
import { proposeEndFaults } from "./proposeEndFaults";
import {
  proposeOffsetFault,
  proposeProportionFaults,
} from "./proposeProportionFaults";

export interface Diagnosis {
  finding: Finding;
  /** The share of the distance from the guide that the fault accounts for. */
  explainedShare: number;
  /** The distance that remains, in points. */
  residual: number;
}

/** Enough to tell faults apart, and few enough to compare ten models quickly. */
const MAX_POINT_COUNT = 24;
/** The right model needs little warping. */
const MAX_DRIFT = 0.15;
/** An earlier, simpler hypothesis wins when it achieves this share of the best one's gain. */
const MIN_RELATIVE_GAIN = 0.9;

/** Returns the single fault that best accounts for the attempt's distance from the guide. */
export function diagnoseShape(
  comparison: Comparison,
  slant: SlantMetric | null,
): Diagnosis {
  const { guide, guidePath, attemptPath, isPositionFree } = comparison;
  const paths: PathPair = {
    guide: guidePath,
    attempt: attemptPath,
    guideLength: getLength(guidePath),
    attemptLength: getLength(attemptPath),
    unitSize: guide.transform.unitSize,
  };
  const reducePoints = (points: Point[]): Point[] =>
    points.length > MAX_POINT_COUNT
      ? resamplePoints(points, MAX_POINT_COUNT)
      : points;
  const reducedAttempt = reducePoints(attemptPath);
  const measureError = (
    modelPoints: Point[],
    attemptPoints: Point[],
  ): number => {
    const model = reducePoints(modelPoints);
    const attempt =
      attemptPoints === attemptPath
        ? reducedAttempt
        : reducePoints(attemptPoints);
    const placedModel = isPositionFree
      ? shiftPoints(model, { x: getCentroidOffset(model, attempt).x, y: 0 })
      : model;
    return comparePaths(placedModel, attempt, MAX_DRIFT).error;
  };

  const hypotheses = [
    proposeOffsetFault(paths),
    ...proposeEndFaults(paths),
    ...proposeProportionFaults(paths, getShear(guide.hand.slantDeg), slant),
  ];
  const error = measureError(paths.guide, paths.attempt);
  const gains = hypotheses.map((hypothesis) =>
    Math.max(error - measureError(hypothesis.guide, hypothesis.attempt), 0),
  );
  const minGain = Math.max(...gains) * MIN_RELATIVE_GAIN;
  const index = gains.findIndex((gain) => gain >= minGain);
  return {
    finding: hypotheses[index].finding,
    explainedShare: gains[index] / (error || 1),
    residual: error - gains[index],
  };
}
