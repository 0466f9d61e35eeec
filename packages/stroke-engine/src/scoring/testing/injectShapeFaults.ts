import { getBounds } from "../../geometry/bounds";
import {
  getDirection,
  getDistance,
  getLength,
  translatePoint,
} from "../../geometry/point";
import { smoothstep } from "../../geometry/scalar";
import { getShear } from "../../guide/sampleGuide";
import type { GuideGeometry, GuidePoint } from "../../guide/types";
import { getCenter, getExtent, resamplePoints } from "../path/polyline";
import { resamplePressures } from "../pressure/pairPressures";
import { fitStraightSlant } from "../slant/fitSlant";
import type { FaultInjection } from "./faultInjection";
import { displacePoints, simulateTrace } from "./simulateTrace";

const POINT_COUNT = 200;
/** The size of a fault at severity 1: about twice a finger's ordinary error. */
const FAULT_SIZE = { offsetPt: 8, endPt: 16, slantDeg: 8 };
/** On a smaller guide, a fault of that size makes a different stroke. */
const MIN_EXTENT_PT = 40;

function keepStart(points: readonly GuidePoint[], share: number): GuidePoint[] {
  const pressures = resamplePressures(points, POINT_COUNT);
  return resamplePoints(points, POINT_COUNT, 0, share).map((point, index) => ({
    ...point,
    pressure: pressures[Math.round(index * share)],
  }));
}

function stopShort({ points }: GuideGeometry, severity: number): GuidePoint[] {
  return keepStart(
    points,
    Math.max(1 - (FAULT_SIZE.endPt * severity) / getLength(points), 0.2),
  );
}

function runOn({ points }: GuideGeometry, severity: number): GuidePoint[] {
  const [previous, last] = points.slice(-2);
  const end = translatePoint(
    last,
    getDirection(previous, last),
    FAULT_SIZE.endPt * severity,
  );
  return [...points, { ...last, ...end }];
}

/** Lands to one side of the start dot, and joins the guide within a quarter of its length. */
function startAside({ points }: GuideGeometry, severity: number): GuidePoint[] {
  const { x, y } = getDirection(points[0], points[1]);
  const joinLength = getLength(points) / 4;
  return displacePoints(keepStart(points, 1), (length) => {
    const distance =
      FAULT_SIZE.endPt * severity * (1 - smoothstep(0, joinLength, length));
    return { x: -y * distance, y: x * distance };
  });
}

function getUprightWidth({ points, hand }: GuideGeometry): number {
  const shear = getShear(hand.slantDeg);
  const { minX, maxX } = getBounds(
    points.map(({ x, y }) => ({ x: x + y * shear, y })),
  );
  return maxX - minX;
}

function changeWidth(guide: GuideGeometry, severity: number): GuidePoint[] {
  const shear = getShear(guide.hand.slantDeg);
  const center = getCenter(guide.points);
  const change = (FAULT_SIZE.endPt * 1.5 * severity) / getUprightWidth(guide);
  // The exponential keeps a narrowed stroke from turning inside out.
  const growth = change > 0 ? change : Math.expm1(change);
  return guide.points.map((point) => ({
    ...point,
    x: point.x + (point.x - center.x + (point.y - center.y) * shear) * growth,
  }));
}

function changeSlant(
  { points, hand }: GuideGeometry,
  severity: number,
): GuidePoint[] {
  const shear =
    getShear(hand.slantDeg + FAULT_SIZE.slantDeg * severity) -
    getShear(hand.slantDeg);
  return points.map((point) => ({
    ...point,
    x: point.x + (points[0].y - point.y) * shear,
  }));
}

function isLarge({ points }: GuideGeometry): boolean {
  return getExtent(points) >= MIN_EXTENT_PT;
}

function isClosed({ points }: GuideGeometry): boolean {
  return getDistance(points[0], points[points.length - 1]) < 1;
}

function isOpen(guide: GuideGeometry): boolean {
  return isLarge(guide) && !isClosed(guide);
}

/** The width of a line cannot be told from its length or its angle. */
function hasWidth(guide: GuideGeometry): boolean {
  const { points } = guide;
  const chordLength = getDistance(points[0], points[points.length - 1]);
  return (
    getUprightWidth(guide) >= MIN_EXTENT_PT &&
    getLength(points) > chordLength * 1.2
  );
}

function followsSlant({ points, hand }: GuideGeometry): boolean {
  const fit = fitStraightSlant(points);
  return (
    fit !== null &&
    fit.tallestLimb.height >= MIN_EXTENT_PT * 1.5 &&
    Math.abs(fit.slantDeg - hand.slantDeg) < 15
  );
}

function defineInjection(
  code: FaultInjection["code"],
  isApplicable: FaultInjection["isApplicable"],
  distort: (guide: GuideGeometry, severity: number) => GuidePoint[],
  signs = [1],
): FaultInjection[] {
  return signs.map((sign) => ({
    code,
    isApplicable,
    inject: (guide, severity) => simulateTrace(distort(guide, sign * severity)),
  }));
}

export const shapeInjections: readonly FaultInjection[] = [
  ...defineInjection("reversedDirection", isLarge, ({ points }) =>
    [...points].reverse(),
  ),
  ...defineInjection("startOffset", isLarge, startAside, [1, -1]),
  ...defineInjection("incompletePath", isOpen, stopShort),
  ...defineInjection(
    "unclosedPath",
    (guide) => isLarge(guide) && isClosed(guide),
    stopShort,
  ),
  ...defineInjection("endOvershoot", isLarge, runOn),
  ...defineInjection(
    "baselineOffset",
    isLarge,
    ({ points }, severity) =>
      displacePoints(points, () => ({
        x: 0,
        y: FAULT_SIZE.offsetPt * severity,
      })),
    [1, -1],
  ),
  ...defineInjection("widthDeviation", hasWidth, changeWidth, [1, -1]),
  ...defineInjection("slantDeviation", followsSlant, changeSlant, [1, -1]),
  {
    code: "jitter",
    isApplicable: isLarge,
    inject: ({ points }, severity) =>
      simulateTrace(points, { jitterPt: 1 + severity }),
  },
];
