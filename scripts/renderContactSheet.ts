import { writeFileSync } from "node:fs";
import { parseArgs } from "node:util";
import {
  findHand,
  getHandLetters,
  getHandStrokes,
  type Hand,
  resolveLetterParts,
  resolveWordParts,
} from "@ductus/content";
import {
  buildExemplarPath,
  buildGridLines,
  fitGuides,
  type GuideGeometry,
  type GuideSource,
  getArcLengths,
  type Size,
  sampleGuide,
  transformGuide,
} from "@ductus/stroke-engine";
import { Resvg } from "@resvg/resvg-js";

const USAGE =
  "Usage: npm run contact-sheet -- HAND_ID OUTPUT.png [--letters all|abc] [--words a,b] [--columns N] [--marks]";
const SHEET_WIDTH = 1600;
const MAX_CELL_HEIGHT = 420;

interface Cell {
  label: string;
  sources: GuideSource[];
}

function selectCells(hand: Hand, graphemes?: string, words?: string): Cell[] {
  if (words) {
    return words.split(",").map((word) => ({
      label: word,
      sources: resolveWordParts(hand, [...word]),
    }));
  }
  if (graphemes) {
    return getHandLetters(hand.id)
      .filter(
        (letter) => graphemes === "all" || graphemes.includes(letter.grapheme),
      )
      .map((letter) => ({
        label: letter.id,
        sources: resolveLetterParts(letter),
      }));
  }
  return getHandStrokes(hand.id).map((stroke) => ({
    label: stroke.id,
    sources: [stroke],
  }));
}

/** Numbers the start of a guide and marks each tenth of its length. */
function renderMarks({ points }: GuideGeometry, index: number): string {
  const arcLengths = getArcLengths(points);
  const totalLength = arcLengths[points.length - 1];
  const ticks = Array.from({ length: 10 }, (_, tenth) => {
    const { x, y } =
      points[
        arcLengths.findIndex((length) => length >= (totalLength * tenth) / 10)
      ];
    return `<circle cx="${x}" cy="${y}" r="${tenth === 0 ? 4 : 1.5}"/>`;
  });
  return `<g fill="#E4572E">${ticks.join("")}<text x="${points[0].x + 7}" y="${points[0].y - 5}">${index + 1}</text></g>`;
}

function renderCell(
  guides: GuideGeometry[],
  size: Size,
  unitSize: number,
  hasMarks: boolean,
): string {
  const transform = fitGuides(guides, size, {
    paddingX: 0,
    paddingY: 0,
    maxUnitSize: unitSize,
    includesBody: true,
  });
  const grid = buildGridLines(guides[0].hand, transform, {
    minX: 0,
    minY: 0,
    maxX: size.width,
    maxY: size.height,
  });
  const placedGuides = guides.map((guide) => transformGuide(guide, transform));
  return `<rect width="100%" height="100%" fill="#F5EEDF" stroke="#8F836E"/>
    <path d="${grid.slantPath}${grid.secondaryPath}" stroke="#E6DCC8" fill="none"/>
    <path d="${grid.mainPath}" stroke="#CDBFA3" fill="none"/>
    <path d="${placedGuides.map((guide) => buildExemplarPath(guide)).join("")}" fill="#1E1813"/>
    ${hasMarks ? placedGuides.map(renderMarks).join("") : ""}`;
}

const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: {
    letters: { type: "string" },
    words: { type: "string" },
    columns: { type: "string", default: "4" },
    marks: { type: "boolean", default: false },
  },
});
const [handId, outputPath] = positionals;
const hand = findHand(handId);
if (!hand || !outputPath) throw new Error(USAGE);

const cells = selectCells(hand, values.letters, values.words);
const columnCount = Number(values.columns);
const cellWidth = SHEET_WIDTH / columnCount;
const size = { width: cellWidth, height: Math.min(cellWidth, MAX_CELL_HEIGHT) };
const cellGuides = cells.map((cell) =>
  cell.sources.map((source) => sampleGuide(source, hand)),
);
const unitSize = Math.min(
  ...cellGuides.map(
    (guides) =>
      fitGuides(guides, size, {
        paddingX: 12,
        paddingY: 22,
        includesBody: true,
      }).unitSize,
  ),
);
const body = cells.map(
  (cell, index) =>
    `<svg x="${(index % columnCount) * size.width}" y="${Math.floor(index / columnCount) * size.height}" width="${size.width}" height="${size.height}">
      ${renderCell(cellGuides[index], size, unitSize, values.marks)}
      <text x="6" y="16" fill="#6F675C">${cell.label}</text>
    </svg>`,
);
const sheetHeight = Math.ceil(cells.length / columnCount) * size.height;
const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${SHEET_WIDTH}" height="${sheetHeight}" font-size="14">${body.join("")}</svg>`;
writeFileSync(
  outputPath,
  new Resvg(svg, { background: "white" }).render().asPng(),
);
