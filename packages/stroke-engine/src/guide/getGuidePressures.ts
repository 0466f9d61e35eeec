import { getArcLengths, getDirection, type Point } from "../geometry/point";
import { interpolate, smoothstep } from "../geometry/scalar";
import type { PressureProfile } from "./types";

/** Downward component above which an upright path carries a shade. */
const MIN_SHADE_DESCENT = 0.2;
/** The distance, in units, over which a shade swells from a turn or fades into one. */
const TAPER_LENGTH = 0.58;
/** Above 1, a shade leaves its hairline without a visible shoulder. */
const TAPER_EXPONENT = 1.35;

function readProfile(profile: PressureProfile, fraction: number): number {
  const nextIndex = profile.findIndex(([position]) => position > fraction);
  if (nextIndex === -1) return profile[profile.length - 1][1];
  if (nextIndex === 0) return profile[0][1];
  const [fromPosition, fromPressure] = profile[nextIndex - 1];
  const [toPosition, toPressure] = profile[nextIndex];
  return interpolate(
    fromPressure,
    toPressure,
    smoothstep(fromPosition, toPosition, fraction),
  );
}

/** Shades each descent, tapering the ends that meet a turn and leaving the path's own ends full. */
function shadeDescents(
  points: readonly Point[],
  arcLengths: number[],
): number[] {
  const lastIndex = points.length - 1;
  const isDescending = points.map((_, index) => {
    const direction = getDirection(
      points[Math.max(index - 1, 0)],
      points[Math.min(index + 1, lastIndex)],
    );
    return -direction.y > MIN_SHADE_DESCENT;
  });
  return points.map((_, index) => {
    if (!isDescending[index]) return 0;
    const turnBefore =
      arcLengths[isDescending.lastIndexOf(false, index)] ?? -Infinity;
    const turnAfter =
      arcLengths[isDescending.indexOf(false, index)] ?? Infinity;
    const turnDistance = Math.min(
      arcLengths[index] - turnBefore,
      turnAfter - arcLengths[index],
    );
    const taperPhase = Math.min(turnDistance / TAPER_LENGTH, 1);
    return Math.sin((taperPhase * Math.PI) / 2) ** TAPER_EXPONENT;
  });
}

/** Returns the exemplar's pressure at each of `points`, which are upright and in units. */
export function getGuidePressures(
  points: readonly Point[],
  profile?: PressureProfile,
): number[] {
  const arcLengths = getArcLengths(points);
  if (!profile) return shadeDescents(points, arcLengths);
  const totalLength = arcLengths[points.length - 1];
  return arcLengths.map((length) => readProfile(profile, length / totalLength));
}
