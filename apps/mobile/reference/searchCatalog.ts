import {
  getHandOf,
  type Hand,
  hands,
  type Stroke,
  strokes,
} from "@ductus/content";
import {
  containsAllTerms,
  getSearchTerms,
  normalizeSearchText,
} from "@/lib/normalizeSearchText";
import { TOOL_NAMES } from "./describeHand";

function getHandText(hand: Hand): string {
  return [
    hand.name,
    hand.nativeName,
    ...hand.aliases,
    TOOL_NAMES[hand.tool],
  ].join(" ");
}

const handEntries = hands.map((hand) => ({
  hand,
  text: normalizeSearchText(getHandText(hand)),
}));

const strokeEntries = strokes.map((stroke) => {
  const name = normalizeSearchText(`${stroke.name} ${stroke.nativeName ?? ""}`);
  const context = normalizeSearchText(
    `${getHandText(getHandOf(stroke))} ${stroke.letterforms.join(" ")}`,
  );
  return { stroke, name, text: `${name} ${context}` };
});

export function searchHands(query: string): Hand[] {
  const terms = getSearchTerms(query);
  return handEntries
    .filter(({ text }) => containsAllTerms(text, terms))
    .map(({ hand }) => hand);
}

/** Returns the strokes that match every word of `query`, those named by it first. */
export function searchStrokes(query: string): Stroke[] {
  const terms = getSearchTerms(query);
  const countNameMatches = (name: string): number =>
    terms.filter((term) => name.includes(term)).length;
  return strokeEntries
    .filter(({ text }) => containsAllTerms(text, terms))
    .sort(
      (first, second) =>
        countNameMatches(second.name) - countNameMatches(first.name),
    )
    .map(({ stroke }) => stroke);
}
