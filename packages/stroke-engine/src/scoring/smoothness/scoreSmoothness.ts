import type { Point } from "../../geometry/point";
import { interpolatePoint } from "../../geometry/point";
import type { Comparison } from "../compareAttempt";
import type { Centerline } from "../path/buildCenterline";
import { getTangents, resamplePoints, smoothPoints } from "../path/polyline";
import {
  averageByFraction,
  findPeakIndex,
  getMean,
  scoreError,
} from "../statistics";
import type { Metric } from "../types";

const TREND_STEP_PT = 6;
/** Bounds the time for a scribble. */
const MAX_TREND_POINT_COUNT = 400;
/** With the step, keeps waves over about 60 pt long in the trend and leaves those under 25 pt as tremor. */
const SMOOTHING_PASS_COUNT = 4;
/** Fewer or sparser samples cannot show a tremor. */
const MIN_SAMPLE_COUNT = 12;
const MAX_SAMPLE_SPACING_PT = 16;
/** A shorter stroke is under two waves of tremor. */
const MIN_LENGTH_PT = 30;
/** Whole-point coordinates alone are this far from a smooth line. */
const SENSOR_NOISE_PT = 0.25;
/** The tremor that scores 50. */
const TOLERANCE_PT = 1.7;

/** Returns the smooth curve under a stroke. Smoothing the remainder again restores the turns that one filter flattens. */
function buildTrend({ points, length }: Centerline): Point[] {
  const count = Math.min(
    Math.ceil(length / TREND_STEP_PT) + 2,
    MAX_TREND_POINT_COUNT,
  );
  const once = smoothPoints(
    resamplePoints(points, count),
    SMOOTHING_PASS_COUNT,
  );
  const twice = smoothPoints(once, SMOOTHING_PASS_COUNT);
  return once.map((point, index) => interpolatePoint(twice[index], point, 2));
}

/** Returns the mean sideways distance of `points` from their trend, along the stroke; null between sparse points. */
function measureTremor(
  points: readonly Point[],
  line: Centerline,
): (number | null)[] {
  const trend = buildTrend(line);
  const tangents = getTangents(trend);
  const distances = points.map(({ x, y }, pointIndex) => {
    const index = Math.round(line.fractions[pointIndex] * (trend.length - 1));
    return Math.abs(
      (x - trend[index].x) * tangents[index].y -
        (y - trend[index].y) * tangents[index].x,
    );
  });
  return averageByFraction(distances, line.fractions, trend.length);
}

function getMeanTremor(tremors: readonly (number | null)[]): number {
  return getMean(tremors.filter((tremor) => tremor !== null));
}

/** Returns null when the stroke is too short or too sparsely sampled to show a tremor. */
export function scoreSmoothness({
  guideSamples,
  guideLine,
  samples,
  attemptLine,
}: Comparison): Metric | null {
  if (
    guideLine.length < MIN_LENGTH_PT ||
    samples.length <
      Math.max(MIN_SAMPLE_COUNT, attemptLine.length / MAX_SAMPLE_SPACING_PT)
  ) {
    return null;
  }
  const tremors = measureTremor(samples, attemptLine);
  // The guide's own corners also stand out from a trend.
  const allowance =
    getMeanTremor(measureTremor(guideSamples, guideLine)) + SENSOR_NOISE_PT;
  const amount = Math.max(getMeanTremor(tremors) - allowance, 0);
  const profile = smoothPoints(
    tremors.map((tremor, index) => ({ x: index, y: tremor ?? 0 })),
    SMOOTHING_PASS_COUNT,
  );
  const peakIndex = findPeakIndex(profile.map((point) => point.y));
  return {
    score: scoreError(amount, TOLERANCE_PT),
    finding: {
      code: "jitter",
      amount,
      fraction: peakIndex / (profile.length - 1),
    },
  };
}
