import { writeFileSync } from "node:fs";
import { join } from "node:path";
import { getHandOf, resolveWordParts } from "@ductus/content";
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

const hand = getHandOf({ handId: "uncial" });
const unitGuides = resolveWordParts(hand, ["D"]).map((part) =>
  sampleGuide(part, hand),
);

/** Draws the Uncial D with its last stroke in the accent color. */
function writeIcon(
  fileName: string,
  colors: Colors,
  padding: number,
  background?: string,
): void {
  const size = { width: ICON_SIZE, height: ICON_SIZE };
  const transform = fitGuides(unitGuides, size, {
    paddingX: padding,
    paddingY: padding,
  });
  const paths = unitGuides.map((guide, index) => {
    const fill = index === unitGuides.length - 1 ? colors.accent : colors.ink;
    return `<path d="${buildExemplarPath(transformGuide(guide, transform))}" fill="${fill}"/>`;
  });
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${ICON_SIZE}" height="${ICON_SIZE}">${paths.join("")}</svg>`;
  writeFileSync(
    join(ASSET_DIRECTORY, fileName),
    new Resvg(svg, { background }).render().asPng(),
  );
}

writeIcon("icon.png", palettes.light, 150, palettes.light.canvasBackground);
// Android masks an adaptive icon to the middle two thirds.
writeIcon("adaptive-icon.png", palettes.light, 275);
writeIcon("splash-dark.png", palettes.dark, 275);
