import type { FaultCode, Finding } from "../types";

/** A smaller difference on screen is hidden by the width of the ink. */
const MIN_SIZE_PT = 4;
/** The radius of the start dot's halo: ink that starts within it is on the dot. */
export const START_HALO_RADIUS_PT = 13;
/** The smallest relative errors that a teacher sees, in the units of `faultCodes`. */
const MIN_AMOUNTS: Partial<Record<FaultCode, number>> = {
  widthDeviation: 0.06,
  heightDeviation: 0.06,
  slantDeviation: 3,
};

/** A finding with its unsigned size on screen, in points. */
export interface SizedFinding {
  finding: Finding;
  sizePt: number;
}

/** Returns true when both `finding.amount` and `sizePt` are large enough to name the fault. */
export function isFaultVisible({ finding, sizePt }: SizedFinding): boolean {
  const minSizePt =
    finding.code === "startOffset" ? START_HALO_RADIUS_PT : MIN_SIZE_PT;
  return (
    sizePt >= minSizePt &&
    Math.abs(finding.amount) >= (MIN_AMOUNTS[finding.code] ?? 0)
  );
}
