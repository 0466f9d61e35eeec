import { useQuery, useQueryClient } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { hasPendingQuestion } from "@/coach/exchange";
import { type CoachHistory, clearHistory, historyQuery } from "@/coach/history";
import { IconTile, ListRow, useToast } from "@/components/ui";
import { formatCount } from "@/lib/formatCount";
import { useServices } from "@/services/ServicesContext";

function countQuestions(history: CoachHistory): number {
  return history.exchanges.length + history.unreadableCount;
}

function describeHistory(history: CoachHistory): string {
  if (hasPendingQuestion(history.exchanges)) return "Waiting for an answer";
  if (countQuestions(history) === 0) return "No questions to clear";
  return `${formatCount(countQuestions(history), "question")} on this device`;
}

export function ClearCoachHistoryRow(): ReactNode {
  const { requestConfirmation } = useServices();
  const queryClient = useQueryClient();
  const showToast = useToast();
  const history = useQuery(historyQuery).data;

  const confirmAndClear = async (): Promise<void> => {
    const isConfirmed = await requestConfirmation({
      title: "Clear coach history?",
      message:
        "Your questions and their answers will be deleted from this device. Today’s question count stays the same.",
      confirmLabel: "Clear",
      cancelLabel: "Cancel",
    });
    if (!isConfirmed) return;
    try {
      await clearHistory(queryClient);
      showToast({ message: "Coach history cleared" });
    } catch {
      showToast({ message: "Coach history could not be cleared. Try again." });
    }
  };

  return (
    <ListRow
      title="Clear coach history"
      subtitle={history && describeHistory(history)}
      leading={<IconTile icon="trash-outline" tone="accent" />}
      hasChevron={false}
      // A pending reply would write its question back after the removal.
      disabled={
        !history ||
        countQuestions(history) === 0 ||
        hasPendingQuestion(history.exchanges)
      }
      onPress={confirmAndClear}
    />
  );
}
