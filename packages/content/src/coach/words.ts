import wordRules from "../../data/coach/word-rules.json";
import { splitList } from "./splitList";

type Rule = [pattern: RegExp, replacement: string];

/** Longer words are truncated, which bounds regular-expression backtracking. */
const MAX_WORD_LENGTH = 30;
/** Accents, zero-width characters and apostrophes. */
const IGNORED_CHARACTERS = /[\p{M}\p{Cf}'‘’`]/gu;
const WORD = /[\p{L}\p{N}]+/gu;

const unstemmedWords = new Set(splitList(wordRules.unstemmedWords));

/** Memoizes the rules: building the search index repeats each word many times. */
function compileRules(sources: string[][]): (word: string) => string {
  const rules = sources.map(
    ([pattern, replacement]): Rule => [new RegExp(pattern), replacement],
  );
  const results = new Map<string, string>();
  return (word) => {
    let result = results.get(word);
    if (result === undefined) {
      result = rules.reduce((text, rule) => text.replace(...rule), word);
      results.set(word, result);
    }
    return result;
  };
}

const applySpellingRules = compileRules(wordRules.spellingRules);
const applyStemRules = compileRules(wordRules.stemRules);

/** Returns lowercase words without accents or apostrophes, in American spelling. */
export function splitWords(text: string): string[] {
  const plainText = text
    .normalize("NFKD")
    .replace(IGNORED_CHARACTERS, "")
    .toLowerCase();
  return (plainText.match(WORD) ?? []).map((word) =>
    applySpellingRules(word.slice(0, MAX_WORD_LENGTH)),
  );
}

/** Maps the inflections of a word from `splitWords` to one stem. */
export function stemWord(word: string): string {
  return unstemmedWords.has(word) ? word : applyStemRules(word);
}

export function splitStems(text: string): string[] {
  return splitWords(text).map(stemWord);
}
