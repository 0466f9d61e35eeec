import type { ReactNode } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";
import { useTheme } from "@/theme/ThemeProvider";
import { radius, spacing } from "@/theme/tokens";

interface CardProps extends ViewProps {
  /** Lets the content reach the border, as pictures and rows do. */
  isFlush?: boolean;
}

export function Card({
  isFlush = false,
  style,
  ...props
}: CardProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.card,
        !isFlush && styles.padded,
        { backgroundColor: colors.surface, borderColor: colors.border },
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.md, borderWidth: 1, overflow: "hidden" },
  padded: { padding: spacing.md + spacing.xxs, gap: spacing.sm },
});
