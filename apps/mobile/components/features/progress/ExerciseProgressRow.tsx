import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";
import { InkThumbnail } from "@/components/features/ink/InkThumbnail";
import { Card, ListRow, Text } from "@/components/ui";
import type { Exercise } from "@/practice/exercise";
import { FAULT_SUMMARIES } from "@/practice/faultSummaries";
import { getCommonestFault, getDailyScores } from "@/progress/progressMetrics";
import type { ExerciseProgress } from "@/progress/progressRecords";
import { ScoreTrend } from "./ScoreTrend";

export function ExerciseProgressRow({
  exercise,
  progress,
}: {
  exercise: Exercise;
  progress: ExerciseProgress;
}): ReactNode {
  const scores = getDailyScores(progress);
  const [firstScore, latestScore] = [scores[0], scores[scores.length - 1]];
  const fault = getCommonestFault(progress);
  const faultText = fault
    ? `Watch for ${FAULT_SUMMARIES[fault].name}`
    : "No faults so far";
  return (
    <Card isFlush>
      <ListRow
        title={exercise.name}
        subtitle={`${exercise.hand.name}\n${faultText}`}
        leading={<InkThumbnail exerciseId={exercise.id} />}
        trailing={
          <View style={{ alignItems: "flex-end" }}>
            <ScoreTrend scores={scores} />
            <Text
              variant="captionBold"
              color="textSecondary"
              maxFontSizeMultiplier={1.3}
            >
              {scores.length > 1
                ? `${firstScore} to ${latestScore}`
                : latestScore}
            </Text>
          </View>
        }
        trailingLabel={`daily average from ${firstScore} to ${latestScore}`}
        hasChevron={false}
        onPress={() => router.push(`/practice/${exercise.id}`)}
      />
    </Card>
  );
}
