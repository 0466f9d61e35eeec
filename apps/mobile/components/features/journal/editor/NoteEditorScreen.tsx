import { type ReactNode, useRef } from "react";
import { Keyboard, StyleSheet, View } from "react-native";
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from "react-native-keyboard-controller";
import { useReducedMotion } from "react-native-reanimated";
import { contentColumn, Screen, StackHeader } from "@/components/layout";
import type { JournalNote } from "@/journal/JournalNote";
import type { NotePrefill } from "@/journal/NoteDraft";
import { useNoteEditor } from "@/journal/useNoteEditor";
import { useLayoutSize } from "@/lib/useLayoutSize";
import { spacing } from "@/theme/tokens";
import { DateField } from "./DateField";
import { EditorActions } from "./EditorActions";
import { FocusTextField } from "./FocusTextField";
import { RatingField } from "./RatingField";
import { StrokeField } from "./StrokeField";

interface NoteEditorScreenProps {
  /** Omit for a new note. */
  storedNote?: JournalNote | null;
  prefill?: NotePrefill;
}

export function NoteEditorScreen({
  storedNote = null,
  prefill = {},
}: NoteEditorScreenProps): ReactNode {
  const editor = useNoteEditor(storedNote, prefill);
  const { draft, updateDraft } = editor;
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const [actionsSize, handleActionsLayout] = useLayoutSize();
  const isMotionReduced = useReducedMotion();
  return (
    <Screen>
      <View onTouchEnd={Keyboard.dismiss}>
        <StackHeader title={storedNote ? "Edit note" : "New note"} />
      </View>
      <KeyboardAwareScrollView
        ref={scrollRef}
        bottomOffset={(actionsSize?.height ?? 0) + spacing.xl}
        // A tap that no control handles dismisses the keyboard.
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[contentColumn.text, styles.fields]}
      >
        <StrokeField
          subject={draft.subject}
          onChange={(subject) => updateDraft({ subject })}
        />
        <FocusTextField
          text={draft.focusText}
          onChange={(focusText) => updateDraft({ focusText })}
        />
        <RatingField
          rating={draft.rating}
          onChange={(rating) => updateDraft({ rating })}
        />
        <DateField
          dayKey={draft.practiceDate}
          onChange={(practiceDate) => updateDraft({ practiceDate })}
          onExpand={() =>
            scrollRef.current?.scrollToEnd({ animated: !isMotionReduced })
          }
        />
      </KeyboardAwareScrollView>
      <EditorActions
        editor={editor}
        canDelete={storedNote !== null}
        onLayout={handleActionsLayout}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.md, paddingBottom: spacing.lg },
});
