import { getHandLetters, type Hand } from "@ductus/content";
import { memo, type ReactNode, useDeferredValue } from "react";
import { Section } from "@/components/ui";
import { LetterGrid } from "./LetterGrid";

export const AlphabetSection = memo(function AlphabetSection({
  hand,
}: {
  hand: Hand;
}): ReactNode {
  // The alphabet ends its screen, so it is drawn after the first frame.
  const isShown = useDeferredValue(true, false);
  if (!isShown) return null;
  return (
    <Section title={hand.gridType === "square" ? "Characters" : "Alphabet"}>
      <LetterGrid hand={hand} letters={getHandLetters(hand.id)} />
    </Section>
  );
});
