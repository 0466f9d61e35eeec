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
/** Below this fraction of the best score, an answer is about another problem. */
const MIN_RELATIVE_SCORE = 0.75;
/** BM25 score from which a question needs no history despite a cue such as "it". */
const STANDALONE_SCORE = 15;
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
    const answers = steerAnswers(index.search(query), handIds ?? [], stroke);
    return answers.filter(
      ({ score }) =>
        score >= Math.max(MIN_SCORE, MIN_RELATIVE_SCORE * answers[0].score),
    );
  };

  const standalone = rank([question]);
  const hasCue = lexicon.followUpCues.hasMatch(question.stems);
  const requiredScore = hasCue ? STANDALONE_SCORE : MIN_SCORE;
  const isFollowUp =
    question.topic === "neutral" || (standalone[0]?.score ?? 0) < requiredScore;
  return isFollowUp && previousQuestions.length > 0
    ? rank([question, ...previousQuestions])
    : standalone;
}
