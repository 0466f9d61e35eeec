import { router } from "expo-router";
import { type ReactNode, useState } from "react";
import { View } from "react-native";
import { contentColumn } from "@/components/layout";
import { Chip } from "@/components/ui";
import { findExercise } from "@/practice/exercise";

/** Leads back to the canvas that opened the coach. It stays, after the link's params are cleared, until it is used. */
export function ReturnLink({
  linkedExerciseId,
}: {
  linkedExerciseId?: string;
}): ReactNode {
  const [exerciseId, setExerciseId] = useState("");
  if (linkedExerciseId && linkedExerciseId !== exerciseId)
    setExerciseId(linkedExerciseId);
  const exercise = findExercise(exerciseId);
  if (!exercise) return null;
  return (
    <View style={[contentColumn.text, { alignItems: "flex-start" }]}>
      <Chip
        text={`Back to ${exercise.name}`}
        trailingIcon="chevron-forward"
        onPress={() => {
          setExerciseId("");
          router.push(`/practice/${exercise.id}`);
        }}
      />
    </View>
  );
}
