import { writeFileSync } from "node:fs";
import { join } from "node:path";
import { findStroke, getHandOf } from "@ductus/content";
import {
  buildExemplarPath,
  fitGuides,
  sampleGuide,
  transformGuide,
} from "@ductus/stroke-engine";
import { Resvg } from "@resvg/resvg-js";
import { type Colors, palettes } from "@/theme/tokens";

const ICON_SIZE = 1024;
const ASSET_DIRECTORY = join(__dirname, "../apps/mobile/assets");
/** Heavier than the hand's own shade, so that the hairlines survive on a home screen. */
const ICON_NIB_WIDTH = 0.2;

/** Draws the compound curve with its start dot. */
function writeIcon(
  fileName: string,
  colors: Colors,
  padding: number,
  background?: string,
): void {
  const stroke = findStroke("copperplate-compound-curve");
  if (!stroke) throw new Error("The icon's stroke is missing from the catalog");
  const unitGuide = sampleGuide(
    { ...stroke, slantDeg: 68 },
    { ...getHandOf(stroke), nibWidth: ICON_NIB_WIDTH },
  );
  const transform = fitGuides(
    [unitGuide],
    { width: ICON_SIZE, height: ICON_SIZE },
    { paddingX: padding, paddingY: padding },
  );
  const guide = transformGuide(unitGuide, transform);
  const [start] = guide.points;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${ICON_SIZE}" height="${ICON_SIZE}">
    <path d="${buildExemplarPath(guide)}" fill="${colors.ink}"/>
    <circle cx="${start.x}" cy="${start.y}" r="${transform.unitSize * 0.1}" fill="${colors.accent}"/>
  </svg>`;
  writeFileSync(
    join(ASSET_DIRECTORY, fileName),
    new Resvg(svg, { background }).render().asPng(),
  );
}

writeIcon("icon.png", palettes.light, 130, palettes.light.canvasBackground);
// Android masks an adaptive icon to the middle two thirds.
writeIcon("adaptive-icon.png", palettes.light, 270);
writeIcon("splash-dark.png", palettes.dark, 270);
