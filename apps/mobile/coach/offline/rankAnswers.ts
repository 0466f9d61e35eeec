import { type Stroke, splitStems } from "@ductus/content";
import type { AnswerIndex, ScoredAnswer, WeightedStems } from "./AnswerIndex";
import type { Question } from "./analyzeQuestion";
import type { Lexicon } from "./createLexicon";
import { steerAnswers } from "./steerAnswers";

export interface Conversation {
  question: Question;
  /** Earlier questions about calligraphy, newest first. */
  previousQuestions: Question[];
  stroke: Stroke | undefined;
}

/** BM25 score below which a match rests on common words alone. */
const MIN_SCORE = 4;
/** BM25 score from which a question needs no history, without and with a follow-up cue. */
const STANDALONE_SCORE = 9;
const STANDALONE_SCORE_WITH_CUE = 18;
/** Each earlier question counts this fraction of the one after it. */
const HISTORY_DECAY = 0.5;
/** Lets the attached stroke's name stand in for "it" without outweighing the problem. */
const STROKE_NAME_WEIGHT = 0.3;

/** Returns the matching answers, best first. */
export function rankAnswers(
  { question, previousQuestions, stroke }: Conversation,
  index: AnswerIndex,
  lexicon: Lexicon,
): ScoredAnswer[] {
  const rank = (questions: Question[]): ScoredAnswer[] => {
    const query: WeightedStems[] = [
      ...questions.map(
        ({ stems }, age): WeightedStems => [stems, HISTORY_DECAY ** age],
      ),
      [splitStems(stroke?.name ?? ""), STROKE_NAME_WEIGHT],
    ];
    const handIds = questions.find((each) => each.handIds.length > 0)?.handIds;
    return steerAnswers(index.search(query), handIds ?? [], stroke).filter(
      ({ score }) => score >= MIN_SCORE,
    );
  };

  const standalone = rank([question]);
  const hasCue = lexicon.followUpCues.hasMatch(question.stems);
  const isFollowUp =
    previousQuestions.length > 0 &&
    (standalone[0]?.score ?? 0) <
      (hasCue ? STANDALONE_SCORE_WITH_CUE : STANDALONE_SCORE);
  return isFollowUp ? rank([question, ...previousQuestions]) : standalone;
}
