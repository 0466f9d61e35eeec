import { clamp } from "@ductus/stroke-engine";
import { useWindowDimensions } from "react-native";
import { getLineHeight, MAX_FONT_SCALE } from "@/components/ui";
import { spacing } from "@/theme/tokens";

/** The line heights of a card in points: stroke, hand and two lines of the note. */
const CARD_TEXT_HEIGHT =
  getLineHeight("heading") +
  getLineHeight("caption") +
  2 * getLineHeight("secondary");
const HEADING_TEXT_HEIGHT = getLineHeight("label");

export interface NoteRowHeights {
  headingHeight: number;
  cardHeight: number;
}

export const CARD_GAP = spacing.sm;

/** Every card has one height, so that the list can scroll straight to any note. */
export function useNoteRowHeights(): NoteRowHeights {
  const { fontScale } = useWindowDimensions();
  const scale = clamp(fontScale, 1, MAX_FONT_SCALE);
  return {
    headingHeight: Math.ceil(HEADING_TEXT_HEIGHT * scale) + 2 * spacing.sm,
    cardHeight: Math.ceil(CARD_TEXT_HEIGHT * scale) + 2 * spacing.md,
  };
}
