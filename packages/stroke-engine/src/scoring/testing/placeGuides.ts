import { fitGuides } from "../../guide/fitGuides";
import { sampleGuide, transformGuide } from "../../guide/sampleGuide";
import type { GuideGeometry, GuideSource } from "../../guide/types";
import type { HandMetrics } from "../../types";

const CANVAS_SIZE = { width: 360, height: 460 };
const CANVAS_PADDING_PT = 24;
const MAX_UNIT_SIZE_PT = { ruled: 140, dots: 140, square: 300 };

/** Returns `sources` at the size that a phone's canvas shows them. */
export function placeGuides(
  sources: readonly GuideSource[],
  hand: HandMetrics,
): GuideGeometry[] {
  const guides = sources.map((source) => sampleGuide(source, hand));
  const transform = fitGuides(guides, CANVAS_SIZE, {
    paddingX: CANVAS_PADDING_PT,
    paddingY: CANVAS_PADDING_PT,
    maxUnitSize: MAX_UNIT_SIZE_PT[hand.gridType],
    includesBody: true,
  });
  return guides.map((guide) => transformGuide(guide, transform));
}
