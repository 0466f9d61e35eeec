import calligraphyTerms from "../../data/coach/calligraphy-terms.json";
import { splitStems } from "./words";

function joinStems(text: string): string {
  return ` ${splitStems(text).join(" ")} `;
}

const stemmedTerms = calligraphyTerms.map(joinStems);

/** Matches whole words and their inflections: "inked" counts and "think" does not. */
export function containsCalligraphyTerm(text: string): boolean {
  const stemmedText = joinStems(text);
  return stemmedTerms.some((term) => stemmedText.includes(term));
}
