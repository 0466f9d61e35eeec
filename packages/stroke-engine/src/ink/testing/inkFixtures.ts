import {
  getDistance,
  interpolatePoint,
  type Point,
} from "../../geometry/point";
import { POINTED_HAND } from "../../scoring/testing/fixtures";
import type { PointerSample } from "../../types";
import { createNib } from "../createNib";

const EDGED_HAND = { ...POINTED_HAND, nibWidth: 0.2, hasThinUpstrokes: false };

/** The edged nibs are 10 pt wide. */
export const NIBS = {
  pointedPen: createNib(POINTED_HAND),
  brushPen: createNib({ ...POINTED_HAND, tool: "brush", slantDeg: 75 }),
  inkBrush: createNib({
    ...POINTED_HAND,
    tool: "brush",
    hasThinUpstrokes: false,
  }),
  broadEdge: createNib({ ...EDGED_HAND, tool: "broadEdge", nibAngleDeg: 45 }),
  reed: createNib({ ...EDGED_HAND, tool: "reed", nibAngleDeg: 70 }),
};

interface LineOptions {
  pressure?: number | null;
  speedPtPerSecond?: number;
  rateHz?: number;
}

export function createLineSamples(
  from: Point,
  to: Point,
  options: LineOptions = {},
): PointerSample[] {
  const { pressure = null, speedPtPerSecond = 200, rateHz = 120 } = options;
  const stepCount = Math.round(
    (getDistance(from, to) / speedPtPerSecond) * rateHz,
  );
  return Array.from({ length: stepCount + 1 }, (_, index) => ({
    ...interpolatePoint(from, to, index / stepCount),
    t: (index * 1000) / rateHz,
    pressure,
  }));
}

/** Returns one sample for each [x, y], 16 ms apart. */
export function createCornerSamples(
  corners: readonly (readonly number[])[],
  pressure: number | null = 1,
): PointerSample[] {
  return corners.map(([x, y], index) => ({ x, y, t: index * 16, pressure }));
}

/** Returns an anticlockwise circle about (100, 100), from its top, written in 2 s. */
export function createCircleSamples(
  radius: number,
  stepCount: number,
  pressure: number | null,
): PointerSample[] {
  return Array.from({ length: stepCount + 1 }, (_, index) => {
    const angle = (2 * Math.PI * index) / stepCount;
    return {
      x: 100 - radius * Math.sin(angle),
      y: 100 - radius * Math.cos(angle),
      t: (2000 * index) / stepCount,
      pressure,
    };
  });
}
