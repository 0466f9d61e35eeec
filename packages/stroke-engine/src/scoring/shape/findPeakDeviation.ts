import type { Comparison } from "../compareAttempt";
import { findPeakIndex } from "../statistics";
import type { Finding } from "../types";

/** Returns a `shapeDeviation` at the attempt's furthest point from the guide. */
export function findPeakDeviation({ gaps, guide }: Comparison): Finding {
  const peakIndex = findPeakIndex(gaps);
  return {
    code: "shapeDeviation",
    amount: gaps[peakIndex] / guide.transform.unitSize,
    fraction: peakIndex / (gaps.length - 1),
  };
}
