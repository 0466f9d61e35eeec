import { buildExemplarPath, transformGuide } from "@ductus/stroke-engine";
import { type Figure, getFigureGuides } from "@/practice/exercise";
import type { Sheet } from "../paginateSheet";
import { drawMargins } from "./drawMargins";
import { drawRow } from "./drawRow";
import { drawRuling } from "./drawRuling";
import type { PageDrawing } from "./shapes";

function buildFigurePath(figure: Figure, unitSize: number): string {
  const transform = { unitSize, originX: 0, baselineY: 0 };
  return getFigureGuides(figure)
    .map((guide) => buildExemplarPath(transformGuide(guide, transform)))
    .join("");
}

/** `resolution` is in drawing units per millimeter. It sets the thinnest line, and moves nothing. */
export function drawPage(
  sheet: Sheet,
  pageIndex: number,
  resolution: number,
): PageDrawing {
  const rows = sheet.pages[pageIndex];
  const rowDrawings = rows.map((row) => drawRow(sheet, row, resolution));
  const { slantLines, rules } = drawRuling(sheet, rows, resolution);
  const figures = new Set(rows.flatMap(({ exercise }) => exercise ?? []));
  return {
    definitions: [...figures].map((figure) => ({
      id: figure.id,
      d: buildFigurePath(figure, sheet.unitSizeMm * resolution),
    })),
    shapes: [
      // A pale hairline that lies along a slant line must cover it.
      ...slantLines,
      ...rowDrawings.flatMap(({ copies }) => copies),
      ...rules,
      ...rowDrawings.flatMap(({ exemplar }) => exemplar),
      ...drawMargins(sheet, pageIndex),
    ],
  };
}
