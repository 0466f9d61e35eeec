import {
  getDirection,
  getDistance,
  getDotProduct,
  type Point,
  translatePoint,
} from "../../geometry/point";
import { smoothstep } from "../../geometry/scalar";
import { resamplePoints } from "../path/polyline";
import type { Finding } from "../types";
import type { Hypothesis, PathPair } from "./hypothesis";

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
}: PathPair): Finding {
  return attemptLength < guideLength
    ? {
        code: "incompletePath",
        amount: 1 - attemptLength / guideLength,
        fraction: 1,
      }
    : {
        code: "endOvershoot",
        amount: (attemptLength - guideLength) / unitSize,
        fraction: 1,
      };
}

/** Proposes that the attempt is right except where it stops or starts. */
export function proposeEndFaults(paths: PathPair): Hypothesis[] {
  const { guide, attempt, guideLength, attemptLength, unitSize } = paths;
  const lastIndex = guide.length - 1;
  const startOffset: Finding = {
    code: "startOffset",
    amount: getDistance(guide[0], attempt[0]) / unitSize,
    fraction: 0,
  };
  const unclosedPath: Finding = {
    code: "unclosedPath",
    amount: getDistance(attempt[0], attempt[lastIndex]) / unitSize,
    fraction: 1,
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
      finding: stopsShortOfClosing ? unclosedPath : describeLengthFault(paths),
    },
    { ...trimLongerPath(paths, "end"), finding: startOffset },
    { guide: bendStart(guide, attempt[0]), attempt, finding: startOffset },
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
      finding: unclosedPath,
    });
  }
  return hypotheses;
}
