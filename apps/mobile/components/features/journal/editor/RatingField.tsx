import type { ReactNode } from "react";
import { Keyboard, StyleSheet, View } from "react-native";
import { Card, Section, Text, Touchable } from "@/components/ui";
import { MAX_RATING } from "@/journal/JournalNote";
import { useTheme } from "@/theme/ThemeProvider";
import { radius, spacing } from "@/theme/tokens";

const RATING_NAMES = ["Rough", "Shaky", "Fair", "Good", "Great"];
const DOT_SIZE = 24;

interface RatingFieldProps {
  rating: number | null;
  onChange: (rating: number | null) => void;
}

export function RatingField({ rating, onChange }: RatingFieldProps): ReactNode {
  const { colors } = useTheme();
  const filledDot = { backgroundColor: colors.accent };
  const emptyDot = { borderWidth: 1.5, borderColor: colors.guide };
  return (
    <Section title="How it went">
      <Card
        isFlush
        role="radiogroup"
        aria-label="How it went"
        style={styles.options}
      >
        {RATING_NAMES.map((name, index) => {
          const value = index + 1;
          const isSelected = value === rating;
          const isFilled = rating !== null && value <= rating;
          return (
            <Touchable
              key={name}
              role="radio"
              label={`${value} of ${MAX_RATING}, ${name}`}
              aria-checked={isSelected}
              onPress={() => {
                Keyboard.dismiss();
                onChange(isSelected ? null : value);
              }}
              style={styles.option}
            >
              <View style={[styles.dot, isFilled ? filledDot : emptyDot]} />
              <Text
                variant={isSelected ? "captionBold" : "caption"}
                color={isSelected ? "textPrimary" : "textSecondary"}
                maxFontSizeMultiplier={1.3}
              >
                {name}
              </Text>
            </Touchable>
          );
        })}
      </Card>
      <Text variant="caption" color="textMuted">
        {rating === null ? "Optional" : "Tap the rating again to remove it"}
      </Text>
    </Section>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: "row" },
  option: {
    flex: 1,
    alignItems: "center",
    gap: spacing.xs,
    paddingVertical: spacing.md,
  },
  dot: { width: DOT_SIZE, height: DOT_SIZE, borderRadius: radius.full },
});
