import {
  type OfflineAnswer,
  offlineAnswers,
  splitStems,
} from "@ductus/content";
import MiniSearch from "minisearch";
import type { Lexicon } from "./createLexicon";
import { extractTerms } from "./extractTerms";

export interface ScoredAnswer {
  answer: OfflineAnswer;
  score: number;
}

/** Stems to search for, with a multiplier for their score. */
export type WeightedStems = [stems: string[], weight: number];

/** Relative to a word. Pairs and concepts repeat the evidence of their words. */
const PAIR_WEIGHT = 0.35;
const CONCEPT_WEIGHT = 0.6;
/** Term-frequency saturation (k) and length normalization (b). */
const BM25 = { k: 2, b: 0.6, d: 0 };

function getDocumentTerms(answer: OfflineAnswer, lexicon: Lexicon): string[] {
  const getCueTerms = (cue: string): string[] =>
    Object.values(extractTerms(splitStems(cue), lexicon)).flat();
  const keywordTerms = answer.keywords.flatMap(getCueTerms);
  const { words, concepts } = extractTerms(splitStems(answer.text), lexicon);
  // Keywords name the problem and count twice. The text describes the fix, so
  // each of its terms counts once, however often it occurs.
  return [
    ...keywordTerms,
    ...keywordTerms,
    ...[answer.title, ...answer.questions].flatMap(getCueTerms),
    ...new Set(words),
    ...concepts,
  ];
}

export class AnswerIndex {
  private readonly index = new MiniSearch({
    fields: ["terms"],
    tokenize: (terms) => terms.split(" "),
    processTerm: (term) => term,
  });

  constructor(private readonly lexicon: Lexicon) {
    this.index.addAll(
      offlineAnswers.map((answer, id) => ({
        id,
        terms: getDocumentTerms(answer, lexicon).join(" "),
      })),
    );
  }

  /** Returns the BM25 score of every answer that shares a term with `query`. */
  search(query: WeightedStems[]): ScoredAnswer[] {
    const weightsByTerm = this.weighTerms(query);
    return this.index
      .search([...weightsByTerm.keys()].join(" "), {
        bm25: BM25,
        boostTerm: (term) => weightsByTerm.get(term) ?? 0,
      })
      .map(({ id, score, queryTerms }) => ({
        answer: offlineAnswers[id],
        // MiniSearch multiplies by the count of matched terms, which favors common words.
        score: score / queryTerms.length,
      }));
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
