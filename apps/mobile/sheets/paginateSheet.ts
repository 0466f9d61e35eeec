import { type Bounds, getInkBounds } from "@ductus/stroke-engine";
import { type Exercise, getFigureGuides } from "@/practice/exercise";
import type { Paper } from "./papers";
import { getUnitSizeMm } from "./sizeScale";
import type { SheetSubject } from "./subjects";

export interface SheetOptions {
  subject: SheetSubject;
  paper: Paper;
  /** A value of the hand's `SizeScale`. */
  sizeMm: number;
}

export interface SheetRow {
  baselineY: number;
  /** The baseline of the label, or null when the sheet's title already names the row. */
  labelY: number | null;
  /** Null in a row of lines alone. */
  exercise: Exercise | null;
}

/** A paginated sheet. Coordinates are millimeters from the top left corner of the page. */
export interface Sheet extends SheetOptions {
  unitSizeMm: number;
  /** The area of the rows, between the header and the footer. */
  body: Bounds;
  pages: SheetRow[][];
}

/** The sides clear a home printer's unprintable border; the top and bottom also hold the header and footer. */
const BODY_MARGIN_MM = { side: 12, top: 26, bottom: 22.5 };
/** The space above a row. A label's baseline lies `labelLift` above the row. */
const ROW_GAP_MM = { plain: 2.5, labeled: 4.5, labelLift: 1.2 };

/** Returns the extent of the ruling and of all ink, in units, with y down from the baseline. */
function getRowExtent({ hand, exercises }: SheetSubject): {
  minY: number;
  maxY: number;
} {
  const inkBounds =
    hand.gridType === "square"
      ? []
      : exercises.map((exercise) => getInkBounds(getFigureGuides(exercise)));
  return {
    minY: Math.min(
      -1 - hand.ascenderHeight,
      ...inkBounds.map(({ minY }) => minY),
    ),
    maxY: Math.max(hand.descenderDepth, ...inkBounds.map(({ maxY }) => maxY)),
  };
}

/** Spreads rows of equal height over as many pages as the exercises need. Spare rows stay blank. */
export function paginateSheet(options: SheetOptions): Sheet {
  const { subject, paper, sizeMm } = options;
  const { hand, exercises } = subject;
  const unitSizeMm = getUnitSizeMm(hand, sizeMm);
  const body = {
    minX: BODY_MARGIN_MM.side,
    minY: BODY_MARGIN_MM.top,
    maxX: paper.sizeMm.width - BODY_MARGIN_MM.side,
    maxY: paper.sizeMm.height - BODY_MARGIN_MM.bottom,
  };

  const isList = exercises.length > 1;
  const gap = isList ? ROW_GAP_MM.labeled : ROW_GAP_MM.plain;
  const extent = getRowExtent(subject);
  const rowHeight = gap + (extent.maxY - extent.minY) * unitSizeMm;
  const bodyHeight = body.maxY - body.minY;
  const rowCount = Math.floor(bodyHeight / rowHeight);
  const rowPitch = bodyHeight / rowCount;

  const createRow = (pageIndex: number, rowIndex: number): SheetRow => {
    const top = body.minY + rowIndex * rowPitch + gap;
    return {
      baselineY: top - extent.minY * unitSizeMm,
      labelY: isList ? top - ROW_GAP_MM.labelLift : null,
      exercise: exercises[isList ? pageIndex * rowCount + rowIndex : 0] ?? null,
    };
  };
  const pageCount = Math.max(Math.ceil(exercises.length / rowCount), 1);
  const pages = Array.from({ length: pageCount }, (_, pageIndex) =>
    Array.from({ length: rowCount }, (_, rowIndex) =>
      createRow(pageIndex, rowIndex),
    ),
  );
  return { ...options, unitSizeMm, body, pages };
}
