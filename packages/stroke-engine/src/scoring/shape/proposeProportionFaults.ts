import { getBounds, type Size } from "../../geometry/bounds";
import type { Point } from "../../geometry/point";
import {
  getCentroidOffset,
  resamplePoints,
  shearPoints,
  shiftPoints,
} from "../path/polyline";
import type { SlantMetric } from "../slant/scoreSlant";
import { findPeakIndex } from "../statistics";
import type { Finding } from "../types";
import type { Hypothesis, PathPair } from "./hypothesis";
import type { SizedFinding } from "./isFaultVisible";

/** A guide under this many units wide or tall is a line in that dimension. */
const MIN_DIMENSION_UNITS = 0.15;

function getSize(points: readonly Point[]): Size {
  const { minX, minY, maxX, maxY } = getBounds(points);
  return { width: maxX - minX, height: maxY - minY };
}

/** Moves `model` onto the attempt. The fault is marked where the model departs most from the guide. */
function fitModel(
  { guide, attempt }: PathPair,
  model: readonly Point[],
  fault: Omit<Finding, "fraction">,
  sizePt: number,
): Hypothesis {
  const path = resamplePoints(model, guide.length);
  const placed = shiftPoints(path, getCentroidOffset(path, attempt));
  const departures = placed.map(({ x, y }, index) =>
    Math.hypot(x - guide[index].x, y - guide[index].y),
  );
  const fraction = findPeakIndex(departures) / (guide.length - 1);
  return { guide: placed, attempt, finding: { fraction, ...fault }, sizePt };
}

/** Proposes that the attempt is the guide moved. */
export function proposeOffsetFault(
  { guide, attempt, unitSize }: PathPair,
  startOffset: SizedFinding,
): Hypothesis {
  const offset = getCentroidOffset(guide, attempt);
  const lowestIndex = attempt.reduce(
    (lowest, point, index) => (point.y > attempt[lowest].y ? index : lowest),
    0,
  );
  const baselineOffset: SizedFinding = {
    finding: {
      code: "baselineOffset",
      amount: -offset.y / unitSize,
      fraction: lowestIndex / (attempt.length - 1),
    },
    sizePt: Math.abs(offset.y),
  };
  return {
    guide: shiftPoints(guide, offset),
    attempt,
    ...(Math.abs(offset.y) >= Math.abs(offset.x)
      ? baselineOffset
      : startOffset),
  };
}

/** Proposes that the attempt is the guide sheared or scaled. Sizes are measured upright, without `handShear`. */
export function proposeProportionFaults(
  paths: PathPair,
  handShear: number,
  slant: SlantMetric | null,
): Hypothesis[] {
  const uprightGuide = shearPoints(paths.guide, -handShear);
  const expected = getSize(uprightGuide);
  const actual = getSize(shearPoints(paths.attempt, -handShear));
  const widthRatio = actual.width / expected.width;
  const heightRatio = actual.height / expected.height;
  const minDimension = MIN_DIMENSION_UNITS * paths.unitSize;
  const scaleGuide = (scaleX: number, scaleY: number): Point[] =>
    shearPoints(
      uprightGuide.map(({ x, y }) => ({ x: x * scaleX, y: y * scaleY })),
      handShear,
    );

  const hypotheses: Hypothesis[] = [];
  if (slant) {
    hypotheses.push(
      fitModel(
        paths,
        shearPoints(paths.guide, slant.shearError),
        slant.finding,
        slant.sizePt,
      ),
    );
  }
  if (expected.width >= minDimension) {
    hypotheses.push(
      fitModel(
        paths,
        scaleGuide(widthRatio, 1),
        {
          code: "widthDeviation",
          amount: widthRatio - 1,
        },
        Math.abs(actual.width - expected.width),
      ),
    );
  }
  if (expected.height >= minDimension) {
    // The second model is a stroke of the wrong size but the right proportions.
    for (const scaleX of [1, heightRatio]) {
      hypotheses.push(
        fitModel(
          paths,
          scaleGuide(scaleX, heightRatio),
          {
            code: "heightDeviation",
            amount: heightRatio - 1,
          },
          Math.abs(actual.height - expected.height),
        ),
      );
    }
  }
  return hypotheses;
}
