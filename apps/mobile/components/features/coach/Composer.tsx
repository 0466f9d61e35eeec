import { getHandOf } from "@ductus/content";
import { type ReactNode, useState } from "react";
import { Keyboard, StyleSheet, View } from "react-native";
import { getRemainingLength, isValidQuestion } from "@/coach/draft";
import type { Draft } from "@/coach/useDraft";
import { contentColumn } from "@/components/layout";
import { Chip, IconButton, Text, TextField, Touchable } from "@/components/ui";
import { formatCount } from "@/lib/formatCount";
import { MIN_TOUCH_SIZE, spacing } from "@/theme/tokens";

/** The length counter appears this many characters before the limit. */
const LENGTH_WARNING_THRESHOLD = 50;
/** About four lines, in points; a longer question scrolls, leaving room for the keyboard. */
const MAX_FIELD_HEIGHT = 120;

interface ComposerProps {
  draft: Draft;
  isBusy: boolean;
  onSend: () => void;
}

function LengthCounter({
  remainingLength,
}: {
  remainingLength: number;
}): ReactNode {
  const isTooLong = remainingLength < 0;
  const count = formatCount(Math.abs(remainingLength), "character");
  return (
    <Text
      variant="caption"
      color={isTooLong ? "accent" : "textMuted"}
      aria-live="polite"
    >
      {isTooLong ? `Too long to send. Remove ${count}.` : `${count} left`}
    </Text>
  );
}

export function Composer({ draft, isBusy, onSend }: ComposerProps): ReactNode {
  const [isFocused, setIsFocused] = useState(false);
  const { text, stroke } = draft;
  const remainingLength = getRemainingLength(text);
  const canSend = !isBusy && isValidQuestion(text);
  const strokeTitle = stroke && `${stroke.name} · ${getHandOf(stroke).name}`;
  return (
    <View style={[contentColumn.text, styles.composer]}>
      {strokeTitle && (
        <View style={styles.attachment}>
          <Chip
            text={strokeTitle}
            label={`Remove attached stroke: ${strokeTitle}`}
            trailingIcon="close"
            onPress={draft.detachStroke}
          />
        </View>
      )}
      {remainingLength <= LENGTH_WARNING_THRESHOLD && (
        <LengthCounter remainingLength={remainingLength} />
      )}
      <View style={styles.row}>
        <TextField
          label="Your question"
          placeholder="Ask about a stroke"
          multiline
          returnKeyType="send"
          submitBehavior="blurAndSubmit"
          // react-native-web reads only this older name for submitBehavior.
          blurOnSubmit
          value={text}
          isInvalid={remainingLength < 0}
          onChangeText={draft.setText}
          onSubmitEditing={canSend ? onSend : undefined}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          containerStyle={styles.field}
          style={styles.input}
          trailing={
            isFocused && (
              <Touchable
                label="Done"
                onPress={Keyboard.dismiss}
                style={styles.done}
              >
                <Text
                  variant="secondaryBold"
                  color="textSecondary"
                  maxFontSizeMultiplier={1.3}
                >
                  Done
                </Text>
              </Touchable>
            )
          }
        />
        <IconButton
          icon="arrow-up"
          label="Send"
          variant="filled"
          disabled={!canSend}
          onPress={onSend}
          style={styles.send}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  composer: {
    gap: spacing.xs,
    paddingVertical: spacing.sm,
  },
  attachment: { alignItems: "flex-start" },
  row: { flexDirection: "row", alignItems: "flex-end", gap: spacing.sm },
  field: { flex: 1, alignItems: "flex-end" },
  input: { maxHeight: MAX_FIELD_HEIGHT, lineHeight: 22 },
  done: {
    minHeight: MIN_TOUCH_SIZE + spacing.xxs,
    justifyContent: "center",
    paddingLeft: spacing.xs,
    paddingRight: spacing.md,
  },
  send: { marginBottom: spacing.xxs },
});
