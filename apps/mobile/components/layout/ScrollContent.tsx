import type { ReactNode } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { spacing } from "@/theme/tokens";
import { type ColumnKind, contentColumn } from "./contentColumn";

interface ScrollContentProps {
  column?: ColumnKind;
  children: ReactNode;
}

export function ScrollContent({
  column = "text",
  children,
}: ScrollContentProps): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <ScrollView
      nestedScrollEnabled
      automaticallyAdjustKeyboardInsets
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[
        contentColumn[column],
        styles.content,
        { paddingBottom: insets.bottom + spacing.lg },
      ]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, gap: spacing.md } });
