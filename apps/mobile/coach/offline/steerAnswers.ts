import {
  coachCues,
  getHandOf,
  type OfflineAnswer,
  type Stroke,
} from "@ductus/content";
import type { ScoredAnswer } from "./AnswerIndex";

/** Score multipliers. */
const OTHER_HAND_FACTOR = 0.55;
const UNMENTIONED_HAND_FACTOR = 0.85;
const ATTACHED_STROKE_FACTOR = 1.15;

function usesBrush(handId: string): boolean {
  return getHandOf({ handId }).tool === "brush";
}

function getHandFactor(answer: OfflineAnswer, handIds: string[]): number {
  const suitsAny = (ids: string[]): boolean =>
    answer.handIds.length === 0 ||
    ids.some((id) => answer.handIds.includes(id));
  if (handIds.length === 0) {
    return suitsAny(coachCues.defaultHandIds) ? 1 : UNMENTIONED_HAND_FACTOR;
  }
  if (suitsAny(handIds)) return 1;
  // Brush advice and pen advice never substitute for each other.
  const sharesToolKind = handIds.some((handId) =>
    answer.handIds.some((other) => usesBrush(other) === usesBrush(handId)),
  );
  return sharesToolKind ? OTHER_HAND_FACTOR : 0;
}

/** Adjusts scores for the learner's hands and attached stroke, and sorts by them. */
export function steerAnswers(
  scoredAnswers: ScoredAnswer[],
  questionHandIds: string[],
  stroke: Stroke | undefined,
): ScoredAnswer[] {
  // The attached stroke decides the hand unless the question names another.
  const handIds =
    stroke &&
    (questionHandIds.length === 0 || questionHandIds.includes(stroke.handId))
      ? [stroke.handId]
      : questionHandIds;
  return scoredAnswers
    .map(({ answer, score }) => {
      const isRelated = stroke && answer.strokeIds.includes(stroke.id);
      const strokeFactor = isRelated ? ATTACHED_STROKE_FACTOR : 1;
      return {
        answer,
        score: score * strokeFactor * getHandFactor(answer, handIds),
      };
    })
    .sort((left, right) => right.score - left.score);
}
