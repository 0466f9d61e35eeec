import type { Lexicon } from "./createLexicon";
import { joinPairs } from "./joinPairs";

export interface Terms {
  words: string[];
  /** Adjacent words, stop words included. Concatenated, so "down stroke" also matches "downstroke". */
  pairs: string[];
  /** One term for each synonym group that the text mentions. */
  concepts: string[];
}

/** Returns the search terms of one sentence or keyword. */
export function extractTerms(stems: string[], lexicon: Lexicon): Terms {
  return {
    words: stems.filter((stem) => !lexicon.stopStems.has(stem)),
    pairs: joinPairs(stems),
    concepts: lexicon.synonyms.findValues(stems).map((index) => `syn${index}`),
  };
}
