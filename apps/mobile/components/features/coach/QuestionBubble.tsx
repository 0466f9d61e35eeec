import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { CoachMessage } from "@/coach/exchange";
import { Chip, Icon, Text } from "@/components/ui";
import { useTheme } from "@/theme/ThemeProvider";
import { radius, spacing } from "@/theme/tokens";

interface QuestionBubbleProps {
  question: CoachMessage;
  isRetryDisabled: boolean;
  onRetry: (question: CoachMessage) => void;
}

export function QuestionBubble({
  question,
  isRetryDisabled,
  onRetry,
}: QuestionBubbleProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={styles.container}>
      <View style={[styles.bubble, { backgroundColor: colors.textPrimary }]}>
        <Text
          selectable
          color="textInverse"
          aria-label={`You asked: ${question.text}`}
        >
          {question.text}
        </Text>
      </View>
      {question.status === "failed" && (
        <View style={styles.failure}>
          <Icon name="alert-circle-outline" size={18} color="accent" />
          <Text variant="caption" color="accent" style={styles.failureText}>
            Not answered, and not counted.
          </Text>
          <Chip
            text="Retry"
            trailingIcon="refresh"
            disabled={isRetryDisabled}
            onPress={() => onRetry(question)}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: "flex-end" },
  bubble: {
    maxWidth: "86%",
    paddingHorizontal: spacing.md + spacing.xxs,
    paddingVertical: spacing.sm + spacing.xxs,
    borderRadius: radius.lg,
    borderBottomRightRadius: spacing.xs,
  },
  failure: {
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
  },
  failureText: { flexShrink: 1, marginRight: spacing.xs },
});
