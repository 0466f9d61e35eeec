import type { ReactNode } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { Text } from "@/components/ui";
import { useTheme } from "@/theme/ThemeProvider";
import { spacing } from "@/theme/tokens";

export function PendingReply(): ReactNode {
  const { colors } = useTheme();
  return (
    <View accessible aria-busy style={styles.row}>
      <ActivityIndicator aria-hidden color={colors.textMuted} />
      <Text variant="secondary" color="textSecondary" style={styles.text}>
        Finding an answer…
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingVertical: spacing.sm,
  },
  text: { flexShrink: 1 },
});
