import type { Hand, Letter } from "@ductus/content";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { InkPicture } from "@/components/features/ink/InkPicture";
import { getCellWidth, useContentWidth } from "@/components/layout";
import { Card, Touchable } from "@/components/ui";
import { getLetterExercise } from "@/practice/exercise";
import { spacing } from "@/theme/tokens";

const MIN_TILE_SIZE = 66;
/** The share of a tile that the body and one extender take. */
const LETTER_HEIGHT_RATIO = 0.8;

interface LetterGridProps {
  hand: Hand;
  letters: readonly Letter[];
  highlightedStrokeId?: string;
}

/** Letters in ink at one scale. Each opens on the canvas. */
export function LetterGrid({
  hand,
  letters,
  highlightedStrokeId,
}: LetterGridProps): ReactNode {
  const tileSize = getCellWidth(
    useContentWidth("text"),
    MIN_TILE_SIZE,
    spacing.sm,
  );
  const unitSize =
    (tileSize * LETTER_HEIGHT_RATIO) /
    (1 + Math.max(hand.ascenderHeight, hand.descenderDepth));
  return (
    <View style={[styles.grid, hand.isRightToLeft && styles.rightToLeft]}>
      {letters.map(getLetterExercise).map((exercise) => (
        <Touchable
          key={exercise.id}
          label={`Practise ${exercise.name}`}
          onPress={() => router.push(`/practice/${exercise.id}`)}
        >
          <Card isFlush>
            <InkPicture
              figure={exercise}
              width={tileSize - 2}
              height={tileSize - 2}
              maxUnitSize={unitSize}
              highlightedStrokeId={highlightedStrokeId}
            />
          </Card>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  rightToLeft: { flexDirection: "row-reverse" },
});
