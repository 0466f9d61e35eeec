import type { PdfDocument } from "@/services/sharePdf";
import { drawPage } from "./drawing/drawPage";
import { PRINT_FONT_FAMILY, PRINT_RESOLUTION } from "./drawing/printStyle";
import type { Shape } from "./drawing/shapes";
import type { Sheet } from "./paginateSheet";

/** Blank margin left out at the foot of each page, so that pixel rounding never overflows into an extra page. */
const PAGE_SLACK_MM = 5;
const ATTRIBUTE_DECIMAL_COUNT = 3;

/** The SVG spelling of the attributes that react-native-svg writes in camel case. */
function formatAttributeName(name: string): string {
  return name.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`);
}

function escapeText(text: string): string {
  return text.replace(/[&<>]/g, (character) => `&#${character.charCodeAt(0)};`);
}

function formatAttribute([name, value]: [string, unknown]): string {
  const roundedValue =
    typeof value === "number"
      ? Number(value.toFixed(ATTRIBUTE_DECIMAL_COUNT))
      : value;
  return ` ${formatAttributeName(name)}="${roundedValue}"`;
}

function formatElement(tag: string, attributes: object, text = ""): string {
  return `<${tag}${Object.entries(attributes).map(formatAttribute).join("")}>${escapeText(text)}</${tag}>`;
}

function formatShape(shape: Shape): string {
  return formatElement(
    shape.tag,
    shape.attributes,
    shape.tag === "text" ? shape.text : "",
  );
}

function formatPage(sheet: Sheet, pageIndex: number): string {
  const { width, height } = sheet.paper.sizeMm;
  const { definitions, shapes } = drawPage(sheet, pageIndex, PRINT_RESOLUTION);
  return `<section><svg viewBox="0 0 ${width} ${height - PAGE_SLACK_MM}">
<defs>${definitions.map((path) => formatElement("path", path)).join("\n")}</defs>
${shapes.map(formatShape).join("\n")}
</svg></section>`;
}

/**
 * Each page is one SVG as wide as the paper, with a viewBox in millimeters. CSS lengths
 * would not be true to size: WebKit prints a pixel at 0.8 pt, and Chromium at 0.75 pt.
 */
function formatHtml(sheet: Sheet): string {
  const { subject, paper, pages } = sheet;
  return `<!DOCTYPE html>
<html lang="en-GB">
<head>
<meta charset="utf-8">
${formatElement("title", {}, `${subject.hand.name}: ${subject.title}`)}
<style>
@page { size: ${paper.sizePt.width}pt ${paper.sizePt.height}pt; margin: 0 }
body { margin: 0; font-family: ${PRINT_FONT_FAMILY} }
section + section { page-break-before: always }
svg { display: block; width: 100%; text-rendering: geometricPrecision }
</style>
</head>
<body>
${pages.map((_, pageIndex) => formatPage(sheet, pageIndex)).join("\n")}
</body>
</html>`;
}

export function createSheetDocument(sheet: Sheet): PdfDocument {
  const { subject, paper, sizeMm } = sheet;
  return {
    fileName: `ductus-${subject.id}-${sizeMm}mm-${paper.id}`,
    html: formatHtml(sheet),
    ...paper.sizePt,
  };
}
