import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { spacing } from "@/theme/tokens";
import { Card } from "./Card";
import { Text } from "./Text";

/** Above this font scale the cards stack, so that words are not broken. */
const MAX_ROW_FONT_SCALE = 1.2;

interface FactCardsProps {
  facts: readonly { label: string; value: string }[];
  /** Figures are short and bold, and their cards fit their labels. Prose shares the row equally. */
  variant: "figures" | "prose";
}

export function FactCards({ facts, variant }: FactCardsProps): ReactNode {
  const isRow = useWindowDimensions().fontScale <= MAX_ROW_FONT_SCALE;
  return (
    <View style={[styles.cards, isRow && styles.row]}>
      {facts.map(({ label, value }) => (
        <Card
          key={label}
          accessible
          style={[styles.card, isRow && styles[variant]]}
        >
          <Text variant="label">{label}</Text>
          <Text variant={variant === "figures" ? "heading" : "body"}>
            {value}
          </Text>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  cards: { gap: spacing.sm },
  row: { flexDirection: "row", flexWrap: "wrap" },
  card: { gap: spacing.xs, padding: spacing.md },
  figures: { flexGrow: 1, paddingRight: spacing.xs },
  prose: { flex: 1 },
});
