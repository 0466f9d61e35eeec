import type { Point } from "../geometry/point";
import { getLength } from "../geometry/point";
import type { GuideGeometry } from "../guide/types";
import type { PointerSample } from "../types";
import { buildCenterline, type Centerline } from "./path/buildCenterline";
import { comparePaths, type PathComparison } from "./path/comparePaths";
import { measureShortfall } from "./path/measureShortfall";
import {
  getCentroidOffset,
  resamplePoints,
  shiftPoints,
} from "./path/polyline";
import type { AttemptInput } from "./types";

/** An attempt laid over its guide: what every metric reads. */
export interface Comparison extends PathComparison {
  guide: GuideGeometry;
  samples: readonly PointerSample[];
  /** The guide at the spacing of a steady trace, so that both are smoothed alike. */
  guideSamples: Point[];
  guideLine: Centerline;
  attemptLine: Centerline;
  /** Evenly spaced points of equal count. `guidePath` is shifted by `guideOffsetX`. */
  guidePath: Point[];
  attemptPath: Point[];
  guideOffsetX: number;
  /** True when the learner could start at any horizontal position. */
  isPositionFree: boolean;
}

const GUIDE_SAMPLE_STEP_PT = 2.5;
const PATH_STEP_PT = 10;
/** The base count resolves the tight turns of a short stroke. The upper limit bounds the time, which grows with the square of the count. */
const PATH_POINT_COUNT = { base: 10, max: 64 };

/** `input.samples` must be finite and not empty. */
export function compareAttempt(input: AttemptInput): Comparison {
  const { guide, samples, isFromMemory = false } = input;
  const guideSamples = resamplePoints(
    guide.points,
    Math.ceil(getLength(guide.points) / GUIDE_SAMPLE_STEP_PT) + 2,
  );
  const guideLine = buildCenterline(guideSamples);
  const attemptLine = buildCenterline(samples);
  const pointCount = Math.min(
    PATH_POINT_COUNT.base + Math.round(guideLine.length / PATH_STEP_PT),
    PATH_POINT_COUNT.max,
  );
  const attemptPath = resamplePoints(attemptLine.points, pointCount);
  const unshiftedPath = resamplePoints(guideLine.points, pointCount);
  const guideOffsetX = isFromMemory
    ? (input.guideOffsetX ?? getCentroidOffset(unshiftedPath, attemptPath).x)
    : 0;
  const guidePath = shiftPoints(unshiftedPath, { x: guideOffsetX, y: 0 });
  const shortfall = measureShortfall(guide.points, samples, guideOffsetX);
  return {
    ...comparePaths(guidePath, attemptPath, { shortfall }),
    guide,
    samples,
    guideSamples,
    guideLine,
    attemptLine,
    guidePath,
    attemptPath,
    guideOffsetX,
    isPositionFree: isFromMemory && input.guideOffsetX === undefined,
  };
}
