import {
  getAngleDirection,
  type Point,
  translatePoint,
} from "../../geometry/point";
import { sampleGuide, transformGuide } from "../../guide/sampleGuide";
import type { GuideGeometry } from "../../guide/types";
import type { HandMetrics } from "../../types";
import { resamplePoints } from "../path/polyline";

export const UNIT_SIZE_PT = 120;

export const POINTED_HAND: HandMetrics = {
  tool: "pointedPen",
  slantDeg: 55,
  nibAngleDeg: null,
  nibWidth: 0.1,
  hasThinUpstrokes: true,
  gridType: "ruled",
  ascenderHeight: 1.5,
  descenderDepth: 1.5,
};

export const EDGED_HAND: HandMetrics = {
  ...POINTED_HAND,
  tool: "broadEdge",
  slantDeg: 90,
  nibAngleDeg: 30,
  nibWidth: 0.25,
  hasThinUpstrokes: false,
};

export const PATHS = {
  stem: "M0 1L0 0",
  hairline: "M0 0C0.3 0.05 0.5 0.4 0.5 1",
  crossbar: "M0 1L0.8 1",
  dot: "M0 1.5L0 1.46",
  diamond: "M0 1L0.15 0.85",
  retracedFoot: "M0 1L0 0.15L-0.06 0.21L0.09 0.06",
  underturn: "M0 1L0 0.3C0 0.1 0.1 0 0.2 0C0.45 0 0.6 0.4 0.6 1",
  overturn: "M0 0C0 0.6 0.15 1 0.4 1C0.5 1 0.6 0.9 0.6 0.7L0.6 0",
  oval: "M0.3 1C0.13 1 0 0.78 0 0.5C0 0.22 0.13 0 0.3 0C0.47 0 0.6 0.22 0.6 0.5C0.6 0.78 0.47 1 0.3 1",
  circle:
    "M0.5 1C0.22 1 0 0.78 0 0.5C0 0.22 0.22 0 0.5 0C0.78 0 1 0.22 1 0.5C1 0.78 0.78 1 0.5 1",
};

export function createGuide(
  guidePath: string,
  hand = POINTED_HAND,
  offsetX = 0,
): GuideGeometry {
  return transformGuide(
    sampleGuide({ guidePath, offset: [offsetX, 0] }, hand),
    {
      unitSize: UNIT_SIZE_PT,
      originX: 60,
      baselineY: 300,
    },
  );
}

/** Returns a straight line that rises at `angleDeg`. */
export function createLine(
  angleDeg: number,
  length = UNIT_SIZE_PT,
  pointCount = 60,
): Point[] {
  const center = { x: 180, y: 250 };
  const direction = getAngleDirection(angleDeg);
  const ends = [-length / 2, length / 2].map((distance) =>
    translatePoint(center, direction, distance),
  );
  return resamplePoints(ends, pointCount);
}

export function movePoints<Item extends Point>(
  points: readonly Item[],
  deltaX: number,
  deltaY: number,
): Item[] {
  return points.map((point) => ({
    ...point,
    x: point.x + deltaX,
    y: point.y + deltaY,
  }));
}
