import {
  findMinimum,
  findPeakIndex,
  getMean,
  getRootMeanSquare,
} from "../statistics";
import type { FaultCode, Metric } from "../types";
import type { PressurePair } from "./pairPressures";

export interface PressureEvidence {
  /** With pressures on the exemplar's scale. */
  pairs: readonly PressurePair[];
  /** The exemplar's pressure at evenly spaced points, `stepUnits` apart. */
  profile: readonly number[];
  stepUnits: number;
  hasThinUpstrokes: boolean;
}

/** A possible fault, with the pressure that it predicts for each pair. */
interface PressureModel {
  code: FaultCode;
  amount: number;
  pressures: number[];
}

/** A shade that is further out of step than both limits is a heavy upstroke, not a timing fault. */
const MAX_TIMING_ERROR = { units: 0.6, lengthShare: 0.2 };
/** A model that accounts for less of the error leaves it as uneven pressure. */
const MIN_EXPLAINED_SHARE = 0.3;
/** A shade this far out of step shows in the ink, even where a long taper keeps each error small. */
const MIN_VISIBLE_TIMING_ERROR_UNITS = 0.2;
/** A timing fault that accounts for this share of the error is not chance. */
const MIN_CONCLUSIVE_SHARE = 0.6;

/** Proposes shades that start early or end late, by increasing distances. */
function proposeTimingFaults({
  pairs,
  profile,
  stepUnits,
}: PressureEvidence): PressureModel[] {
  const models: PressureModel[] = [];
  const maxShift = Math.min(
    Math.max(
      MAX_TIMING_ERROR.units / stepUnits,
      MAX_TIMING_ERROR.lengthShare * profile.length,
    ),
    profile.length,
  );
  for (const [code, sign] of [
    ["latePressureRelease", -1],
    ["earlyPressureOnset", 1],
  ] as const) {
    let pressures = pairs.map((pair) => profile[pair.guideIndex]);
    for (let shift = 1; shift <= maxShift; shift++) {
      pressures = pressures.map((pressure, index) =>
        Math.max(
          pressure,
          profile[pairs[index].guideIndex + sign * shift] ?? 0,
        ),
      );
      models.push({ code, amount: shift * stepUnits, pressures });
    }
  }
  return models;
}

function proposeHeavyUpstroke({
  pairs,
  profile,
  hasThinUpstrokes,
}: PressureEvidence): PressureModel[] {
  const risingPairs = pairs.filter((pair) => pair.isRising);
  if (!hasThinUpstrokes || risingPairs.length === 0) return [];
  const amount = Math.max(
    getMean(
      risingPairs.map((pair) => pair.pressure - profile[pair.guideIndex]),
    ),
    0,
  );
  const pressures = pairs.map(
    (pair) => profile[pair.guideIndex] + (pair.isRising ? amount : 0),
  );
  return [{ code: "excessUpstrokePressure", amount, pressures }];
}

/** Returns the single fault that best accounts for `errors`, one per pair. */
export function diagnosePressure(
  evidence: PressureEvidence,
  errors: readonly number[],
): Pick<Metric, "finding" | "isConclusive"> {
  const { pairs, profile } = evidence;
  const measureResidual = ({ pressures }: PressureModel): number =>
    getRootMeanSquare(
      pressures.map((pressure, index) => pairs[index].pressure - pressure),
    );
  const models = [
    ...proposeHeavyUpstroke(evidence),
    ...proposeTimingFaults(evidence),
  ];
  const model = models.length > 0 ? findMinimum(models, measureResidual) : null;
  const explainedShare = model
    ? 1 - measureResidual(model) / getRootMeanSquare(errors)
    : 0;

  if (!model || !(explainedShare >= MIN_EXPLAINED_SHARE)) {
    const peakIndex = findPeakIndex(errors);
    return {
      finding: {
        code: "pressureVariance",
        amount: errors[peakIndex],
        fraction: pairs[peakIndex].fraction,
      },
    };
  }
  const explainedErrors = errors.map((error, index) =>
    model.pressures[index] > profile[pairs[index].guideIndex]
      ? Math.max(error, 0)
      : 0,
  );
  const { code, amount } = model;
  return {
    finding: {
      code,
      amount,
      fraction: pairs[findPeakIndex(explainedErrors)].fraction,
    },
    isConclusive:
      code !== "excessUpstrokePressure" &&
      amount >= MIN_VISIBLE_TIMING_ERROR_UNITS &&
      explainedShare >= MIN_CONCLUSIVE_SHARE,
  };
}
