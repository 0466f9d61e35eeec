import type { Point } from "../../geometry/point";
import { getShear } from "../../guide/sampleGuide";
import type { Comparison } from "../compareAttempt";
import { comparePaths } from "../path/comparePaths";
import {
  getCentroidOffset,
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
const POINT_COUNT = 32;
/** An earlier, simpler hypothesis wins when it achieves this share of the best one's gain. */
const MIN_RELATIVE_GAIN = 0.9;

/** Returns the single fault that best accounts for the attempt's distance from the guide. */
export function diagnoseShape(
  comparison: Comparison,
  slant: SlantMetric | null,
): Diagnosis {
  const { guide, guideLine, attemptLine, guideOffsetX, isPositionFree } =
    comparison;
  const paths: PathPair = {
    guide: shiftPoints(resamplePoints(guideLine.points, POINT_COUNT), {
      x: guideOffsetX,
      y: 0,
    }),
    attempt: resamplePoints(attemptLine.points, POINT_COUNT),
    guideLength: guideLine.length,
    attemptLength: attemptLine.length,
    unitSize: guide.transform.unitSize,
  };
  const measureError = (model: Point[], attempt: Point[]): number => {
    const x = isPositionFree ? getCentroidOffset(model, attempt).x : 0;
    return comparePaths(shiftPoints(model, { x, y: 0 }), attempt).error;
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
