import {
  decodePDFRawStream,
  PDFDocument,
  type PDFPage,
  PDFRawStream,
} from "pdf-lib";

export interface HorizontalLine {
  /** From the bottom of the page. */
  yMm: number;
  lengthMm: number;
}

export interface PdfPageGeometry {
  widthMm: number;
  heightMm: number;
  horizontalLines: HorizontalLine[];
}

/** A PDF matrix [a b c d e f]. */
type Matrix = number[];

const MM_PER_PT = 25.4 / 72;

function applyMatrix(
  [a, b, c, d, e, f]: Matrix,
  x: number,
  y: number,
): [number, number] {
  return [a * x + c * y + e, b * x + d * y + f];
}

function multiplyMatrices(outer: Matrix, [a, b, c, d, e, f]: Matrix): Matrix {
  const linear = [...outer.slice(0, 4), 0, 0];
  return [
    ...applyMatrix(linear, a, b),
    ...applyMatrix(linear, c, d),
    ...applyMatrix(outer, e, f),
  ];
}

/** Follows the transforms of a content stream as Chromium writes it, with one operator a line. */
function readHorizontalLines(page: PDFPage): HorizontalLine[] {
  const stream = page.node.Contents();
  if (!(stream instanceof PDFRawStream))
    throw new Error("Expected one content stream for each page");
  const content = Buffer.from(decodePDFRawStream(stream).decode()).toString(
    "latin1",
  );

  const lines: HorizontalLine[] = [];
  const savedMatrices: Matrix[] = [];
  let matrix = [MM_PER_PT, 0, 0, MM_PER_PT, 0, 0];
  let [x, y] = [0, 0];
  for (const instruction of content.split("\n")) {
    const tokens = instruction.trim().split(" ");
    const operator = tokens.pop();
    const operands = tokens.map(Number);
    if (operator === "q") savedMatrices.push(matrix);
    if (operator === "Q") matrix = savedMatrices.pop() ?? matrix;
    if (operator === "cm") matrix = multiplyMatrices(matrix, operands);
    if (operator === "m" || operator === "l") {
      const [nextX, nextY] = applyMatrix(matrix, operands[0], operands[1]);
      if (operator === "l" && nextY === y)
        lines.push({ yMm: y, lengthMm: Math.abs(nextX - x) });
      [x, y] = [nextX, nextY];
    }
  }
  return lines;
}

export async function readPdfPages(pdf: Buffer): Promise<PdfPageGeometry[]> {
  const document = await PDFDocument.load(pdf);
  return document.getPages().map((page) => ({
    widthMm: page.getWidth() * MM_PER_PT,
    heightMm: page.getHeight() * MM_PER_PT,
    horizontalLines: readHorizontalLines(page),
  }));
}
