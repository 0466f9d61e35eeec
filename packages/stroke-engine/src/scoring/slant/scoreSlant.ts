import { getArcLengths } from "../../geometry/point";
import type { Comparison } from "../compareAttempt";
import type { SizedFinding } from "../shape/isFaultVisible";
import { scoreError } from "../statistics";
import type { Metric } from "../types";
import { fitSlant, fitStraightSlant, isFlat, type SlantFit } from "./fitSlant";

export interface SlantMetric extends Metric, SizedFinding {
  /** The shear that takes the guide's slant to the attempt's. */
  shearError: number;
}

/** Below this height, a finger's ordinary wander outweighs the slant. */
const MIN_LIMB_HEIGHT_PT = 30;
/** A limb that is less of the stroke than this has a slant only when it runs near the hand's. */
const MIN_DIAGONAL_SHARE = 0.9;
const MAX_HAND_DEPARTURE_DEG = 25;
/** A rounder limb has a slant only when it follows the slant lines, as an oval's side does. */
const MAX_DEPARTING_CURVATURE = 0.03;
/** The turns of a curved descent move its average this far from the slant lines that it follows. */
const MAX_TURN_BIAS_DEG = 10;
/** The error that scores 50; a third of it, which a teacher starts to see, scores 90. */
const TOLERANCE_DEG = 9;
/** A short limb's tolerance is the angle that moves one end this far. */
const MIN_TOLERANCE_PT = 14;

function getLimbLength({ tallestLimb, shear }: SlantFit): number {
  return tallestLimb.height * Math.hypot(1, shear);
}

function hasSlant(fit: SlantFit, { guide, guideLine }: Comparison): boolean {
  const maxDepartureDeg =
    fit.curvature <= MAX_DEPARTING_CURVATURE
      ? MAX_HAND_DEPARTURE_DEG
      : MAX_TURN_BIAS_DEG;
  return (
    fit.tallestLimb.height >= MIN_LIMB_HEIGHT_PT &&
    !isFlat(fit.slantDeg) &&
    (getLimbLength(fit) >= guideLine.length * MIN_DIAGONAL_SHARE ||
      Math.abs(fit.slantDeg - guide.hand.slantDeg) <= maxDepartureDeg)
  );
}

function getTaughtSlantDeg(
  { slantDeg }: SlantFit,
  { guide }: Comparison,
): number {
  return Math.abs(slantDeg - guide.hand.slantDeg) <= MAX_TURN_BIAS_DEG
    ? guide.hand.slantDeg
    : slantDeg;
}

/** Returns null when the guide has no slant, or the attempt no limb to measure. */
export function scoreSlant(comparison: Comparison): SlantMetric | null {
  const { guideLine, attemptLine } = comparison;
  const expected = fitStraightSlant(guideLine.points);
  if (!expected || !hasSlant(expected, comparison)) return null;
  const actual = fitSlant(attemptLine.points, expected.direction);
  if (!actual) return null;

  const errorDeg = actual.slantDeg - expected.slantDeg;
  const toleranceDeg = Math.max(
    TOLERANCE_DEG,
    (Math.atan2(MIN_TOLERANCE_PT, getLimbLength(expected)) * 180) / Math.PI,
  );
  const { startIndex, endIndex } = actual.tallestLimb;
  const arcLengths = getArcLengths(attemptLine.points);
  return {
    score: scoreError(errorDeg, toleranceDeg),
    sizePt:
      getLimbLength(expected) * Math.sin((Math.abs(errorDeg) * Math.PI) / 180),
    shearError: actual.shear - expected.shear,
    finding: {
      code: "slantDeviation",
      amount: errorDeg,
      expectedSlantDeg: getTaughtSlantDeg(expected, comparison),
      fraction:
        (arcLengths[startIndex] + arcLengths[endIndex]) /
        2 /
        attemptLine.length,
    },
  };
}
