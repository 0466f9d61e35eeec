import { useQuery, useQueryClient } from "@tanstack/react-query";
import { useState } from "react";
import { entitlementQuery, isEntitlementActive } from "@/billing/entitlement";
import { useIsPro } from "@/billing/useIsPro";
import { getDayKey } from "@/lib/dayKey";
import { useTodayKey } from "@/lib/useTodayKey";
import { useServices } from "@/services/ServicesContext";
import { hasPendingQuestion, type QuestionInput } from "./exchange";
import { type CoachHistory, getCachedExchanges, historyQuery } from "./history";
import { sendQuestion } from "./sendQuestion";
import { getRemainingQuestionCount, usageQuery } from "./usage";

export type SendResult = "accepted" | "busy" | "limitReached";

export interface Coach {
  /** Null until the history, the usage and the entitlement have all been read. */
  history: CoachHistory | null;
  hasLoadError: boolean;
  /** Null for a Pro user. */
  remainingQuestionCount: number | null;
  /** True when the latest send was refused by today's limit. */
  isSendRefused: boolean;
  isBusy: boolean;
  askQuestion(input: QuestionInput): SendResult;
  retryLoad(): void;
}

export function useCoach(): Coach {
  const { coachClient } = useServices();
  const queryClient = useQueryClient();
  const history = useQuery(historyQuery);
  const usage = useQuery(usageQuery);
  const entitlement = useQuery(entitlementQuery);
  const isPro = useIsPro();
  const todayKey = useTodayKey();
  const [refusal, setRefusal] = useState<{ dayKey: string } | null>(null);
  const isLoaded =
    history.isSuccess && usage.isSuccess && entitlement.isSuccess;

  // Reads the clock and the cache, either of which can be ahead of the last render.
  const askQuestion = (input: QuestionInput): SendResult => {
    if (!isLoaded || hasPendingQuestion(getCachedExchanges(queryClient)))
      return "busy";
    const now = new Date();
    const dayKey = getDayKey(now);
    const usageDays = queryClient.getQueryData(usageQuery.queryKey) ?? [];
    const isAllowed =
      isEntitlementActive(entitlement.data, now) ||
      getRemainingQuestionCount(usageDays, dayKey) > 0;
    setRefusal(isAllowed ? null : { dayKey });
    if (!isAllowed) return "limitReached";
    sendQuestion(queryClient, coachClient, input);
    return "accepted";
  };

  return {
    history: isLoaded ? history.data : null,
    hasLoadError: history.isError || usage.isError,
    remainingQuestionCount: isPro
      ? null
      : getRemainingQuestionCount(usage.data ?? [], todayKey),
    isSendRefused: refusal?.dayKey === todayKey,
    isBusy: !isLoaded || hasPendingQuestion(history.data.exchanges),
    askQuestion,
    retryLoad: () => {
      history.refetch();
      usage.refetch();
    },
  };
}
