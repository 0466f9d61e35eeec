import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { AttemptDetailScreen } from "@/components/features/canvas/AttemptDetailScreen";
import { NotFoundScreen } from "@/components/layout/NotFoundScreen";
import { parseAttemptDetail } from "@/practice/attemptDetail";
import { findExercise } from "@/practice/exercise";

export default function AttemptRoute(): ReactNode {
  const detail = parseAttemptDetail(
    useLocalSearchParams<{ detail: string }>().detail,
  );
  const exercise = detail && findExercise(detail.exerciseId);
  return detail && exercise ? (
    <AttemptDetailScreen exercise={exercise} detail={detail} />
  ) : (
    <NotFoundScreen />
  );
}
