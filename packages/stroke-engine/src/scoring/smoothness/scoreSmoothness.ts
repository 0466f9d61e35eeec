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
const SMOOTHING_PASS_COUNT = 3;
/** Fewer or sparser samples cannot show a tremor. */
const MIN_SAMPLE_COUNT = 12;
const MAX_SAMPLE_SPACING_PT = 16;
/** A shorter stroke is under two waves of tremor. */
const MIN_LENGTH_PT = 30;
/** The mean distance that 1 pt of sensor noise adds. The writer cannot help it, and its measure varies with the sample count. */
const SENSOR_NOISE_PT = 0.8;
/** The tremor beyond sensor noise that scores 50. */
const TOLERANCE_PT = 1.05;
/** A sample further from the trend is at a corner, and counts no more than this. */
const MAX_TREMOR_PT = 3.5;
/** A section holds enough samples at 60 Hz to average out sensor noise. */
const MAX_SECTION_LENGTH_PT = 160;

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
  const { fractions } = line;
  const lastIndex = trend.length - 1;
  const distances = points.map((point, pointIndex) => {
    const index = Math.round(fractions[pointIndex] * lastIndex);
    const origin = trend[index];
    const tangent = tangents[index];
    const offset =
      (point.x - origin.x) * tangent.y - (point.y - origin.y) * tangent.x;
    return Math.min(Math.abs(offset), MAX_TREMOR_PT);
  });
  return averageByFraction(distances, fractions, trend.length);
}

/** Returns the mean of `tremors` in each of `count` equal sections. */
function averageSections(
  tremors: readonly (number | null)[],
  count: number,
): number[] {
  const sectionLength = tremors.length / count;
  return Array.from({ length: count }, (_, index) => {
    const section = tremors
      .slice(index * sectionLength, (index + 1) * sectionLength + 1)
      .filter((tremor) => tremor !== null);
    return section.length > 0 ? getMean(section) : 0;
  });
}

/** Returns the mean tremor beyond sensor noise. Each section is measured alone, so that a calm one does not hide a shaky one. */
function measureExcess(
  tremors: readonly (number | null)[],
  { guideSamples, guideLine }: Comparison,
): number {
  const count = Math.ceil(guideLine.length / MAX_SECTION_LENGTH_PT);
  const sections = averageSections(tremors, count);
  if (Math.max(...sections) <= SENSOR_NOISE_PT) return 0;
  // The guide's own corners also stand out from a trend. Independent errors add in quadrature.
  const corners = averageSections(
    measureTremor(guideSamples, guideLine),
    count,
  );
  return getMean(
    sections.map((tremor, index) =>
      Math.max(tremor - Math.hypot(SENSOR_NOISE_PT, corners[index]), 0),
    ),
  );
}

/** Returns null when the stroke is too short or too sparsely sampled to show a tremor. */
export function scoreSmoothness(comparison: Comparison): Metric | null {
  const { guideLine, samples, attemptLine } = comparison;
  if (
    guideLine.length < MIN_LENGTH_PT ||
    samples.length <
      Math.max(MIN_SAMPLE_COUNT, attemptLine.length / MAX_SAMPLE_SPACING_PT)
  ) {
    return null;
  }
  const tremors = measureTremor(samples, attemptLine);
  const amount = measureExcess(tremors, comparison);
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
