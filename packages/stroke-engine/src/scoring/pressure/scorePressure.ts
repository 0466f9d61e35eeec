import { createNib } from "../../ink/createNib";
import type { Comparison } from "../compareAttempt";
import { blendErrors, scoreError } from "../statistics";
import type { Metric } from "../types";
import { diagnosePressure } from "./diagnosePressure";
import { normalizePressures } from "./normalizePressures";
import { pairPressures, resamplePressures } from "./pairPressures";
import { readPressures } from "./readPressures";

/** The error, as a share of the writer's range, that scores 50. */
const TOLERANCE = 0.45;

/** Returns null for an edged nib, or without a working sensor. */
export function scorePressure(
  comparison: Comparison,
  sensitivity?: number,
): Metric | null {
  const { guide, guideLine, guidePath } = comparison;
  const nib = createNib(guide.hand, { sensitivity });
  if (nib.shape === "edge") return null;
  const readings = readPressures(comparison);
  if (!readings) return null;

  const profile = resamplePressures(guide.points, guidePath.length);
  const rawPairs = pairPressures(comparison, readings);
  const expected = rawPairs.map((pair) => profile[pair.guideIndex]);
  const pressures = normalizePressures(
    rawPairs.map((pair) => pair.pressure),
    expected,
    nib.pressureExponent,
  );
  const errors = pressures.map((pressure, index) => pressure - expected[index]);
  const evidence = {
    pairs: rawPairs.map((pair, index) => ({
      ...pair,
      pressure: pressures[index],
    })),
    profile,
    stepUnits:
      guideLine.length / (guidePath.length - 1) / guide.transform.unitSize,
    hasThinUpstrokes: guide.hand.hasThinUpstrokes,
  };
  return {
    score: scoreError(blendErrors(errors), TOLERANCE),
    ...diagnosePressure(evidence, errors),
  };
}
