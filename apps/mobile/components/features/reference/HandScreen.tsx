import { getHandStrokes, type Hand } from "@ductus/content";
import { type ReactNode, useMemo } from "react";
import { Diagram } from "@/components/features/ink/Diagram";
import { Screen, ScrollContent, StackHeader } from "@/components/layout";
import {
  FactCards,
  IconButton,
  ListGroup,
  Section,
  Text,
} from "@/components/ui";
import { openPracticeSheet } from "@/lib/links";
import { getWordFigure } from "@/practice/exercise";
import { getHandMeasures, TOOL_NAMES } from "@/reference/describeHand";
import { AlphabetSection } from "./AlphabetSection";
import { PageTitle } from "./PageTitle";
import { StrokeRow } from "./StrokeRow";

export function HandScreen({ hand }: { hand: Hand }): ReactNode {
  const specimen = useMemo(() => getWordFigure(hand, hand.specimen), [hand]);
  return (
    <Screen>
      <StackHeader
        title={TOOL_NAMES[hand.tool]}
        action={
          <IconButton
            icon="print-outline"
            label="Print a practice sheet"
            onPress={() => openPracticeSheet({ handId: hand.id })}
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
        <FactCards variant="figures" facts={getHandMeasures(hand)} />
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
        <AlphabetSection hand={hand} />
      </ScrollContent>
    </Screen>
  );
}
