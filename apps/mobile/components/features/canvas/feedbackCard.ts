import { StyleSheet } from "react-native";
import { spacing } from "@/theme/tokens";

/** The card under the canvas has a fixed height, so that a result never moves the canvas. */
export const feedbackCard = StyleSheet.create({
  full: { height: 160, justifyContent: "space-between", gap: 0 },
  compact: {
    height: 52,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingVertical: 0,
  },
});

/** The largest font scale that fits those heights. */
export const FEEDBACK_FONT_SCALE = { full: 1.1, compact: 1.5 };
