import type { ReactNode } from "react";
import { Keyboard, StyleSheet } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import type { QuestionInput } from "@/coach/exchange";
import { FREE_DAILY_QUESTION_COUNT } from "@/coach/usage";
import { type Coach, type SendResult, useCoach } from "@/coach/useCoach";
import { useDraft } from "@/coach/useDraft";
import type { DraftPrefill } from "@/coach/useDraftPrefill";
import { Screen, TabHeader } from "@/components/layout";
import { Divider } from "@/components/ui";
import { CoachBody } from "./CoachBody";
import { Composer } from "./Composer";
import { ReturnLink } from "./ReturnLink";
import { useReplyAnnouncement } from "./useReplyAnnouncement";
import { useThreadScroll } from "./useThreadScroll";

function getSubtitle({ history, remainingQuestionCount }: Coach): string {
  return history && remainingQuestionCount !== null
    ? `${remainingQuestionCount} of ${FREE_DAILY_QUESTION_COUNT} questions left today`
    : "Ask why a stroke goes wrong";
}

export function CoachScreen({ prefill }: { prefill: DraftPrefill }): ReactNode {
  const coach = useCoach();
  const draft = useDraft(prefill);
  const scroll = useThreadScroll();
  useReplyAnnouncement(coach.history?.exchanges.at(-1));
  const strokeId = draft.stroke?.id ?? null;

  const askQuestion = (input: QuestionInput): SendResult => {
    // iOS commits a pending autocorrection on blur, so the field is cleared first.
    requestAnimationFrame(Keyboard.dismiss);
    scroll.scrollToEnd();
    return coach.askQuestion(input);
  };
  const sendDraft = (): void => {
    if (askQuestion({ text: draft.text, strokeId }) === "accepted")
      draft.setText("");
  };

  return (
    <Screen>
      {/* As a direct child of Screen, its frame is in window coordinates and ends at the tab bar, so the padding excludes the bar's height. */}
      <KeyboardAvoidingView behavior="padding" style={styles.content}>
        <TabHeader title="Coach" subtitle={getSubtitle(coach)} />
        <ReturnLink linkedExerciseId={prefill.exerciseId} />
        <CoachBody
          coach={coach}
          scroll={scroll}
          attachedStrokeId={strokeId}
          onAsk={askQuestion}
        />
        <Divider />
        <Composer draft={draft} isBusy={coach.isBusy} onSend={sendDraft} />
      </KeyboardAvoidingView>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
