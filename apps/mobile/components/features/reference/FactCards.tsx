import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { Card, Text } from "@/components/ui";
import { spacing } from "@/theme/tokens";

/** Above this font scale the cards stack, so that words are not broken. */
const MAX_ROW_FONT_SCALE = 1.3;

export function FactCards({
  facts,
}: {
  facts: readonly { label: string; value: string }[];
}): ReactNode {
  const isRow = useWindowDimensions().fontScale <= MAX_ROW_FONT_SCALE;
  return (
    <View style={[styles.cards, isRow && styles.row]}>
      {facts.map(({ label, value }) => (
        <Card
          key={label}
          accessible
          style={[styles.card, isRow && styles.rowCard]}
        >
          <Text variant="label">{label}</Text>
          <Text>{value}</Text>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  cards: { gap: spacing.sm },
  row: { flexDirection: "row" },
  card: { gap: spacing.xs, padding: spacing.md },
  rowCard: { flex: 1 },
});
