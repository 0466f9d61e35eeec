import type { Hand } from "@ductus/content";
import type { ReactNode } from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import { Card, IconButton, Text } from "@/components/ui";
import { describeBodyHeight, formatMm, getSizeScale } from "@/sheets/sizeScale";
import { spacing } from "@/theme/tokens";

interface SizeStepperProps {
  hand: Hand;
  sizeMm: number;
  onChange: (sizeMm: number) => void;
}

/** Holds the widest value, so that the buttons stay under the thumb. */
const VALUE_MIN_WIDTH = 68;

export function SizeStepper({
  hand,
  sizeMm,
  onChange,
}: SizeStepperProps): ReactNode {
  const { name, sizesMm, defaultSizeMm } = getSizeScale(hand);
  const sizeIndex = sizesMm.indexOf(sizeMm);
  const selectSize = (index: number): void => {
    onChange(sizesMm[index]);
    AccessibilityInfo.announceForAccessibility(formatMm(sizesMm[index]));
  };
  return (
    <Card isFlush style={styles.card}>
      <View style={styles.names}>
        <Text variant="secondaryBold">{name}</Text>
        <Text variant="caption" color="textSecondary">
          {describeBodyHeight(hand, sizeMm) ??
            `Suggested: ${formatMm(defaultSizeMm)}`}
        </Text>
      </View>
      <View style={styles.stepper}>
        <IconButton
          icon="remove"
          variant="outlined"
          label={`Smaller ${name.toLowerCase()}`}
          disabled={sizeIndex === 0}
          onPress={() => selectSize(sizeIndex - 1)}
        />
        <Text variant="heading" style={styles.value}>
          {formatMm(sizeMm)}
        </Text>
        <IconButton
          icon="add"
          variant="outlined"
          label={`Larger ${name.toLowerCase()}`}
          disabled={sizeIndex === sizesMm.length - 1}
          onPress={() => selectSize(sizeIndex + 1)}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    padding: spacing.sm,
    paddingLeft: spacing.md,
  },
  names: { flexGrow: 1 },
  stepper: { flexDirection: "row", alignItems: "center" },
  value: { minWidth: VALUE_MIN_WIDTH, textAlign: "center" },
});
