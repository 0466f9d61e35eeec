import { type FaultCode, faultCodes } from "@ductus/stroke-engine";
import type { ExerciseProgress } from "./progressRecords";

/** A score from this up is good, and masters an exercise when written from memory. */
export const GOOD_SCORE = 85;

export function isMastered(progress: ExerciseProgress | undefined): boolean {
  return (progress?.bestMemoryScore ?? 0) >= GOOD_SCORE;
}

/** Returns the mean score of each stored practice day, oldest first. */
export function getDailyScores(progress: ExerciseProgress): number[] {
  return progress.days.map((day) =>
    Math.round(day.scoreTotal / day.attemptCount),
  );
}

export function getCommonestFault(
  progress: ExerciseProgress,
): FaultCode | undefined {
  const countFaults = (code: FaultCode): number =>
    progress.recentFaults.filter((fault) => fault === code).length;
  return faultCodes
    .filter((code) => countFaults(code) > 0)
    .sort((first, second) => countFaults(second) - countFaults(first))[0];
}

export function sortByLatestPractice(
  records: Iterable<ExerciseProgress>,
): ExerciseProgress[] {
  return [...records].sort(
    (first, second) =>
      Date.parse(second.lastPracticedAt) - Date.parse(first.lastPracticedAt),
  );
}
