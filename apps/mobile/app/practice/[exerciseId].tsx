import { useLocalSearchParams } from "expo-router";
import { type ReactNode, useMemo } from "react";
import { CanvasScreen } from "@/components/features/canvas/CanvasScreen";
import { NotFoundScreen } from "@/components/layout/NotFoundScreen";
import { findExercise } from "@/practice/exercise";

export default function CanvasRoute(): ReactNode {
  const { exerciseId } = useLocalSearchParams<{ exerciseId: string }>();
  const exercise = useMemo(() => findExercise(exerciseId), [exerciseId]);
  return exercise ? (
    <CanvasScreen key={exercise.id} exercise={exercise} />
  ) : (
    <NotFoundScreen />
  );
}
