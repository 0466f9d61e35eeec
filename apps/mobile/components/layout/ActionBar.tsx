import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Divider } from "@/components/ui";
import { spacing } from "@/theme/tokens";
import { contentColumn } from "./contentColumn";

/** A screen's main buttons, fixed above the home bar. They wrap under large fonts. */
export function ActionBar({ children }: { children: ReactNode }): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <View style={{ paddingBottom: Math.max(insets.bottom, spacing.md) }}>
      <Divider />
      <View style={[contentColumn.text, styles.buttons]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: {
    flexDirection: "row",
    flexWrap: "wrap",
    gap: spacing.sm,
    paddingTop: spacing.md,
  },
});
