import { hands } from "@ductus/content";
import { type ReactNode, useRef } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { Chip } from "@/components/ui";
import { spacing } from "@/theme/tokens";

/** Leaves part of the previous chip in view, to show that the row scrolls. */
const SCROLL_MARGIN = 56;

interface HandChipsProps {
  selectedHandId: string;
  onSelect: (handId: string) => void;
}

export function HandChips({
  selectedHandId,
  onSelect,
}: HandChipsProps): ReactNode {
  const scrollView = useRef<ScrollView>(null);
  return (
    <ScrollView
      ref={scrollView}
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.row}
      contentContainerStyle={styles.chips}
    >
      {hands.map((hand) => (
        <Chip
          key={hand.id}
          text={hand.name}
          isSelected={hand.id === selectedHandId}
          onPress={() => onSelect(hand.id)}
          onLayout={({ nativeEvent }) => {
            if (hand.id === selectedHandId)
              scrollView.current?.scrollTo({
                x: Math.max(nativeEvent.layout.x - SCROLL_MARGIN, 0),
              });
          }}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, marginHorizontal: -spacing.lg },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
