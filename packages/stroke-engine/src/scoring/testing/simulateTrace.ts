import { getArcLengths, getLength, type Point } from "../../geometry/point";
import { clamp, interpolate } from "../../geometry/scalar";
import type { GuidePoint } from "../../guide/types";
import type { PointerSample } from "../../types";
import { resamplePoints } from "../path/polyline";
import { resamplePressures } from "../pressure/pairPressures";
import { createRandom, drawGaussian, type Random } from "./createRandom";

export interface Writer {
  rateHz?: number;
  speedPtPerS?: number;
  /** The sensor's readings for a hairline and a full shade; a finger has none. */
  pressureRange?: readonly [number, number];
  /** The standard deviation of each sample's position, per axis. */
  jitterPt?: number;
  /** The root mean square distance of a slow drift from the path. */
  wanderPt?: number;
  seed?: number;
}

export const CAREFUL_FINGER: Writer = { wanderPt: 3, jitterPt: 0.2 };
export const SLOPPY_FINGER: Writer = {
  wanderPt: 7,
  jitterPt: 0.4,
  speedPtPerS: 300,
};
export const LIGHT_STYLUS: Writer = { pressureRange: [0.15, 0.35] };

const RAMP_DURATION_MS = 40;
/** Even a short stroke takes this long. */
const MIN_DURATION_MS = 300;
const WANDER_WAVELENGTHS_PT = [130, 270, 610];

/** Returns a smooth function of arc length whose root mean square is 1. */
function createWave(random: Random): (length: number) => number {
  const phases = WANDER_WAVELENGTHS_PT.map(() => 2 * Math.PI * random());
  return (length) =>
    WANDER_WAVELENGTHS_PT.reduce(
      (sum, wavelength, index) =>
        sum + Math.sin((2 * Math.PI * length) / wavelength + phases[index]),
      0,
    ) * Math.sqrt(2 / phases.length);
}

/** Returns `points` with `drift`, a function of arc length, added. */
export function displacePoints<Item extends Point>(
  points: readonly Item[],
  drift: (length: number) => Point,
): Item[] {
  const arcLengths = getArcLengths(points);
  return points.map((point, index) => {
    const { x, y } = drift(arcLengths[index]);
    return { ...point, x: point.x + x, y: point.y + y };
  });
}

/** Returns the samples that `writer` would produce along `points`. */
export function simulateTrace(
  points: readonly GuidePoint[],
  writer: Writer = {},
): PointerSample[] {
  const {
    rateHz = 120,
    speedPtPerS = 200,
    pressureRange,
    jitterPt = 0,
    wanderPt = 0,
  } = writer;
  const random = createRandom(writer.seed ?? 0);
  const [waveX, waveY] = [createWave(random), createWave(random)];
  const totalLength = getLength(points);
  const durationMs = Math.max(
    (totalLength / speedPtPerS) * 1000,
    MIN_DURATION_MS,
  );
  const count = Math.round((durationMs * rateHz) / 1000) + 1;
  const pressures = resamplePressures(points, count);
  return resamplePoints(points, count).map(({ x, y }, index) => {
    const t = (durationMs * index) / (count - 1);
    const ramp = clamp(Math.min(t, durationMs - t) / RAMP_DURATION_MS, 0, 1);
    // The true arc length, so that every rate samples the same path.
    const length = (totalLength * index) / (count - 1);
    return {
      x:
        x +
        waveX(length) * wanderPt * Math.SQRT1_2 +
        drawGaussian(random) * jitterPt,
      y:
        y +
        waveY(length) * wanderPt * Math.SQRT1_2 +
        drawGaussian(random) * jitterPt,
      t,
      pressure: pressureRange
        ? ramp * interpolate(...pressureRange, pressures[index])
        : null,
    };
  });
}
