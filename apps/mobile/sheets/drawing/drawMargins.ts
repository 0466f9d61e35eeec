import { formatPolyline } from "@ductus/stroke-engine";
import { describeAngles } from "@/components/features/ink/describeAngles";
import { getFigureGuides } from "@/practice/exercise";
import type { Sheet } from "../paginateSheet";
import { describeBodyHeight, formatMm, getSizeScale } from "../sizeScale";
import { drawText } from "./drawText";
import { fontSizesMm, printColors } from "./printStyle";
import type { Shape } from "./shapes";

/** Text baselines, in millimeters above the body. */
const HEADER_RISE_MM = { title: 9, subtitle: 3.4 };
/** The baseline of the scale bar and of the footer text, in millimeters below the body. */
const FOOTER_DROP_MM = 9;
const SCALE_BAR_MM = {
  length: 50,
  tickSpacing: 10,
  tickHeight: 2,
  lineWidth: 0.2,
  captionGap: 3,
};

function describeMeasures({ subject, sizeMm }: Sheet): string {
  const { hand, exercises } = subject;
  const isOneStroke = exercises.length === 1 && exercises[0].kind === "stroke";
  return [
    `${getSizeScale(hand).name} ${formatMm(sizeMm)}`,
    describeBodyHeight(hand, sizeMm),
    describeAngles(isOneStroke ? getFigureGuides(exercises[0])[0].hand : hand),
  ]
    .filter(Boolean)
    .join(" · ");
}

function drawHeader(sheet: Sheet): Shape[] {
  const { subject, body } = sheet;
  const titleY = body.minY - HEADER_RISE_MM.title;
  const subtitleY = body.minY - HEADER_RISE_MM.subtitle;
  return [
    drawText(subject.hand.name, body.minX, titleY, {
      fill: printColors.ink,
      fontSize: fontSizesMm.title,
      fontWeight: "bold",
    }),
    drawText(subject.title, body.minX, subtitleY, {
      fill: printColors.accent,
      fontSize: fontSizesMm.subtitle,
      fontWeight: "bold",
    }),
    drawText(describeMeasures(sheet), body.maxX, subtitleY, {
      fontSize: fontSizesMm.subtitle,
      textAnchor: "end",
    }),
  ];
}

function drawScaleBar(left: number, y: number): Shape {
  const { length, tickSpacing, tickHeight, lineWidth } = SCALE_BAR_MM;
  let path = formatPolyline([
    { x: left, y },
    { x: left + length, y },
  ]);
  for (let x = left; x <= left + length; x += tickSpacing) {
    path += formatPolyline([
      { x, y },
      { x, y: y - tickHeight },
    ]);
  }
  return {
    tag: "path",
    attributes: {
      d: path,
      fill: "none",
      stroke: printColors.ink,
      strokeWidth: lineWidth,
    },
  };
}

function drawFooter({ body, paper, pages }: Sheet, pageIndex: number): Shape[] {
  const y = body.maxY + FOOTER_DROP_MM;
  return [
    drawScaleBar(body.minX, y),
    drawText(
      `${SCALE_BAR_MM.length} mm. Print at 100%, not “fit to page”.`,
      body.minX + SCALE_BAR_MM.length + SCALE_BAR_MM.captionGap,
      y,
    ),
    drawText(
      `Ductus · ${paper.name} · Page ${pageIndex + 1} of ${pages.length}`,
      body.maxX,
      y,
      { textAnchor: "end" },
    ),
  ];
}

/** Draws the title and measures above the rows, and the scale bar and page number below them. */
export function drawMargins(sheet: Sheet, pageIndex: number): Shape[] {
  return [...drawHeader(sheet), ...drawFooter(sheet, pageIndex)];
}
