import { getAngleDirection, type Point } from "../geometry/point";
import type { HandMetrics } from "../types";
import { flattenPath } from "./flattenPath";
import { getGuidePressures } from "./getGuidePressures";
import type { GuideGeometry, GuideSource, SheetTransform } from "./types";

/** Sample spacing, as a share of the nib width. */
const STEP_NIB_WIDTHS = 0.3;
/** The largest sample spacing, in units. */
const MAX_STEP = 0.05;

const UNIT_TRANSFORM: SheetTransform = {
  unitSize: 1,
  originX: 0,
  baselineY: 0,
};

/** Returns the horizontal shift per unit of height at `slantDeg`. */
export function getShear(slantDeg: number): number {
  const direction = getAngleDirection(slantDeg);
  return -direction.x / direction.y;
}

/** Samples `source`, shears it to the slant and flips y, at one point per unit. */
export function sampleGuide(
  source: GuideSource,
  hand: HandMetrics,
): GuideGeometry {
  const { slantDeg = hand.slantDeg, nibAngleDeg = hand.nibAngleDeg } = source;
  const [scaleX, scaleY] = source.scale ?? [1, 1];
  const [offsetX, offsetY] = source.offset ?? [0, 0];
  const maxScale = Math.max(Math.abs(scaleX), Math.abs(scaleY));
  const step = Math.min(hand.nibWidth * STEP_NIB_WIDTHS, MAX_STEP) / maxScale;
  const uprightPoints = flattenPath(source.guidePath, step).map(({ x, y }) => ({
    x: x * scaleX + offsetX,
    y: y * scaleY + offsetY,
  }));
  const pressures = getGuidePressures(uprightPoints, source.pressureProfile);
  const shear = getShear(slantDeg);
  return {
    points: uprightPoints.map(({ x, y }, index) => ({
      x: x + y * shear,
      y: -y,
      pressure: pressures[index],
    })),
    hand: { ...hand, slantDeg, nibAngleDeg },
    transform: UNIT_TRANSFORM,
  };
}

/** Returns where `point`, drawn under `from`, lies under `to`. */
export function relocatePoint(
  point: Point,
  from: SheetTransform,
  to: SheetTransform,
): Point {
  const factor = to.unitSize / from.unitSize;
  return {
    x: to.originX + (point.x - from.originX) * factor,
    y: to.baselineY + (point.y - from.baselineY) * factor,
  };
}

/** Returns `guide` at the size and position of `transform`. */
export function transformGuide(
  guide: GuideGeometry,
  transform: SheetTransform,
): GuideGeometry {
  const points = guide.points.map((point) => {
    const { x, y } = relocatePoint(point, guide.transform, transform);
    return { x, y, pressure: point.pressure };
  });
  return { points, hand: guide.hand, transform };
}
