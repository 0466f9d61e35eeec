import type { AttemptResult, HandMetrics } from "@ductus/stroke-engine";
import { GOOD_SCORE } from "@/progress/progressMetrics";
import { describeFault, type FaultValues } from "./describeFault";

/** The part of a result that can be shown away from the ink. */
export interface ResultSummary
  extends Omit<AttemptResult, "fault" | "guideOffsetX"> {
  fault: FaultValues | null;
}

export const METRICS = [
  { key: "shapeScore", name: "Shape" },
  { key: "slantScore", name: "Slant" },
  { key: "pressureScore", name: "Weight" },
  { key: "smoothnessScore", name: "Flow" },
] as const;

export type MetricKey = (typeof METRICS)[number]["key"];

export function getVerdict(score: number): string {
  if (score >= 95) return "Beautiful";
  if (score >= GOOD_SCORE) return "Well made";
  if (score >= 70) return "Nearly there";
  return score >= 45 ? "Taking shape" : "Try again";
}

export function getAdvice(
  result: ResultSummary,
  hand: HandMetrics,
  isFromMemory: boolean,
): string {
  if (result.fault) return describeFault(result.fault, hand).message;
  return isFromMemory
    ? "Nothing to correct, and from memory. Make the next one match."
    : "Nothing to correct. Hide the guide and try it from memory.";
}

export function explainMetric(
  key: MetricKey,
  isMeasured: boolean,
  hand: HandMetrics,
): string {
  switch (key) {
    case "shapeScore":
      return "How closely your line follows the model: its start, curves, size and end.";
    case "slantScore":
      return isMeasured
        ? "How well your downstrokes keep the model's angle."
        : "Not scored: there was no straight downstroke to measure.";
    case "pressureScore":
      if (isMeasured)
        return "Whether you press and release where the model swells and thins.";
      return hand.nibAngleDeg === null
        ? "Not scored: it needs a stylus that senses pressure, and a stroke that changes weight."
        : "Not scored: an edged pen gets its weight from its angle, not from pressure.";
    case "smoothnessScore":
      return isMeasured
        ? "How steady the line is, without trembles or kinks."
        : "Not scored: there was too little matching line to measure.";
  }
}
