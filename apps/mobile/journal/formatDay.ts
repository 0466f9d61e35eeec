import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { format } from "date-fns/format";
import { isSameYear } from "date-fns/isSameYear";
import { parseISO } from "date-fns/parseISO";

/** Returns a date such as "Thursday 7 January 2027". */
export function formatFullDay(dayKey: string): string {
  return format(parseISO(dayKey), "EEEE d MMMM yyyy");
}

/** Returns "Today", "Yesterday" or the date, with its year if that is not the current one. */
export function formatRelativeDay(dayKey: string, todayKey: string): string {
  const day = parseISO(dayKey);
  const today = parseISO(todayKey);
  const elapsedDayCount = differenceInCalendarDays(today, day);
  if (elapsedDayCount === 0) return "Today";
  if (elapsedDayCount === 1) return "Yesterday";
  return isSameYear(day, today)
    ? format(day, "EEEE d MMMM")
    : formatFullDay(dayKey);
}
