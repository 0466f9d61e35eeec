import { getHandLetters, getHandOf, type Stroke } from "@ductus/content";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Card, IconTile, Section, Text } from "@/components/ui";
import { spacing } from "@/theme/tokens";
import { FactCards } from "./FactCards";
import { LetterGrid } from "./LetterGrid";

function StrokeLetterforms({ stroke }: { stroke: Stroke }): ReactNode {
  const letters = getHandLetters(stroke.handId);
  const drawnLetters = stroke.letterforms.flatMap((form) =>
    letters.filter((letter) => letter.grapheme === form),
  );
  const otherForms = stroke.letterforms.filter(
    (form) => !letters.some((letter) => letter.grapheme === form),
  );
  return (
    <Section title="Builds">
      {drawnLetters.length > 0 && (
        <LetterGrid
          hand={getHandOf(stroke)}
          letters={drawnLetters}
          highlightedStrokeId={stroke.id}
        />
      )}
      {otherForms.length > 0 && (
        <Text color="textSecondary">
          {drawnLetters.length > 0 ? "Also: " : ""}
          {otherForms.join(", ")}
        </Text>
      )}
    </Section>
  );
}

function AdviceCard({
  label,
  text,
  tile,
}: {
  label: string;
  text: string;
  tile: ReactNode;
}): ReactNode {
  return (
    <Card accessible style={styles.advice}>
      {tile}
      <View style={styles.adviceText}>
        <Text variant="label">{label}</Text>
        <Text>{text}</Text>
      </View>
    </Card>
  );
}

export function StrokeFacts({ stroke }: { stroke: Stroke }): ReactNode {
  return (
    <>
      <Section title="Character">
        <Text color="textSecondary">{stroke.character}</Text>
      </Section>
      <FactCards
        facts={[
          {
            label: getHandOf(stroke).tool === "brush" ? "Brush" : "Nib",
            value: stroke.nib,
          },
          { label: "Ink", value: stroke.ink },
        ]}
      />
      <StrokeLetterforms stroke={stroke} />
      <AdviceCard
        label="Where to use it"
        text={stroke.useWhere}
        tile={<IconTile icon="checkmark-circle-outline" tone="success" />}
      />
      <AdviceCard
        label="What to avoid"
        text={stroke.avoid}
        tile={<IconTile icon="alert-circle-outline" tone="accent" />}
      />
    </>
  );
}

const styles = StyleSheet.create({
  advice: { flexDirection: "row", gap: spacing.md },
  adviceText: { flex: 1, gap: spacing.xs },
});
