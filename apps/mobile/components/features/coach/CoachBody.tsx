import type { ReactNode } from "react";
import type { QuestionInput } from "@/coach/exchange";
import type { Coach } from "@/coach/useCoach";
import {
  LoadingContent,
  ScrollContent,
  StateContent,
} from "@/components/layout";
import { Notice } from "@/components/ui";
import { formatCount } from "@/lib/formatCount";
import { EmptyThread } from "./EmptyThread";
import { Thread } from "./Thread";
import { UpsellCard } from "./UpsellCard";
import type { ThreadScroll } from "./useThreadScroll";

interface CoachBodyProps {
  coach: Coach;
  scroll: ThreadScroll;
  attachedStrokeId: string | null;
  onAsk: (input: QuestionInput) => void;
}

/** The area between the header and the composer, in its error, loading, empty or thread state. */
export function CoachBody({
  coach,
  scroll,
  attachedStrokeId,
  onAsk,
}: CoachBodyProps): ReactNode {
  if (coach.hasLoadError) {
    return (
      <StateContent
        title="Your questions could not be opened"
        message="They are still on this device."
        action={{ label: "Try again", onPress: coach.retryLoad }}
      />
    );
  }
  if (!coach.history) {
    return <LoadingContent />;
  }

  const { exchanges, unreadableCount } = coach.history;
  const upsellCard = coach.remainingQuestionCount === 0 && (
    <UpsellCard isSendRefused={coach.isSendRefused} />
  );
  const unreadableNotice =
    unreadableCount > 0 ? (
      <Notice
        tone="neutral"
        message={`${formatCount(unreadableCount, "earlier question")} could not be read.`}
      />
    ) : null;

  if (exchanges.length === 0) {
    return (
      <ScrollContent>
        {upsellCard}
        {unreadableNotice}
        <EmptyThread
          hasStroke={attachedStrokeId !== null}
          onAsk={(text) => onAsk({ text, strokeId: attachedStrokeId })}
        />
      </ScrollContent>
    );
  }
  return (
    <Thread
      exchanges={exchanges}
      scroll={scroll}
      isBusy={coach.isBusy}
      header={unreadableNotice}
      footer={upsellCard}
      onRetry={onAsk}
    />
  );
}
