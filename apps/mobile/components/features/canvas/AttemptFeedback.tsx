import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import {
  Card,
  Icon,
  IconTile,
  ProgressBar,
  Text,
  Touchable,
} from "@/components/ui";
import { openAttemptDetail } from "@/practice/attemptDetail";
import { describeFeedback } from "@/practice/describeFeedback";
import { METRICS } from "@/practice/describeResult";
import type { Exercise } from "@/practice/exercise";
import type { Feedback } from "@/practice/getFeedback";
import { useProgress } from "@/progress/useProgress";
import { spacing } from "@/theme/tokens";
import { getScoreColor } from "./getScoreColor";

/** The card's height is fixed, so that a result never moves the canvas. */
const HEIGHT = { full: 160, compact: 52 };
const MAX_FONT_SCALE = { full: 1.1, compact: 1.5 };

interface AttemptFeedbackProps {
  exercise: Exercise;
  feedback: Feedback | null;
  isGuideVisible: boolean;
  isCompact: boolean;
}

function AttemptPrompt({
  exercise,
  isGuideVisible,
  isCompact,
}: AttemptFeedbackProps): ReactNode {
  const title = isGuideVisible
    ? "Start at the red dot"
    : "Write it from memory";
  if (isCompact) {
    return (
      <Card style={styles.compact}>
        <Text
          color="textSecondary"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_FONT_SCALE.compact}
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
    <Card style={[styles.full, styles.prompt]}>
      <IconTile
        icon={isGuideVisible ? "pencil-outline" : "eye-off-outline"}
        tone="accent"
      />
      <Text variant="heading" maxFontSizeMultiplier={MAX_FONT_SCALE.full}>
        {title}
      </Text>
      <Text
        variant="secondary"
        color="textSecondary"
        maxFontSizeMultiplier={MAX_FONT_SCALE.full}
        style={styles.centered}
      >
        {isGuideVisible
          ? tracingHint
          : "Start anywhere along the line. The model appears behind your ink afterwards."}
      </Text>
    </Card>
  );
}

function MetricRow({ feedback }: { feedback: Feedback }): ReactNode {
  return (
    <View style={styles.row}>
      {METRICS.map(({ key, name }) => {
        const score = feedback.result[key];
        if (score === undefined) return null;
        return (
          <View key={key} style={styles.metric}>
            <View style={styles.metricText}>
              <Text
                variant="caption"
                color="textSecondary"
                maxFontSizeMultiplier={MAX_FONT_SCALE.full}
              >
                {name}
              </Text>
              <Text
                variant="captionBold"
                maxFontSizeMultiplier={MAX_FONT_SCALE.full}
              >
                {score}
              </Text>
            </View>
            <ProgressBar fraction={score / 100} color={getScoreColor(score)} />
          </View>
        );
      })}
    </View>
  );
}

/** The score and the one correction for the latest attempt. It opens the details. */
export function AttemptFeedback(props: AttemptFeedbackProps): ReactNode {
  const { exercise, feedback, isCompact } = props;
  const progress = useProgress().data?.exercises.get(exercise.id);
  if (!feedback) return <AttemptPrompt {...props} />;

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
    maxFontSizeMultiplier: MAX_FONT_SCALE[isCompact ? "compact" : "full"],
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
        <Card style={styles.compact}>{summary}</Card>
      ) : (
        <Card style={styles.full}>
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
  full: { height: HEIGHT.full, justifyContent: "space-between", gap: 0 },
  compact: {
    height: HEIGHT.compact,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingVertical: 0,
  },
  prompt: { alignItems: "center", justifyContent: "center", gap: spacing.xs },
  centered: { textAlign: "center", maxWidth: 300 },
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  titles: { flex: 1 },
  advice: { fontSize: 17, lineHeight: 22 },
  metric: { flex: 1, gap: spacing.xs },
  metricText: { flexDirection: "row", justifyContent: "space-between" },
});
