import { type QueryClient, queryOptions } from "@tanstack/react-query";
import { subDays } from "date-fns/subDays";
import { z } from "zod";
import { getDayKey } from "@/lib/dayKey";
import { createRecordStore } from "@/storage/createRecordStore";

export const FREE_DAILY_QUESTION_COUNT = 5;
/** A time-zone change can move the local date back by up to two days. */
const RETAINED_DAY_COUNT = 2;

const usageDaySchema = z.object({
  date: z.iso.date(),
  questionsUsed: z.int().nonnegative(),
});

export type UsageDay = z.infer<typeof usageDaySchema>;

const store = createRecordStore("usage-day", usageDaySchema);

/** An unreadable record counts as no questions used. */
export const usageQuery = queryOptions({
  queryKey: ["coach", "usage"],
  queryFn: async () => (await store.readAll()).values,
});

function getUsedCount(usageDays: readonly UsageDay[], dayKey: string): number {
  return usageDays.find(({ date }) => date === dayKey)?.questionsUsed ?? 0;
}

export function getRemainingQuestionCount(
  usageDays: readonly UsageDay[],
  dayKey: string,
): number {
  return Math.max(
    FREE_DAILY_QUESTION_COUNT - getUsedCount(usageDays, dayKey),
    0,
  );
}

/** Counts one question on the local date of `sentAt`. The cache is updated synchronously, before the write. */
export async function recordQuestion(
  queryClient: QueryClient,
  sentAt: Date,
): Promise<void> {
  const usageDays = queryClient.getQueryData(usageQuery.queryKey) ?? [];
  const date = getDayKey(sentAt);
  const usageDay = { date, questionsUsed: getUsedCount(usageDays, date) + 1 };
  const oldestDate = getDayKey(subDays(sentAt, RETAINED_DAY_COUNT));
  queryClient.setQueryData(usageQuery.queryKey, [
    ...usageDays.filter((day) => day.date !== date && day.date >= oldestDate),
    usageDay,
  ]);

  await store.write(date, usageDay);
  const expiredDates = usageDays
    .map((day) => day.date)
    .filter((dayKey) => dayKey < oldestDate);
  if (expiredDates.length > 0) await store.remove(expiredDates);
}
