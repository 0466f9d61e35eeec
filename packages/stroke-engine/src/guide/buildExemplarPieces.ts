import { getArcLengths, getDirection } from "../geometry/point";
import { interpolate } from "../geometry/scalar";
import { createNib, type EdgeNib, type RoundNib } from "../ink/createNib";
import {
  formatPolygon,
  stampRoundTip,
  sweepEdgeTip,
  sweepRoundTip,
} from "../ink/sweepTip";
import type { InkPoint } from "../types";
import type { GuideGeometry } from "./types";

export interface ExemplarOptions {
  /** Limits the widths to those of the learner's nib, so that an exact trace covers the exemplar. */
  matchesLiveInk?: boolean;
}

/** The thinnest line that stays visible in a thumbnail or in print. */
const MIN_HAIRLINE_PT = 0.7;
/** Hairline over full width. A brush pen's upstroke is never a true hairline. */
const HAIRLINE_RATIO = { default: 0.11, brushPen: 0.24 };
/** A pointed-pen end is cut square when it is this heavy and this steep. */
const SQUARE_END = { minPressure: 0.45, minDescent: 0.6 };
/** Distances from a square end, in full widths, where the round tip starts and the tines stop. They overlap. */
const SQUARE_END_WIDTHS = { roundTip: 0.7, tines: 1.5 };
/** A shorter stroke, in full widths, is a dot and keeps round ends. */
const MIN_SQUARE_STROKE_WIDTHS = 4;

function sweepEdge(guide: GuideGeometry, nib: EdgeNib): string[] {
  const visibleNib = {
    ...nib,
    thickness: Math.max(nib.thickness, MIN_HAIRLINE_PT),
  };
  const { points } = guide;
  return points.map((point, index) =>
    sweepEdgeTip(points[Math.max(index - 1, 0)], point, visibleNib),
  );
}

/** Sweeps spread tines: a line parallel to the baseline, which leaves a square-cut end. */
function sweepSpreadTines(from: InkPoint, to: InkPoint): string {
  const descent = getDirection(from, to).y;
  const fromSpread = from.width / 2 / descent;
  const toSpread = to.width / 2 / descent;
  return formatPolygon([
    { x: from.x - fromSpread, y: from.y },
    { x: from.x + fromSpread, y: from.y },
    { x: to.x + toSpread, y: to.y },
    { x: to.x - toSpread, y: to.y },
  ]);
}

function sweepRound(
  guide: GuideGeometry,
  nib: RoundNib,
  matchesLiveInk: boolean,
): string[] {
  const { hand, transform } = guide;
  const maxWidth = matchesLiveInk
    ? nib.maxWidth
    : hand.nibWidth * transform.unitSize;
  const isBrushPen = hand.tool === "brush" && hand.hasThinUpstrokes;
  const hairlineRatio = isBrushPen
    ? HAIRLINE_RATIO.brushPen
    : HAIRLINE_RATIO.default;
  const minWidth = Math.max(maxWidth * hairlineRatio, MIN_HAIRLINE_PT);
  const points = guide.points.map(({ x, y, pressure }) => ({
    x,
    y,
    width: interpolate(minWidth, maxWidth, pressure),
  }));

  const lastIndex = points.length - 1;
  const arcLengths = getArcLengths(points);
  const totalLength = arcLengths[lastIndex];
  const isSquareEnd = (endIndex: number, fromIndex: number): boolean =>
    hand.tool === "pointedPen" &&
    totalLength >= maxWidth * MIN_SQUARE_STROKE_WIDTHS &&
    guide.points[endIndex].pressure >= SQUARE_END.minPressure &&
    getDirection(points[fromIndex], points[fromIndex + 1]).y >=
      SQUARE_END.minDescent;
  const hasSquareStart = isSquareEnd(0, 0);
  const hasSquareEnd = isSquareEnd(lastIndex, lastIndex - 1);

  return points.map((point, index) => {
    if (index === 0) return hasSquareStart ? "" : stampRoundTip(point);
    const previous = points[index - 1];
    const endDistance = Math.min(
      hasSquareStart ? arcLengths[index - 1] : Infinity,
      hasSquareEnd ? totalLength - arcLengths[index] : Infinity,
    );
    const isSteep = getDirection(previous, point).y >= SQUARE_END.minDescent;
    const hasTines =
      isSteep && endDistance < maxWidth * SQUARE_END_WIDTHS.tines;
    const hasRoundTip =
      !isSteep || endDistance >= maxWidth * SQUARE_END_WIDTHS.roundTip;
    return (
      (hasTines ? sweepSpreadTines(previous, point) : "") +
      (hasRoundTip ? sweepRoundTip(previous, point) : "")
    );
  });
}

/** Returns the exemplar's ink as one piece of path data per guide point, in writing order. */
export function buildExemplarPieces(
  guide: GuideGeometry,
  options: ExemplarOptions = {},
): string[] {
  const nib = createNib(guide.hand, { unitSize: guide.transform.unitSize });
  return nib.shape === "edge"
    ? sweepEdge(guide, nib)
    : sweepRound(guide, nib, options.matchesLiveInk ?? false);
}

export function buildExemplarPath(
  guide: GuideGeometry,
  options?: ExemplarOptions,
): string {
  return buildExemplarPieces(guide, options).join("");
}
