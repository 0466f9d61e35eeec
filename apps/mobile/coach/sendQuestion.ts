import type { QueryClient } from "@tanstack/react-query";
import { buildCoachRequest } from "./buildCoachRequest";
import type { CoachClient } from "./CoachClient";
import {
  completeExchange,
  createExchange,
  failExchange,
  type QuestionInput,
} from "./exchange";
import { fetchReply } from "./fetchReply";
import {
  cacheExchange,
  getCachedExchanges,
  pruneHistory,
  writeExchange,
} from "./history";
import { recordQuestion } from "./usage";

/** Adds the question to the thread synchronously, then stores its reply or marks it failed. Never rejects. */
export async function sendQuestion(
  queryClient: QueryClient,
  coachClient: CoachClient | null,
  input: QuestionInput,
): Promise<void> {
  const sentAt = new Date();
  const exchanges = getCachedExchanges(queryClient);
  const pending = createExchange(input, exchanges.at(-1));
  cacheExchange(queryClient, pending);
  try {
    await writeExchange(pending);
    const request = buildCoachRequest(pending.question, exchanges);
    const reply = await fetchReply(coachClient, request, input.strokeId);
    const completed = completeExchange(pending, reply);
    await writeExchange(completed);
    cacheExchange(queryClient, completed);
  } catch {
    cacheExchange(queryClient, failExchange(pending));
    return;
  }
  // The reply is stored, so neither failure fails the send; the next send repeats both writes.
  await Promise.allSettled([
    recordQuestion(queryClient, sentAt),
    pruneHistory(queryClient),
  ]);
}
