import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { InkThumbnail } from "@/components/features/ink/InkThumbnail";
import { ScrollContent, StackHeader } from "@/components/layout";
import {
  Button,
  ListGroup,
  ListRow,
  ProgressBar,
  Section,
  Text,
} from "@/components/ui";
import { openCoach, openNewNote } from "@/lib/links";
import { navigateBack } from "@/lib/navigateBack";
import type { AttemptDetail } from "@/practice/attemptDetail";
import {
  findPartStroke,
  findRelatedStrokeId,
} from "@/practice/describeFeedback";
import {
  explainMetric,
  getAdvice,
  getVerdict,
  METRICS,
} from "@/practice/describeResult";
import type { Exercise } from "@/practice/exercise";
import { FAULT_SUMMARIES } from "@/practice/faultSummaries";
import { spacing } from "@/theme/tokens";
import { getScoreColor } from "./getScoreColor";

interface AttemptDetailScreenProps {
  exercise: Exercise;
  detail: AttemptDetail;
}

export function AttemptDetailScreen({
  exercise,
  detail,
}: AttemptDetailScreenProps): ReactNode {
  const { result, partIndex, isFromMemory } = detail;
  const stroke = findPartStroke(exercise, partIndex);
  const strokeId = findRelatedStrokeId(exercise, partIndex);
  const advice = getAdvice(result, exercise.hand, isFromMemory);
  const question = result.fault
    ? FAULT_SUMMARIES[result.fault.code].question
    : "How should I practise this stroke?";

  // The sheet closes first, so that the next screen is not presented inside it.
  const leaveSheetThen = (navigate: () => void) => (): void => {
    navigateBack();
    navigate();
  };

  return (
    <ScrollContent>
      <View style={styles.header}>
        <StackHeader
          title={exercise.name}
          subtitle={isFromMemory ? "From memory" : "Traced"}
          onClose={navigateBack}
        />
      </View>
      <View accessible style={styles.row}>
        <Text variant="display" color={getScoreColor(result.score)}>
          {result.score}
        </Text>
        <Text variant="title">{getVerdict(result.score)}</Text>
      </View>
      <Text>{advice}</Text>
      {exercise.kind === "letter" && stroke && (
        <Section title="Stroke to work on">
          <ListGroup>
            <ListRow
              title={stroke.name}
              subtitle="Practise it on its own"
              leading={<InkThumbnail exerciseId={stroke.id} />}
              onPress={leaveSheetThen(() =>
                router.push(`/practice/${stroke.id}`),
              )}
            />
          </ListGroup>
        </Section>
      )}
      <ListGroup>
        {METRICS.map(({ key, name }) => {
          const score = result[key];
          return (
            <View key={key} accessible style={styles.metric}>
              <View style={styles.metricTitle}>
                <Text
                  variant="heading"
                  color={score === undefined ? "textMuted" : "textPrimary"}
                >
                  {name}
                </Text>
                <Text variant="heading">{score}</Text>
              </View>
              {score !== undefined && (
                <ProgressBar
                  fraction={score / 100}
                  color={getScoreColor(score)}
                />
              )}
              <Text variant="secondary" color="textSecondary">
                {explainMetric(key, score !== undefined, exercise.hand)}
              </Text>
            </View>
          );
        })}
      </ListGroup>
      <View style={styles.actions}>
        <Button
          label="Ask coach"
          variant="secondary"
          style={styles.action}
          onPress={() =>
            openCoach({ strokeId, question, exerciseId: exercise.id })
          }
        />
        <Button
          label="Save attempt note"
          style={styles.action}
          onPress={leaveSheetThen(() =>
            openNewNote({
              strokeId,
              focusText: `Scored ${result.score}. ${advice}`,
            }),
          )}
        />
      </View>
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  header: { marginHorizontal: -spacing.lg, marginTop: spacing.sm },
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    gap: spacing.md,
  },
  metric: { padding: spacing.md, gap: spacing.xs + spacing.xxs },
  metricTitle: { flexDirection: "row", justifyContent: "space-between" },
  actions: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  action: { flexGrow: 1 },
});
