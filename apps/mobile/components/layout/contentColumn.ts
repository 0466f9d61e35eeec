import { StyleSheet } from "react-native";
import { maxContentWidth, spacing } from "@/theme/tokens";

const column = {
  width: "100%",
  alignSelf: "center",
  paddingHorizontal: spacing.lg,
} as const;

/** The centered, padded column that a screen's content sits in. */
export const contentColumn = StyleSheet.create({
  text: { ...column, maxWidth: maxContentWidth.text },
  grid: { ...column, maxWidth: maxContentWidth.grid },
});

export type ColumnKind = keyof typeof contentColumn;
