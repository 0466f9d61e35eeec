import { type QueryClient, queryOptions } from "@tanstack/react-query";
import { createRecordStore } from "@/storage/createRecordStore";
import { type Exchange, exchangeSchema, failExchange } from "./exchange";

/** Twenty days of free questions, and about 150 KB to read at launch. */
export const MAX_EXCHANGE_COUNT = 100;

export interface CoachHistory {
  /** Oldest first. */
  exchanges: Exchange[];
  unreadableCount: number;
}

const store = createRecordStore("coach-exchange", exchangeSchema);

async function readHistory(): Promise<CoachHistory> {
  const { values, unreadableCount } = await store.readAll();
  const exchanges = values
    // No request outlives the app, so a stored question without a reply has failed.
    .map((exchange) => (exchange.reply ? exchange : failExchange(exchange)))
    .sort(
      (first, second) =>
        Date.parse(first.question.createdAt) -
        Date.parse(second.question.createdAt),
    );
  return { exchanges, unreadableCount };
}

export const historyQuery = queryOptions({
  queryKey: ["coach", "history"],
  queryFn: readHistory,
});

export function getCachedExchanges(queryClient: QueryClient): Exchange[] {
  return queryClient.getQueryData(historyQuery.queryKey)?.exchanges ?? [];
}

function replaceCachedExchanges(
  queryClient: QueryClient,
  questionIds: readonly string[],
  appended: readonly Exchange[] = [],
): void {
  const retained = getCachedExchanges(queryClient).filter(
    ({ question }) => !questionIds.includes(question.id),
  );
  queryClient.setQueryData(
    historyQuery.queryKey,
    (history) =>
      history && { ...history, exchanges: [...retained, ...appended] },
  );
}

/** Makes `exchange` the newest in the cache, replacing its previous state. */
export function cacheExchange(
  queryClient: QueryClient,
  exchange: Exchange,
): void {
  replaceCachedExchanges(queryClient, [exchange.question.id], [exchange]);
}

export function writeExchange(exchange: Exchange): Promise<void> {
  return store.write(exchange.question.id, exchange);
}

export async function pruneHistory(queryClient: QueryClient): Promise<void> {
  const questionIds = getCachedExchanges(queryClient)
    .slice(0, -MAX_EXCHANGE_COUNT)
    .map(({ question }) => question.id);
  if (questionIds.length === 0) return;
  await store.remove(questionIds);
  replaceCachedExchanges(queryClient, questionIds);
}

export async function clearHistory(queryClient: QueryClient): Promise<void> {
  await store.removeAll();
  queryClient.setQueryData(historyQuery.queryKey, {
    exchanges: [],
    unreadableCount: 0,
  });
}
