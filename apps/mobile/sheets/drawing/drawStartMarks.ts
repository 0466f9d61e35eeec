import {
  clamp,
  type GuideGeometry,
  getDirection,
  type Point,
  translatePoint,
} from "@ductus/stroke-engine";
import { drawText } from "./drawText";
import { printColors } from "./printStyle";
import type { Shape } from "./shapes";

const DOT_RADIUS = { units: 0.04, minMm: 0.5, maxMm: 0.9 };
/** A paper-colored ring keeps a dot apart from the ink in a monochrome print. */
const RING_WIDTH_MM = 0.15;
/** Below this unit size, stroke numbers would crowd the letter. */
const MIN_NUMBERED_UNIT_MM = 25;
/** A numbered dot lies one radius behind its start, so that strokes with one start keep their numbers apart. */
const NUMBERED_DOT_RADIUS_MM = 1.5;
const NUMBER_FONT_SIZE_MM = 2.2;
/** From the middle of a digit to its baseline, in font sizes. */
const DIGIT_BASELINE_OFFSET = 0.36;

function drawDot({ x, y }: Point, radius: number): Shape {
  return {
    tag: "circle",
    attributes: {
      cx: x,
      cy: y,
      r: radius,
      fill: printColors.accent,
      stroke: printColors.paper,
      strokeWidth: RING_WIDTH_MM,
    },
  };
}

function drawNumberedDot({ points }: GuideGeometry, index: number): Shape[] {
  // The first third of a stroke gives its direction; its very start may be an entry hook.
  const backward = getDirection(
    points[Math.ceil(points.length / 3)],
    points[0],
  );
  const center = translatePoint(points[0], backward, NUMBERED_DOT_RADIUS_MM);
  const baselineY = center.y + DIGIT_BASELINE_OFFSET * NUMBER_FONT_SIZE_MM;
  return [
    drawDot(center, NUMBERED_DOT_RADIUS_MM),
    drawText(String(index + 1), center.x, baselineY, {
      fill: printColors.paper,
      fontSize: NUMBER_FONT_SIZE_MM,
      fontWeight: "bold",
      textAnchor: "middle",
    }),
  ];
}

/** Marks where the exemplar starts. A large letter gets a numbered dot for each of `guides`, which are in millimeters. */
export function drawStartMarks(guides: readonly GuideGeometry[]): Shape[] {
  const { points, transform } = guides[0];
  if (guides.length > 1 && transform.unitSize >= MIN_NUMBERED_UNIT_MM)
    return guides.flatMap(drawNumberedDot);
  const { units, minMm, maxMm } = DOT_RADIUS;
  return [drawDot(points[0], clamp(units * transform.unitSize, minMm, maxMm))];
}
