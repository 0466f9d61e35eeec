import type { ReactNode } from "react";
import { Keyboard, StyleSheet } from "react-native";
import { Section, Text, TextField } from "@/components/ui";
import {
  getFocusTextLength,
  MAX_FOCUS_TEXT_LENGTH,
} from "@/journal/JournalNote";
import { formatCount } from "@/lib/formatCount";

/** The counter appears this many characters before the limit. */
const COUNTER_THRESHOLD = 200;

interface FocusTextFieldProps {
  text: string;
  onChange: (text: string) => void;
}

/** Has no `maxLength`, which would cut pasted text and count an emoji twice. */
export function FocusTextField({
  text,
  onChange,
}: FocusTextFieldProps): ReactNode {
  const remainingLength = MAX_FOCUS_TEXT_LENGTH - getFocusTextLength(text);
  const isTooLong = remainingLength < 0;
  return (
    <Section title="Focus next time">
      <TextField
        label="Focus next time"
        placeholder="What will you watch for when you next practise this stroke?"
        value={text}
        onChangeText={onChange}
        isInvalid={isTooLong}
        multiline
        enterKeyHint="done"
        submitBehavior="blurAndSubmit"
        onSubmitEditing={Keyboard.dismiss}
        style={styles.input}
      />
      {remainingLength <= COUNTER_THRESHOLD && (
        <Text
          variant="caption"
          color={isTooLong ? "accent" : "textMuted"}
          aria-live="polite"
        >
          {isTooLong
            ? `Too long to save. Remove ${formatCount(-remainingLength, "character")}.`
            : `${formatCount(remainingLength, "character")} left`}
        </Text>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  // The maximum keeps the counter near the caret; longer text scrolls inside the field.
  input: {
    minHeight: 140,
    maxHeight: 240,
    lineHeight: 24,
    textAlignVertical: "top",
  },
});
