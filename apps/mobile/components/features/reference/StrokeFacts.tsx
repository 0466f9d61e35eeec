import { getHandLetters, getHandOf, type Stroke } from "@ductus/content";
import type { ReactNode } from "react";
import { FactCards, Section, Text } from "@/components/ui";
import { AdviceCard } from "./AdviceCard";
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

export function StrokeFacts({ stroke }: { stroke: Stroke }): ReactNode {
  return (
    <>
      <Section title="Character">
        <Text color="textSecondary">{stroke.character}</Text>
      </Section>
      <FactCards
        variant="prose"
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
        icon="checkmark-circle-outline"
        tone="success"
      />
      <AdviceCard
        label="What to avoid"
        text={stroke.avoid}
        icon="alert-circle-outline"
        tone="accent"
      />
    </>
  );
}
