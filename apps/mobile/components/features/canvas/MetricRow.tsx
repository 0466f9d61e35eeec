import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { ProgressBar, Text } from "@/components/ui";
import { METRICS } from "@/practice/describeResult";
import type { Feedback } from "@/practice/getFeedback";
import { spacing } from "@/theme/tokens";
import { FEEDBACK_FONT_SCALE } from "./feedbackCard";
import { getScoreColor } from "./getScoreColor";

export function MetricRow({ feedback }: { feedback: Feedback }): ReactNode {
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
                maxFontSizeMultiplier={FEEDBACK_FONT_SCALE.full}
              >
                {name}
              </Text>
              <Text
                variant="captionBold"
                maxFontSizeMultiplier={FEEDBACK_FONT_SCALE.full}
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

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: spacing.md },
  metric: { flex: 1, gap: spacing.xs },
  metricText: { flexDirection: "row", justifyContent: "space-between" },
});
