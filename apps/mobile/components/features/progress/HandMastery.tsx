import { getHandLetters, getHandStrokes, hands } from "@ductus/content";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { ListGroup, ProgressBar, Section, Text } from "@/components/ui";
import { GOOD_SCORE, isMastered } from "@/progress/progressMetrics";
import type { Progress } from "@/progress/useProgress";
import { spacing } from "@/theme/tokens";

/** Mastered strokes and letters, for each hand that the learner has tried. */
export function HandMastery({
  exercises,
}: Pick<Progress, "exercises">): ReactNode {
  const countMastered = (items: readonly { id: string }[]): number =>
    items.filter(({ id }) => isMastered(exercises.get(id))).length;
  const triedHands = hands
    .map((hand) => ({
      hand,
      strokes: getHandStrokes(hand.id),
      letters: getHandLetters(hand.id),
    }))
    .filter(({ strokes, letters }) =>
      [...strokes, ...letters].some(({ id }) => exercises.has(id)),
    );
  return (
    <Section title="Mastered">
      <ListGroup>
        {triedHands.map(({ hand, strokes, letters }) => (
          <View key={hand.id} accessible style={styles.hand}>
            <Text variant="heading">{hand.name}</Text>
            <View style={styles.bars}>
              {Object.entries({ strokes, letters }).map(([name, items]) => (
                <View key={name} style={styles.bar}>
                  <ProgressBar
                    fraction={countMastered(items) / items.length}
                    color="success"
                  />
                  <Text variant="caption" color="textSecondary">
                    {countMastered(items)} of {items.length} {name}
                  </Text>
                </View>
              ))}
            </View>
          </View>
        ))}
      </ListGroup>
      <Text variant="caption" color="textMuted">
        Score {GOOD_SCORE} with the guide hidden to master a stroke or a letter.
      </Text>
    </Section>
  );
}

const styles = StyleSheet.create({
  hand: { padding: spacing.md, gap: spacing.sm },
  bars: { flexDirection: "row", gap: spacing.lg },
  bar: { flex: 1, gap: spacing.xs },
});
