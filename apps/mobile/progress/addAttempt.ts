import { getDayKey } from "@/lib/dayKey";
import type { ExerciseProgress } from "./progressRecords";

/** All that is kept of an attempt. */
export interface AttemptSummary {
  exerciseId: string;
  score: number;
  faultCode: string | null;
  isFromMemory: boolean;
  date: Date;
}

const MAX_DAY_COUNT = 60;
const MAX_FAULT_COUNT = 20;

/** Returns `progress` with `attempt` added. The result's size is bounded. */
export function addAttempt(
  progress: ExerciseProgress | null,
  attempt: AttemptSummary,
): ExerciseProgress {
  const dayKey = getDayKey(attempt.date);
  const days = progress?.days ?? [];
  const sameDay = days.find((day) => day.dayKey === dayKey);
  const updatedDay = {
    dayKey,
    attemptCount: (sameDay?.attemptCount ?? 0) + 1,
    scoreTotal: (sameDay?.scoreTotal ?? 0) + attempt.score,
  };
  const bestMemoryScore = progress?.bestMemoryScore ?? null;
  const faults = progress?.recentFaults ?? [];
  return {
    exerciseId: attempt.exerciseId,
    attemptCount: (progress?.attemptCount ?? 0) + 1,
    bestScore: Math.max(progress?.bestScore ?? 0, attempt.score),
    bestMemoryScore: attempt.isFromMemory
      ? Math.max(bestMemoryScore ?? 0, attempt.score)
      : bestMemoryScore,
    lastPracticedAt: attempt.date.toISOString(),
    days: [...days.filter((day) => day !== sameDay), updatedDay].slice(
      -MAX_DAY_COUNT,
    ),
    recentFaults: attempt.faultCode
      ? [...faults, attempt.faultCode].slice(-MAX_FAULT_COUNT)
      : faults,
  };
}
