import type { OfflineAnswer } from "@ductus/content";
import type { Lexicon } from "./createLexicon";
import { extractTerms } from "./extractTerms";
import type { TokenizedAnswer } from "./tokenizeAnswers";

export interface ScoredAnswer {
  answer: OfflineAnswer;
  score: number;
}

/** Stems to search for, with a multiplier for their score. */
export type WeightedStems = [stems: string[], weight: number];

interface Document {
  answer: OfflineAnswer;
  countsByTerm: Map<string, number>;
}

/** Relative to a word. Pairs and concepts repeat the evidence of their words. */
const PAIR_WEIGHT = 0.35;
const CONCEPT_WEIGHT = 0.6;
/** Term-frequency saturation (k) and length normalization (b). */
const BM25 = { k: 2, b: 0.6 };
/** Keywords name the problem, so each occurrence counts this many times. */
const KEYWORD_COUNT = 2;

function createDocument(
  { answer, keywords, questions, text }: TokenizedAnswer,
  lexicon: Lexicon,
): Document {
  const countsByTerm = new Map<string, number>();
  const addTerms = (terms: Iterable<string>, count: number): void => {
    for (const term of terms) {
      countsByTerm.set(term, (countsByTerm.get(term) ?? 0) + count);
    }
  };
  const addCue = (stems: string[], count: number): void => {
    const { words, pairs, concepts } = extractTerms(stems, lexicon);
    addTerms(words.concat(pairs, concepts), count);
  };
  for (const { stems } of keywords) addCue(stems, KEYWORD_COUNT);
  for (const { stems } of questions) addCue(stems, 1);
  // The text describes the fix, so each of its terms counts once, however often it occurs.
  const { words, concepts } = extractTerms(text.stems, lexicon);
  addTerms(new Set(words.concat(concepts)), 1);
  return { answer, countsByTerm };
}

/**
 * Scans the answers' term counts for each query. With so few answers, an
 * inverted index takes longer to build than it ever saves.
 */
export class AnswerIndex {
  private readonly documents: Document[];
  /** The mean count of distinct terms in a document. */
  private readonly meanLength: number;

  constructor(
    answers: TokenizedAnswer[],
    private readonly lexicon: Lexicon,
  ) {
    this.documents = answers.map((answer) => createDocument(answer, lexicon));
    this.meanLength =
      this.documents.reduce((sum, each) => sum + each.countsByTerm.size, 0) /
      answers.length;
  }

  /** Returns the BM25 score of every answer that shares a term with `query`. */
  search(query: WeightedStems[]): ScoredAnswer[] {
    const scoresByAnswer = new Map<OfflineAnswer, number>();
    for (const [term, weight] of this.weighTerms(query)) {
      for (const { answer, score } of this.searchTerm(term)) {
        const total = (scoresByAnswer.get(answer) ?? 0) + weight * score;
        scoresByAnswer.set(answer, total);
      }
    }
    return [...scoresByAnswer].map(([answer, score]) => ({ answer, score }));
  }

  private searchTerm(term: string): ScoredAnswer[] {
    const { k, b } = BM25;
    const matches = this.documents.filter(({ countsByTerm }) =>
      countsByTerm.has(term),
    );
    const inverseFrequency = Math.log(
      1 +
        (this.documents.length - matches.length + 0.5) / (matches.length + 0.5),
    );
    return matches.map(({ answer, countsByTerm }) => {
      const count = countsByTerm.get(term) ?? 0;
      const lengthFactor = 1 - b + (b * countsByTerm.size) / this.meanLength;
      return {
        answer,
        score:
          (inverseFrequency * count * (k + 1)) / (count + k * lengthFactor),
      };
    });
  }

  private weighTerms(query: WeightedStems[]): Map<string, number> {
    const weightsByTerm = new Map<string, number>();
    const addTerms = (terms: string[], weight: number): void => {
      for (const term of terms) {
        weightsByTerm.set(term, Math.max(weight, weightsByTerm.get(term) ?? 0));
      }
    };
    for (const [stems, weight] of query) {
      const { words, pairs, concepts } = extractTerms(stems, this.lexicon);
      addTerms(words, weight);
      addTerms(pairs, weight * PAIR_WEIGHT);
      addTerms(concepts, weight * CONCEPT_WEIGHT);
    }
    return weightsByTerm;
  }
}
