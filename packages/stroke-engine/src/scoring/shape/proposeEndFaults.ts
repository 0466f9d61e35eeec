import {
  getDirection,
  getDistance,
  getDotProduct,
  type Point,
  translatePoint,
} from "../../geometry/point";
import { smoothstep } from "../../geometry/scalar";
import { resamplePoints } from "../path/polyline";
import type { Hypothesis, PathPair } from "./hypothesis";
import type { SizedFinding } from "./isFaultVisible";

/** A writer who lands off the guide, or leaves it, does so within this share of the stroke. */
const END_REGION = 0.3;
/** A guide is closed when its ends are within this share of its length. */
const MAX_CLOSED_GAP_RATIO = 0.03;
/** Cosine of 60°: a pen that ends within this angle ahead of its start has overlapped it. */
const MIN_OVERLAP_COSINE = 0.5;

/** Moves the first point of `points` to `target`, and its neighbors less and less. */
function bendStart(points: readonly Point[], target: Point): Point[] {
  const offset = { x: target.x - points[0].x, y: target.y - points[0].y };
  const bent = points.map((point, index) =>
    translatePoint(
      point,
      offset,
      1 - smoothstep(0, END_REGION, index / (points.length - 1)),
    ),
  );
  return resamplePoints(bent, points.length);
}

/** Cuts the longer path to the length of the shorter, keeping its start or its end. */
function trimLongerPath(
  {
    guide,
    attempt,
    guidePath,
    attemptPath,
    guideLength,
    attemptLength,
  }: PathPair,
  keptEnd: "start" | "end",
): Pick<Hypothesis, "guide" | "attempt"> {
  const trimPath = (path: Point[], share: number): Point[] =>
    keptEnd === "start"
      ? resamplePoints(path, guide.length, 0, share)
      : resamplePoints(path, guide.length, 1 - share, 1);
  return attemptLength < guideLength
    ? { guide: trimPath(guidePath, attemptLength / guideLength), attempt }
    : { guide, attempt: trimPath(attemptPath, guideLength / attemptLength) };
}

function describeLengthFault({
  guideLength,
  attemptLength,
  unitSize,
}: PathPair): SizedFinding {
  const sizePt = Math.abs(attemptLength - guideLength);
  return {
    finding:
      attemptLength < guideLength
        ? { code: "incompletePath", amount: sizePt / guideLength, fraction: 1 }
        : { code: "endOvershoot", amount: sizePt / unitSize, fraction: 1 },
    sizePt,
  };
}

/** Proposes that the attempt is right except where it stops or starts. */
export function proposeEndFaults(
  paths: PathPair,
  startOffset: SizedFinding,
): Hypothesis[] {
  const { guide, attempt, guideLength, attemptLength, unitSize } = paths;
  const lastIndex = guide.length - 1;
  const endGapPt = getDistance(attempt[0], attempt[lastIndex]);
  const unclosedPath: SizedFinding = {
    finding: { code: "unclosedPath", amount: endGapPt / unitSize, fraction: 1 },
    sizePt: endGapPt,
  };
  const isClosed =
    getDistance(guide[0], guide[lastIndex]) <=
    guideLength * MAX_CLOSED_GAP_RATIO;
  const missingShare = 1 - attemptLength / guideLength;
  const stopsShortOfClosing =
    isClosed && missingShare > 0 && missingShare < END_REGION;

  const hypotheses: Hypothesis[] = [
    {
      ...trimLongerPath(paths, "start"),
      ...(stopsShortOfClosing ? unclosedPath : describeLengthFault(paths)),
    },
    { ...trimLongerPath(paths, "end"), ...startOffset },
    { guide: bendStart(guide, attempt[0]), attempt, ...startOffset },
  ];
  const isPastEnd =
    getDotProduct(
      getDirection(guide[lastIndex - 1], guide[lastIndex]),
      getDirection(attempt[0], attempt[lastIndex]),
    ) > MIN_OVERLAP_COSINE;
  if (isClosed && !isPastEnd) {
    hypotheses.push({
      guide: bendStart([...guide].reverse(), attempt[lastIndex]).reverse(),
      attempt,
      ...unclosedPath,
    });
  }
  return hypotheses;
}
