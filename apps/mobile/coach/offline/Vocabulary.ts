import {
  coachReference,
  coachSynonyms,
  coachTopicWords,
  coachWordRules,
  offlineAnswers,
  splitStems,
  splitWords,
  stemWord,
  strokes,
} from "@ductus/content";
import SearchableMap from "minisearch/SearchableMap";

/** A shorter unknown word is more often another word than a misspelling. */
const MIN_CORRECTED_LENGTH = 4;
/** From this length, a correction may make two edits instead of one. */
const MIN_TWO_EDIT_LENGTH = 8;

function sortLetters(word: string): string {
  return [...word].sort().join("");
}

function isPlausible(word: string, candidate: string, edits: number): boolean {
  return (
    word[0] === candidate[0] &&
    (edits === 1 ||
      word.length >= MIN_TWO_EDIT_LENGTH ||
      sortLetters(word) === sortLetters(candidate))
  );
}

/** Every word of the coach's content, for recognizing and correcting a question's words. */
export class Vocabulary {
  /** A stem that only a word list contains maps to an empty set. */
  readonly answerIdsByStem = new Map<string, Set<string>>();
  private readonly countsByWord: SearchableMap<number>;
  /** Correctly spelled words from other subjects: "bread" is not "broad". */
  private readonly unrelatedStems = new Set(
    [
      ...Object.values(coachTopicWords.unrelated),
      coachTopicWords.override,
    ].flatMap(splitStems),
  );

  constructor() {
    const counts = new Map<string, number>();
    const addTexts = (texts: string[], answerId?: string): void => {
      for (const word of splitWords(texts.join(" "))) {
        counts.set(word, (counts.get(word) ?? 0) + 1);
        const stem = stemWord(word);
        const answerIds = this.answerIdsByStem.get(stem) ?? new Set();
        if (answerId) answerIds.add(answerId);
        this.answerIdsByStem.set(stem, answerIds);
      }
    };
    for (const { id, title, text, keywords, questions } of offlineAnswers) {
      addTexts([title, text, ...keywords, ...questions], id);
    }
    addTexts([
      coachWordRules.stopWords,
      coachTopicWords.neutral,
      ...coachSynonyms,
      ...Object.values(coachTopicWords.specific),
      ...Object.values(coachTopicWords.related),
      ...coachReference.facts.map((fact) => fact.cues),
      ...strokes.map((stroke) => stroke.name),
    ]);
    this.countsByWord = SearchableMap.from(counts);
  }

  /** Returns the nearest known word, then the most frequent, or `word` itself. */
  correctWord(word: string): string {
    const stem = stemWord(word);
    const isKnown =
      this.answerIdsByStem.has(stem) || this.unrelatedStems.has(stem);
    if (isKnown || word.length < MIN_CORRECTED_LENGTH) return word;
    const [nearest] = [...this.countsByWord.fuzzyGet(word, 2)]
      .map(([candidate, [count, edits]]) => ({ candidate, count, edits }))
      .filter(({ candidate, edits }) => isPlausible(word, candidate, edits))
      .sort(
        (left, right) => left.edits - right.edits || right.count - left.count,
      );
    return nearest?.candidate ?? word;
  }
}
