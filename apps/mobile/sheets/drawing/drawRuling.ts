import { buildGridLines, type GridLines } from "@ductus/stroke-engine";
import { layOutRow } from "../layOutRow";
import type { Sheet, SheetRow } from "../paginateSheet";
import { printColors } from "./printStyle";
import type { Paint, Shape } from "./shapes";

const LINE_WIDTH_MM = { mainLine: 0.16, secondaryLine: 0.12, slantLine: 0.1 };
/** In drawing units. Keeps rules visible at the preview's low resolution. */
const MIN_LINE_WIDTH = 0.5;
const DASH_PATTERN_MM = "1 1";

function buildRowGrids(sheet: Sheet, row: SheetRow): GridLines[] {
  const { hand } = sheet.subject;
  const { unitSizeMm: unitSize } = sheet;
  const { baselineY } = row;
  const { minX, maxX, slotXs, ...options } = layOutRow(sheet, row.exercise);
  const bounds = {
    minX,
    maxX,
    minY: baselineY - (1 + hand.ascenderHeight) * unitSize,
    maxY: baselineY + hand.descenderDepth * unitSize,
  };
  const originXs = hand.gridType === "square" ? slotXs : [slotXs[0] ?? minX];
  return originXs.map((originX) =>
    buildGridLines(hand, { unitSize, originX, baselineY }, bounds, options),
  );
}

export function drawRuling(
  sheet: Sheet,
  rows: readonly SheetRow[],
  resolution: number,
): { slantLines: Shape[]; rules: Shape[] } {
  const grids = rows.flatMap((row) => buildRowGrids(sheet, row));
  const drawPath = (
    name: Exclude<keyof GridLines, "rules">,
    paint: Paint,
  ): Shape[] => {
    const d = grids.map((grid) => grid[name]).join("");
    return d ? [{ tag: "path", attributes: { d, ...paint } }] : [];
  };
  const getLinePaint = (line: keyof typeof LINE_WIDTH_MM): Paint => ({
    fill: "none",
    stroke: printColors[line],
    strokeWidth: Math.max(LINE_WIDTH_MM[line], MIN_LINE_WIDTH / resolution),
  });
  return {
    slantLines: drawPath("slantPath", getLinePaint("slantLine")),
    rules: [
      ...drawPath("secondaryPath", {
        ...getLinePaint("secondaryLine"),
        strokeDasharray: DASH_PATTERN_MM,
      }),
      ...drawPath("measurePath", { fill: printColors.secondaryLine }),
      ...drawPath("mainPath", getLinePaint("mainLine")),
    ],
  };
}
