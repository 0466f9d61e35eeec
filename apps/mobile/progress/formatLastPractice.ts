import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";
import type { ExerciseProgress } from "./progressRecords";

const MAX_RELATIVE_DAY_COUNT = 13;

export function formatLastPractice(
  progress: ExerciseProgress | undefined,
  todayKey: string,
): string {
  if (!progress) return "Not tried yet";
  const dayCount = differenceInCalendarDays(
    parseISO(todayKey),
    progress.lastPracticedAt,
  );
  if (dayCount <= 0) return "Today";
  if (dayCount === 1) return "Yesterday";
  return dayCount <= MAX_RELATIVE_DAY_COUNT
    ? `${dayCount} days ago`
    : format(progress.lastPracticedAt, "d MMMM yyyy");
}
