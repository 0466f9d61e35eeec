import type { ReactNode } from "react";
import { ActivityIndicator } from "react-native";
import { useTheme } from "@/theme/ThemeProvider";

/** A spinner as the whole of a screen's content. */
export function LoadingContent({
  label = "Loading",
}: {
  label?: string;
}): ReactNode {
  const { colors } = useTheme();
  return (
    <ActivityIndicator
      aria-label={label}
      color={colors.textMuted}
      style={{ flex: 1 }}
    />
  );
}
