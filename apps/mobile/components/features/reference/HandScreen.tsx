import { getHandLetters, getHandStrokes, type Hand } from "@ductus/content";
import { router } from "expo-router";
import { type ReactNode, useDeferredValue, useMemo } from "react";
import { Diagram } from "@/components/features/ink/Diagram";
import { Screen, ScrollContent, StackHeader } from "@/components/layout";
import { IconButton, ListGroup, Section, Text } from "@/components/ui";
import { getWordFigure } from "@/practice/exercise";
import { getHandMeasures, TOOL_NAMES } from "@/reference/describeHand";
import { FactCards } from "./FactCards";
import { LetterGrid } from "./LetterGrid";
import { PageTitle } from "./PageTitle";
import { StrokeRow } from "./StrokeRow";

export function HandScreen({ hand }: { hand: Hand }): ReactNode {
  const specimen = useMemo(() => getWordFigure(hand, hand.specimen), [hand]);
  // The alphabet is below the fold, so it is drawn after the first frame.
  const hasAlphabet = useDeferredValue(true, false);
  return (
    <Screen>
      <StackHeader
        title={TOOL_NAMES[hand.tool]}
        action={
          <IconButton
            icon="print-outline"
            label="Print a practice sheet"
            onPress={() =>
              router.push({ pathname: "/sheet", params: { handId: hand.id } })
            }
          />
        }
      />
      <ScrollContent>
        <Diagram
          figure={specimen}
          label={`${hand.name} written on its guidelines`}
        />
        <PageTitle name={hand.name} nativeName={hand.nativeName} />
        <Text color="textSecondary">{hand.summary}</Text>
        <FactCards facts={getHandMeasures(hand)} />
        <Section title="Strokes">
          <ListGroup>
            {getHandStrokes(hand.id).map((stroke) => (
              <StrokeRow
                key={stroke.id}
                stroke={stroke}
                subtitle={stroke.character}
              />
            ))}
          </ListGroup>
        </Section>
        {hasAlphabet && (
          <Section
            title={hand.gridType === "square" ? "Characters" : "Alphabet"}
          >
            <LetterGrid hand={hand} letters={getHandLetters(hand.id)} />
          </Section>
        )}
      </ScrollContent>
    </Screen>
  );
}
