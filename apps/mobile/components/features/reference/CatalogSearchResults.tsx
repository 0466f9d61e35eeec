import { getHandOf } from "@ductus/content";
import type { ReactNode } from "react";
import { InkVignette } from "@/components/features/ink/InkVignette";
import { ListGroup, Section, StateMessage, Text } from "@/components/ui";
import { searchHands, searchStrokes } from "@/reference/searchCatalog";
import { HandGrid } from "./HandGrid";
import { StrokeRow } from "./StrokeRow";

/** One typed letter matches most of the catalog. */
const MAX_STROKE_COUNT = 24;

export function CatalogSearchResults({
  query,
  onClear,
}: {
  query: string;
  onClear: () => void;
}): ReactNode {
  const hands = searchHands(query);
  const strokes = searchStrokes(query);
  if (hands.length === 0 && strokes.length === 0) {
    return (
      <StateMessage
        picture={<InkVignette handId="italic" word="none" />}
        title="No matches"
        message="Try the name of a hand or a stroke, such as Italic or oval."
        action={{ label: "Show all hands", onPress: onClear }}
      />
    );
  }
  return (
    <>
      {hands.length > 0 && (
        <Section title="Hands">
          <HandGrid hands={hands} />
        </Section>
      )}
      {strokes.length > 0 && (
        <Section title="Strokes">
          <ListGroup>
            {strokes.slice(0, MAX_STROKE_COUNT).map((stroke) => (
              <StrokeRow
                key={stroke.id}
                stroke={stroke}
                subtitle={getHandOf(stroke).name}
              />
            ))}
          </ListGroup>
          {strokes.length > MAX_STROKE_COUNT && (
            <Text variant="secondary" color="textMuted">
              Showing {MAX_STROKE_COUNT} of {strokes.length}. Keep typing to
              narrow the list.
            </Text>
          )}
        </Section>
      )}
    </>
  );
}
