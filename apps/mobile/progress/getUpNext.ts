import type { Stroke } from "@ductus/content";
import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import {
  getDailyScores,
  isMastered,
  sortByLatestPractice,
} from "./progressMetrics";
import type { ExerciseProgress } from "./progressRecords";

export type UpNextReason =
  "first" | "weakest" | "unpracticed" | "untried" | "unmastered";

export interface UpNext {
  stroke: Stroke;
  reason: UpNextReason;
}

/** Below this mean on its latest day, a stroke needs work before a new one. */
const WEAK_SCORE = 75;
const UNPRACTICED_DAY_COUNT = 7;

/** Chooses what to practice among one hand's `strokes`, which are in teaching order. */
export function getUpNext(
  strokes: readonly Stroke[],
  exercises: ReadonlyMap<string, ExerciseProgress>,
  today: Date,
): UpNext {
  const records = strokes.flatMap((stroke) => exercises.get(stroke.id) ?? []);
  if (records.length === 0) return { stroke: strokes[0], reason: "first" };

  const select = (record: ExerciseProgress, reason: UpNextReason): UpNext => ({
    stroke:
      strokes[strokes.findIndex((stroke) => stroke.id === record.exerciseId)],
    reason,
  });
  const getLatestScore = (record: ExerciseProgress): number =>
    getDailyScores(record).at(-1) ?? 0;
  const weakestFirst = [...records].sort(
    (first, second) => getLatestScore(first) - getLatestScore(second),
  );
  if (getLatestScore(weakestFirst[0]) < WEAK_SCORE)
    return select(weakestFirst[0], "weakest");

  const [oldest] = sortByLatestPractice(records).reverse();
  if (
    differenceInCalendarDays(today, oldest.lastPracticedAt) >=
    UNPRACTICED_DAY_COUNT
  ) {
    return select(oldest, "unpracticed");
  }

  const untried = strokes.find((stroke) => !exercises.has(stroke.id));
  if (untried) return { stroke: untried, reason: "untried" };

  const unmastered = weakestFirst.find((record) => !isMastered(record));
  return unmastered
    ? select(unmastered, "unmastered")
    : select(oldest, "unpracticed");
}
