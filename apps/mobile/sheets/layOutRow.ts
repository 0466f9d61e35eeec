import { getInkBounds } from "@ductus/stroke-engine";
import { type Exercise, getFigureGuides } from "@/practice/exercise";
import type { Sheet } from "./paginateSheet";

/** The horizontal layout of a row, in millimeters from the left edge of the page. */
export interface RowLayout {
  minX: number;
  maxX: number;
  /** The origin of each position that can hold the figure, in writing order. */
  slotXs: number[];
  /** The left edge of the ladder of nib widths. */
  measureX: number;
  /** In units. */
  slantSpacing: number;
}

/** Slant lines are a whole number of steps apart, and no closer than `minMm`, which would gray the page. */
const SLANT_SPACING = { stepUnits: 0.5, minMm: 7 };
/** The least space before and between figures. */
const FIGURE_GAP_MM = 3;
/** An exemplar, a copy and a blank. The widest figures give up slant alignment to keep them. */
const MIN_SLOT_COUNT = 3;
const MEASURE_NIB_WIDTHS = 2;

function roundUp(value: number, step: number): number {
  return Math.ceil(value / step) * step;
}

function listPositions(first: number, step: number, count: number): number[] {
  return Array.from({ length: count }, (_, index) => first + index * step);
}

function layOutSquares({ body, unitSizeMm }: Sheet): RowLayout {
  const squareCount = Math.floor((body.maxX - body.minX) / unitSizeMm);
  const width = squareCount * unitSizeMm;
  const minX = (body.minX + body.maxX - width) / 2;
  return {
    minX,
    maxX: minX + width,
    slotXs: listPositions(minX, unitSizeMm, squareCount),
    measureX: minX,
    slantSpacing: SLANT_SPACING.stepUnits,
  };
}

export function layOutRow(sheet: Sheet, exercise: Exercise | null): RowLayout {
  const { hand } = sheet.subject;
  if (hand.gridType === "square") return layOutSquares(sheet);

  const { unitSizeMm } = sheet;
  const { minX, maxX } = sheet.body;
  const measureWidth =
    hand.nibAngleDeg === null ? 0 : MEASURE_NIB_WIDTHS * sheet.sizeMm;
  const slantSpacing = roundUp(
    SLANT_SPACING.minMm / unitSizeMm,
    SLANT_SPACING.stepUnits,
  );
  const measureX = hand.isRightToLeft ? maxX - measureWidth : minX;
  const ruling = { minX, maxX, measureX, slantSpacing };
  if (!exercise) return { ...ruling, slotXs: [] };

  const ink = getInkBounds(getFigureGuides(exercise));
  const inkWidth = (ink.maxX - ink.minX) * unitSizeMm;
  const indent = measureWidth + FIGURE_GAP_MM;
  const freeWidth = maxX - minX - indent - inkWidth;
  // A whole number of slant spaces sets every copy on the slant lines as the exemplar is.
  const alignedPitch = roundUp(
    inkWidth + FIGURE_GAP_MM,
    slantSpacing * unitSizeMm,
  );
  const slotCount = Math.max(
    Math.floor(freeWidth / alignedPitch) + 1,
    MIN_SLOT_COUNT,
  );
  const pitch = Math.min(alignedPitch, freeWidth / (slotCount - 1));
  const slotXs = hand.isRightToLeft
    ? listPositions(maxX - indent - ink.maxX * unitSizeMm, -pitch, slotCount)
    : listPositions(minX + indent - ink.minX * unitSizeMm, pitch, slotCount);
  return { ...ruling, slotXs };
}
