import { router } from "expo-router";
import type { ReactNode } from "react";
import { FlatList, StyleSheet, View } from "react-native";
import { InkVignette } from "@/components/features/ink/InkVignette";
import {
  contentColumn,
  LoadingContent,
  StateContent,
} from "@/components/layout";
import { Card, FactCards, Notice, Text } from "@/components/ui";
import { Calendar } from "@/components/ui/Calendar";
import { formatCount } from "@/lib/formatCount";
import { findExercise } from "@/practice/exercise";
import { isMastered, sortByLatestPractice } from "@/progress/progressMetrics";
import { type Progress, useProgress } from "@/progress/useProgress";
import { spacing } from "@/theme/tokens";
import { ExerciseProgressRow } from "./ExerciseProgressRow";
import { HandMastery } from "./HandMastery";

function ProgressSummary({ progress }: { progress: Progress }): ReactNode {
  const { exercises, attemptCountByDay, unreadableCount } = progress;
  const attemptCount = [...attemptCountByDay.values()].reduce(
    (total, count) => total + count,
    0,
  );
  return (
    <View style={styles.summary}>
      {unreadableCount > 0 && (
        <Notice
          message={`${formatCount(unreadableCount, "score record")} could not be read. The rest are shown.`}
        />
      )}
      <FactCards
        variant="figures"
        facts={[
          { label: "Days", value: String(attemptCountByDay.size) },
          { label: "Attempts", value: attemptCount.toLocaleString("en-GB") },
          {
            label: "Mastered",
            value: String([...exercises.values()].filter(isMastered).length),
          },
        ]}
      />
      <Card>
        <Calendar
          markedDayKeys={[...attemptCountByDay.keys()]}
          markedLabel="practised"
        />
      </Card>
      <HandMastery exercises={exercises} />
      <Text variant="label" role="heading">
        Daily averages
      </Text>
    </View>
  );
}

export function ProgressView(): ReactNode {
  const { data: progress, isError, refetch } = useProgress();
  if (isError) {
    return (
      <StateContent
        title="Your scores could not be read"
        message="Nothing has been changed or lost."
        action={{ label: "Retry", onPress: refetch }}
      />
    );
  }
  if (!progress) return <LoadingContent label="Loading progress" />;
  if (progress.exercises.size === 0 && progress.unreadableCount === 0) {
    return (
      <StateContent
        picture={<InkVignette handId="foundational" word="begin" />}
        title="No practice yet"
        message="Trace a stroke, and your practice days, scores and habits will gather here."
        action={{
          label: "Start practising",
          onPress: () => router.navigate("/practice"),
        }}
      />
    );
  }
  return (
    <FlatList
      data={sortByLatestPractice(progress.exercises.values())}
      keyExtractor={(record) => record.exerciseId}
      renderItem={({ item }) => {
        const exercise = findExercise(item.exerciseId);
        return exercise ? (
          <ExerciseProgressRow exercise={exercise} progress={item} />
        ) : null;
      }}
      initialNumToRender={4}
      ListHeaderComponent={<ProgressSummary progress={progress} />}
      contentContainerStyle={[contentColumn.text, styles.list]}
    />
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm, paddingBottom: spacing.lg },
  summary: { gap: spacing.md },
});
