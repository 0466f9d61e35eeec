import { type ReactNode, useEffect } from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import { useTheme } from "@/theme/ThemeProvider";
import { radius, spacing } from "@/theme/tokens";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { type Tone, tones } from "./tones";

/** An inline error or status, which a screen reader announces. */
export function Notice({
  message,
  tone = "accent",
}: {
  message: string;
  tone?: Tone;
}): ReactNode {
  const { colors } = useTheme();
  const { fill, text } = tones[tone];
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
  return (
    <View
      accessible
      role="alert"
      style={[styles.notice, { backgroundColor: colors[fill] }]}
    >
      <Icon
        name={
          tone === "accent"
            ? "alert-circle-outline"
            : "information-circle-outline"
        }
        size={20}
        color={text}
      />
      <Text variant="secondary" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: "row",
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radius.md,
  },
  message: { flex: 1 },
});
