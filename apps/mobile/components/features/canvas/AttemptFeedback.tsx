import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Card, Icon, Text, Touchable } from "@/components/ui";
import { openAttemptDetail } from "@/practice/attemptDetail";
import { describeFeedback } from "@/practice/describeFeedback";
import type { Exercise } from "@/practice/exercise";
import type { Feedback } from "@/practice/getFeedback";
import { useProgress } from "@/progress/useProgress";
import { spacing } from "@/theme/tokens";
import { FEEDBACK_FONT_SCALE, feedbackCard } from "./feedbackCard";
import { getScoreColor } from "./getScoreColor";
import { MetricRow } from "./MetricRow";

interface AttemptFeedbackProps {
  exercise: Exercise;
  feedback: Feedback;
  isCompact: boolean;
}

/** The score and the one correction for the latest attempt. It opens the details. */
export function AttemptFeedback({
  exercise,
  feedback,
  isCompact,
}: AttemptFeedbackProps): ReactNode {
  const progress = useProgress().data?.exercises.get(exercise.id);
  const { score } = feedback.result;
  const { title, partNote, advice, shortAdvice } = describeFeedback(
    feedback,
    exercise,
  );
  const history =
    progress &&
    `Best so far ${progress.bestScore} · attempt ${progress.attemptCount}`;
  const textProps = {
    numberOfLines: 1,
    maxFontSizeMultiplier: FEEDBACK_FONT_SCALE[isCompact ? "compact" : "full"],
  };
  const summary = (
    <>
      <Text
        {...textProps}
        variant={isCompact ? "title" : "display"}
        color={getScoreColor(score)}
      >
        {score}
      </Text>
      <View style={styles.titles}>
        <Text {...textProps} variant="heading">
          {isCompact ? shortAdvice : title}
        </Text>
        {!isCompact && (
          <Text {...textProps} variant="caption" color="textSecondary">
            {partNote ?? history}
          </Text>
        )}
      </View>
      <Icon name="chevron-up" size={20} color="textMuted" />
    </>
  );
  return (
    <Touchable
      label={`Score ${score}. ${title}. ${advice} Show details`}
      onPress={() => openAttemptDetail(exercise.id, feedback)}
    >
      {isCompact ? (
        <Card style={feedbackCard.compact}>{summary}</Card>
      ) : (
        <Card style={feedbackCard.full}>
          <View style={styles.row}>{summary}</View>
          <Text {...textProps} numberOfLines={2} style={styles.advice}>
            {advice}
          </Text>
          <MetricRow feedback={feedback} />
        </Card>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  titles: { flex: 1 },
  advice: { fontSize: 17, lineHeight: 22 },
});
