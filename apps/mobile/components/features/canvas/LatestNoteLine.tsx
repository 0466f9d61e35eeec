import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Icon, Text } from "@/components/ui";
import { useStrokeNotes } from "@/journal/useStrokeNotes";
import { spacing } from "@/theme/tokens";

export function LatestNoteLine({ strokeId }: { strokeId: string }): ReactNode {
  const note = useStrokeNotes(strokeId).at(0);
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
