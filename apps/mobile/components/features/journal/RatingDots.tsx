import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { MAX_RATING } from "@/journal/JournalNote";
import { useTheme } from "@/theme/ThemeProvider";
import { radius, spacing } from "@/theme/tokens";

const DOT_SIZE = 8;
const DOT_RATINGS = Array.from({ length: MAX_RATING }, (_, index) => index + 1);

/** Decorative; the row around it speaks the rating. */
export function RatingDots({ rating }: { rating: number }): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.dots}>
      {DOT_RATINGS.map((dotRating) => (
        <View
          key={dotRating}
          style={[
            styles.dot,
            {
              backgroundColor:
                dotRating <= rating ? colors.accent : colors.gridLine,
            },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  dots: { flexDirection: "row", gap: spacing.xxs + 1 },
  dot: { width: DOT_SIZE, height: DOT_SIZE, borderRadius: radius.full },
});
