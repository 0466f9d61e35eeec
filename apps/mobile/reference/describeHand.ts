import { getHandStrokes, type Hand } from "@ductus/content";
import { countMeasureSteps } from "@ductus/stroke-engine";
import { formatCount } from "@/lib/formatCount";

export const TOOL_NAMES: Record<Hand["tool"], string> = {
  pointedPen: "Pointed pen",
  broadEdge: "Broad-edge",
  brush: "Brush",
  reed: "Reed",
};

export function describeHand(hand: Hand, separator = " · "): string {
  return `${TOOL_NAMES[hand.tool]}${separator}${formatCount(getHandStrokes(hand.id).length, "stroke")}`;
}

export interface HandMeasure {
  label: string;
  value: string;
}

/** Returns ascender : x-height : descender in the smallest whole numbers, or in nib widths. */
function formatProportions(hand: Hand): string {
  const heights = [hand.ascenderHeight, 1, hand.descenderDepth];
  const wholeFactor = heights.every(Number.isInteger) ? 1 : 2;
  const factor = hand.nibAngleDeg === null ? wholeFactor : 1 / hand.nibWidth;
  return heights
    .map((height) => Number((height * factor).toFixed(1)))
    .join(" : ");
}

export function getHandMeasures(hand: Hand): HandMeasure[] {
  const slant = {
    label: "Slant",
    value: hand.slantDeg === 90 ? "Upright" : `${hand.slantDeg}°`,
  };
  const size = { label: "On paper", value: `${hand.xHeightMm} mm` };
  const tool =
    hand.nibAngleDeg === null
      ? size
      : { label: "Nib angle", value: `${hand.nibAngleDeg}°` };
  const proportions = {
    ruled: { label: "Ratio", value: formatProportions(hand) },
    square: { label: "Grid", value: "Square" },
    dots: {
      label: "Alif",
      value: formatCount(countMeasureSteps(hand), "dot"),
    },
  }[hand.gridType];
  return [slant, tool, proportions];
}
