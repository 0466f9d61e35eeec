import { getArcLengths, getLength } from "../../geometry/point";
import type { GuideGeometry } from "../../guide/types";
import { getTangents } from "../path/polyline";
import type { FaultInjection } from "./faultInjection";
import { LIGHT_STYLUS, simulateTrace } from "./simulateTrace";

/** The size of a fault at severity 1. Pressures are shares of the writer's range. */
const FAULT_SIZE = {
  timingUnits: 0.25,
  timingLengthShare: 0.1,
  upstrokePressure: 0.5,
  ripplePressure: 0.4,
};
const RIPPLE_WAVELENGTH_PT = 50;
const SHADE_PRESSURE = 0.7;
const HAIRLINE_PRESSURE = 0.1;
/** The upward component of an upstroke. */
const MIN_RISE = 0.3;

type Reweight = (guide: GuideGeometry, severity: number) => number[];

function isShaded({ points, hand }: GuideGeometry): boolean {
  return (
    hand.nibAngleDeg === null &&
    points.some((point) => point.pressure >= SHADE_PRESSURE)
  );
}

/** Returns the guide's length in units that is hairline before (-1) or after (1) its first shade. */
function measureHairline(
  { points, transform }: GuideGeometry,
  side: 1 | -1,
): number {
  const ordered = side === 1 ? points : [...points].reverse();
  const shadeIndex = ordered.findIndex(
    (point) => point.pressure >= SHADE_PRESSURE,
  );
  const hairline = ordered
    .slice(shadeIndex)
    .filter((point) => point.pressure <= HAIRLINE_PRESSURE);
  return (
    (getLength(points) * hairline.length) / points.length / transform.unitSize
  );
}

function hasHairline(guide: GuideGeometry, side: 1 | -1): boolean {
  return (
    isShaded(guide) &&
    guide.hand.hasThinUpstrokes &&
    measureHairline(guide, side) >= 0.5
  );
}

/** Extends each shade onward (1) or backward (-1). */
function extendShades(side: 1 | -1): Reweight {
  return (guide, severity) => {
    const { points, transform } = guide;
    const arcLengths = getArcLengths(points);
    // A long stroke has a long taper. Some hairline must remain, or the pressure is constant.
    const reach = Math.min(
      Math.max(
        FAULT_SIZE.timingUnits * transform.unitSize,
        FAULT_SIZE.timingLengthShare * getLength(points),
      ) * severity,
      measureHairline(guide, side) * transform.unitSize,
    );
    return arcLengths.map((length) =>
      Math.max(
        ...points.map(({ pressure }, index) => {
          const distance = (length - arcLengths[index]) * side;
          return distance >= 0 && distance <= reach ? pressure : 0;
        }),
      ),
    );
  };
}

function findRisingPoints({ points }: GuideGeometry): boolean[] {
  return getTangents(points).map((tangent) => -tangent.y > MIN_RISE);
}

const pressUpstrokes: Reweight = (guide, severity) =>
  findRisingPoints(guide).map((isRising, index) =>
    Math.max(
      guide.points[index].pressure,
      isRising ? 1 - (1 - FAULT_SIZE.upstrokePressure) ** severity : 0,
    ),
  );

const rippleShades: Reweight = ({ points }, severity) =>
  getArcLengths(points).map((length, index) => {
    const depth = 1 - (1 - 2 * FAULT_SIZE.ripplePressure) ** severity;
    const dip = Math.sin((Math.PI * length) / RIPPLE_WAVELENGTH_PT) ** 2;
    return points[index].pressure * (1 - depth * dip);
  });

function defineInjection(
  code: FaultInjection["code"],
  isApplicable: FaultInjection["isApplicable"],
  reweight: Reweight,
): FaultInjection {
  return {
    code,
    isApplicable,
    inject: (guide, severity) =>
      simulateTrace(
        reweight(guide, severity).map((pressure, index) => ({
          ...guide.points[index],
          pressure,
        })),
        LIGHT_STYLUS,
      ),
  };
}

export const pressureInjections: readonly FaultInjection[] = [
  defineInjection(
    "earlyPressureOnset",
    (guide) => hasHairline(guide, -1),
    extendShades(-1),
  ),
  defineInjection(
    "latePressureRelease",
    (guide) => hasHairline(guide, 1),
    extendShades(1),
  ),
  defineInjection(
    "excessUpstrokePressure",
    (guide) =>
      isShaded(guide) &&
      guide.hand.hasThinUpstrokes &&
      findRisingPoints(guide).filter(Boolean).length >= guide.points.length / 5,
    pressUpstrokes,
  ),
  defineInjection(
    "pressureVariance",
    (guide) =>
      isShaded(guide) && getLength(guide.points) >= RIPPLE_WAVELENGTH_PT * 2,
    rippleShades,
  ),
];
