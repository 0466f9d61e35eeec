import { GOOD_SCORE } from "@/progress/progressMetrics";
import type { ColorName } from "@/theme/tokens";

const FAIR_SCORE = 65;

export function getScoreColor(score: number): ColorName {
  if (score >= GOOD_SCORE) return "success";
  return score >= FAIR_SCORE ? "textSecondary" : "accent";
}
