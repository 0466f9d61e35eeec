import type { ReactNode } from "react";
import { Badge } from "@/components/ui";
import { GOOD_SCORE, isMastered } from "@/progress/progressMetrics";
import type { ExerciseProgress } from "@/progress/progressRecords";

export function describeBestScore(progress: ExerciseProgress): string {
  return `best score ${progress.bestScore}${isMastered(progress) ? ", mastered" : ""}`;
}

export function ScoreBadge({
  progress,
}: {
  progress: ExerciseProgress;
}): ReactNode {
  return (
    <Badge
      label={String(progress.bestScore)}
      tone={progress.bestScore >= GOOD_SCORE ? "success" : "neutral"}
      icon={isMastered(progress) ? "checkmark" : undefined}
    />
  );
}
