import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Card, IconTile, Text } from "@/components/ui";
import type { Exercise } from "@/practice/exercise";
import { spacing } from "@/theme/tokens";
import { FEEDBACK_FONT_SCALE, feedbackCard } from "./feedbackCard";

interface AttemptPromptProps {
  exercise: Exercise;
  isGuideVisible: boolean;
  isCompact: boolean;
}

/** Stands in the feedback's position until the first attempt. */
export function AttemptPrompt({
  exercise,
  isGuideVisible,
  isCompact,
}: AttemptPromptProps): ReactNode {
  const title = isGuideVisible
    ? "Start at the red dot"
    : "Write it from memory";
  if (isCompact) {
    return (
      <Card style={feedbackCard.compact}>
        <Text
          color="textSecondary"
          numberOfLines={1}
          maxFontSizeMultiplier={FEEDBACK_FONT_SCALE.compact}
        >
          {title}
        </Text>
      </Card>
    );
  }
  const tracingHint =
    exercise.parts.length > 1
      ? "Trace the strokes in their numbered order. Each one gets a correction."
      : "Trace the dashed line in one movement. Lift to get a score and one correction.";
  return (
    <Card style={[feedbackCard.full, styles.prompt]}>
      <IconTile
        icon={isGuideVisible ? "pencil-outline" : "eye-off-outline"}
        tone="accent"
      />
      <Text variant="heading" maxFontSizeMultiplier={FEEDBACK_FONT_SCALE.full}>
        {title}
      </Text>
      <Text
        variant="secondary"
        color="textSecondary"
        maxFontSizeMultiplier={FEEDBACK_FONT_SCALE.full}
        style={styles.centered}
      >
        {isGuideVisible
          ? tracingHint
          : "Start anywhere along the line. The model appears behind your ink afterwards."}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  prompt: { alignItems: "center", justifyContent: "center", gap: spacing.xs },
  centered: { textAlign: "center", maxWidth: 300 },
});
