import type { Point } from "../geometry/point";
import { clamp } from "../geometry/scalar";
import type { GuideGeometry } from "../guide/types";
import { interpolateSegment } from "../ink/interpolateSegment";
import type { PointerSample } from "../types";
import { buildCenterline, type Centerline } from "./path/buildCenterline";
import { comparePaths, type PathComparison } from "./path/comparePaths";
import {
  getCentroidOffset,
  resamplePoints,
  shiftPoints,
} from "./path/polyline";
import type { AttemptInput } from "./types";

/** An attempt laid over its guide: what every metric reads. */
export interface Comparison extends PathComparison {
  guide: GuideGeometry;
  /** The input samples, with sparse ones filled in as the ink draws them. */
  samples: PointerSample[];
  guideLine: Centerline;
  attemptLine: Centerline;
  /** Evenly spaced points of equal count. `guidePath` is shifted by `guideOffsetX`. */
  guidePath: Point[];
  attemptPath: Point[];
  guideOffsetX: number;
  /** True when the learner could start at any horizontal position. */
  isPositionFree: boolean;
}

const PATH_STEP_PT = 6;
/** The upper limit bounds the time, which grows with the square of the count. */
const PATH_POINT_COUNT = { min: 16, max: 80 };

function fillSparseSamples(samples: readonly PointerSample[]): PointerSample[] {
  const filled = [samples[0]];
  for (let index = 1; index < samples.length; index++) {
    const from = samples[index - 1];
    const to = samples[index];
    const positions = interpolateSegment(
      samples[index - 2] ?? from,
      from,
      to,
      samples[index + 1] ?? to,
    );
    for (const { x, y } of positions.slice(0, -1)) {
      filled.push({ x, y, t: to.t, pressure: null });
    }
    filled.push(to);
  }
  return filled;
}

/** `input.samples` must be finite and not empty. */
export function compareAttempt(input: AttemptInput): Comparison {
  const { guide, isFromMemory = false } = input;
  const samples = fillSparseSamples(input.samples);
  const guideLine = buildCenterline(guide.points);
  const attemptLine = buildCenterline(samples);
  const pointCount = clamp(
    Math.round(guideLine.length / PATH_STEP_PT),
    PATH_POINT_COUNT.min,
    PATH_POINT_COUNT.max,
  );
  const attemptPath = resamplePoints(attemptLine.points, pointCount);
  const unshiftedPath = resamplePoints(guideLine.points, pointCount);
  const guideOffsetX = isFromMemory
    ? (input.guideOffsetX ?? getCentroidOffset(unshiftedPath, attemptPath).x)
    : 0;
  const guidePath = shiftPoints(unshiftedPath, { x: guideOffsetX, y: 0 });
  return {
    ...comparePaths(guidePath, attemptPath),
    guide,
    samples,
    guideLine,
    attemptLine,
    guidePath,
    attemptPath,
    guideOffsetX,
    isPositionFree: isFromMemory && input.guideOffsetX === undefined,
  };
}
