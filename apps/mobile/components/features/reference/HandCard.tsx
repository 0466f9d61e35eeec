import type { Hand } from "@ductus/content";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { InkPicture } from "@/components/features/ink/InkPicture";
import { Card, Text, Touchable } from "@/components/ui";
import { getWordFigure } from "@/practice/exercise";
import { describeHand } from "@/reference/describeHand";
import { spacing } from "@/theme/tokens";

const MIN_ONE_LINE_WIDTH = 160;
const SPECIMEN_ASPECT_RATIO = 0.58;
const SPECIMEN_UNIT_RATIO = { ruled: 0.5, dots: 0.6, square: 0.9 };

export function HandCard({
  hand,
  width,
}: {
  hand: Hand;
  width: number;
}): ReactNode {
  const specimenHeight = Math.round(width * SPECIMEN_ASPECT_RATIO);
  return (
    <Touchable
      label={`${hand.name}, ${describeHand(hand)}`}
      onPress={() => router.push(`/hand/${hand.id}`)}
      style={{ width }}
    >
      <Card isFlush style={styles.card}>
        <InkPicture
          figure={getWordFigure(hand, hand.specimen)}
          width={width}
          height={specimenHeight}
          maxUnitSize={specimenHeight * SPECIMEN_UNIT_RATIO[hand.gridType]}
          hasRules
        />
        <View style={styles.caption}>
          <Text variant="heading" style={styles.name}>
            {hand.name}
          </Text>
          <Text variant="caption" color="textSecondary">
            {describeHand(hand, width < MIN_ONE_LINE_WIDTH ? "\n" : undefined)}
          </Text>
        </View>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  caption: { padding: spacing.md, paddingRight: spacing.xs },
  name: { fontSize: 17 },
});
