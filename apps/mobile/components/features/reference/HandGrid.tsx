import type { Hand } from "@ductus/content";
import { clamp } from "@ductus/stroke-engine";
import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { getCellWidth, useContentWidth } from "@/components/layout";
import { spacing } from "@/theme/tokens";
import { HandCard } from "./HandCard";

/** Two columns on any phone, and up to five on a tablet. */
const MIN_CARD_WIDTH = { phone: 136, tablet: 200, shareOfRow: 0.36 };

export function HandGrid({ hands }: { hands: readonly Hand[] }): ReactNode {
  const { fontScale } = useWindowDimensions();
  const rowWidth = useContentWidth("grid");
  const minWidth = clamp(
    rowWidth * MIN_CARD_WIDTH.shareOfRow,
    MIN_CARD_WIDTH.phone,
    MIN_CARD_WIDTH.tablet,
  );
  const cardWidth = getCellWidth(
    rowWidth,
    minWidth * Math.max(fontScale, 1),
    spacing.md,
  );
  return (
    <View style={styles.grid}>
      {hands.map((hand) => (
        <HandCard key={hand.id} hand={hand} width={cardWidth} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", gap: spacing.md },
});
