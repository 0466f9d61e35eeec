import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Icon, Text } from "@/components/ui";
import { useLatestNote } from "@/journal/useLatestNote";
import type { Exercise } from "@/practice/exercise";
import { spacing } from "@/theme/tokens";

export function LatestNoteLine({
  exercise,
}: {
  exercise: Exercise;
}): ReactNode {
  const note = useLatestNote(
    exercise.parts.flatMap((part) => part.strokeId ?? []),
  );
  if (!note) return null;
  return (
    <View style={styles.line}>
      <Icon name="journal-outline" size={17} color="accent" />
      <Text
        variant="secondary"
        color="textSecondary"
        numberOfLines={1}
        maxFontSizeMultiplier={1.4}
        style={styles.text}
      >
        Your note: {note.focusText}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
  },
  text: { flex: 1 },
});
