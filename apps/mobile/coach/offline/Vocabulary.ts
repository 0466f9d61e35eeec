import {
  coachReference,
  coachSynonyms,
  coachTopicWords,
  coachWordRules,
  splitStems,
  stemWord,
  strokes,
} from "@ductus/content";
import SearchableMap from "minisearch/SearchableMap";
import { joinPairs } from "./joinPairs";
import {
  type TokenizedAnswer,
  type Tokens,
  tokenizeText,
} from "./tokenizeAnswers";

/** A shorter unknown word is more often another word than a misspelling. */
const MIN_CORRECTED_LENGTH = 4;
/** From this length, a correction may make two edits instead of one. */
const MIN_TWO_EDIT_LENGTH = 8;

function sortLetters(word: string): string {
  return [...word].sort().join("");
}

function isPlausible(word: string, candidate: string, edits: number): boolean {
  return (
    edits === 1 ||
    word.length >= MIN_TWO_EDIT_LENGTH ||
    sortLetters(word) === sortLetters(candidate)
  );
}

const LISTED_TEXTS = [
  coachWordRules.stopWords,
  coachTopicWords.neutral,
  ...coachSynonyms,
  ...Object.values(coachTopicWords.specific),
  ...Object.values(coachTopicWords.related),
  ...coachReference.facts.map((fact) => fact.cues),
  ...strokes.map((stroke) => stroke.name),
];
const OTHER_SUBJECT_TEXTS = [
  ...Object.values(coachTopicWords.everyday),
  ...Object.values(coachTopicWords.unrelated),
  ...Object.values(coachTopicWords.otherSubjects),
  coachTopicWords.override,
];

/** Every word of the coach's content, for recognizing and correcting a question's words. */
export class Vocabulary {
  /** A stem that only a word list contains maps to an empty set. */
  readonly answerIdsByStem = new Map<string, Set<string>>();
  /** Adjacent stems in the answers' keywords, titles and sample questions. */
  readonly cuePairs = new Set<string>();
  /** Words that other subjects use. They are spelled correctly: "bread" is not "broad". */
  readonly otherSubjectStems = new Set(OTHER_SUBJECT_TEXTS.flatMap(splitStems));
  private readonly countsByWord = new Map<string, number>();
  /** A correction keeps the first letter. Each tree is built on first use. */
  private readonly wordTreesByInitial = new Map<
    string,
    SearchableMap<number>
  >();

  constructor(answers: TokenizedAnswer[]) {
    for (const { answer, keywords, questions, text } of answers) {
      for (const cue of [...keywords, ...questions]) {
        this.addTokens(cue, answer.id);
        for (const pair of joinPairs(cue.stems)) this.cuePairs.add(pair);
      }
      this.addTokens(text, answer.id);
    }
    this.addTokens(tokenizeText(LISTED_TEXTS.join(" ")));
  }

  /** Returns the nearest known word, then the most frequent, or `word` itself. */
  correctWord(word: string): string {
    const stem = stemWord(word);
    const isKnown =
      this.answerIdsByStem.has(stem) || this.otherSubjectStems.has(stem);
    if (isKnown || word.length < MIN_CORRECTED_LENGTH) return word;
    const [nearest] = [...this.getWordTree(word[0]).fuzzyGet(word, 2)]
      .map(([candidate, [count, edits]]) => ({ candidate, count, edits }))
      .filter(({ candidate, edits }) => isPlausible(word, candidate, edits))
      .sort(
        (left, right) => left.edits - right.edits || right.count - left.count,
      );
    return nearest?.candidate ?? word;
  }

  private getWordTree(initial: string): SearchableMap<number> {
    const wordTree =
      this.wordTreesByInitial.get(initial) ??
      SearchableMap.from(
        [...this.countsByWord].filter(([word]) => word[0] === initial),
      );
    this.wordTreesByInitial.set(initial, wordTree);
    return wordTree;
  }

  private addTokens({ words, stems }: Tokens, answerId?: string): void {
    for (const word of words) {
      this.countsByWord.set(word, (this.countsByWord.get(word) ?? 0) + 1);
    }
    for (const stem of stems) {
      const answerIds = this.answerIdsByStem.get(stem) ?? new Set();
      if (answerId) answerIds.add(answerId);
      this.answerIdsByStem.set(stem, answerIds);
    }
  }
}
