import { coachReference, type Stroke, splitStems } from "@ductus/content";
import type { Lexicon } from "./createLexicon";
import type { Conversation } from "./rankAnswers";

/** A request for catalog facts about one hand, or about one of its strokes. */
export interface Reference {
  handId: string;
  stroke: Stroke | undefined;
  factIds: string[];
}

interface Mentions {
  handIds: string[];
  strokes: Stroke[];
  factIds: string[];
}

const OVERVIEW_FACT_ID = coachReference.facts[0].id;

/** Returns undefined unless the question consists only of names, fact cues and filler. */
function findMentions(stems: string[], lexicon: Lexicon): Mentions | undefined {
  const withoutStrokes = lexicon.strokeNames.removeMatches(stems);
  const withoutNames = lexicon.handNames.removeMatches(withoutStrokes);
  const hasOtherWords = lexicon.factCues
    .removeMatches(withoutNames)
    .some(
      (stem) =>
        !lexicon.stopStems.has(stem) && !lexicon.referenceFiller.has(stem),
    );
  if (hasOtherWords || lexicon.complaintCues.hasMatch(stems)) return undefined;
  return {
    handIds: lexicon.handNames.findValues(stems),
    strokes: lexicon.strokeNames.findValues(stems),
    factIds: lexicon.factCues.findValues(withoutNames),
  };
}

function hasSubject({ handIds, strokes }: Mentions): boolean {
  return handIds.length > 0 || strokes.length > 0;
}

/** Completes a follow-up, such as "and the ink?", from the question before it. */
function resolveMentions(
  { question, previousQuestions: [previousQuestion] }: Conversation,
  lexicon: Lexicon,
): Mentions | undefined {
  const current = findMentions(question.stems, lexicon);
  if (!current || !previousQuestion) return current;
  const previous = findMentions(previousQuestion.stems, lexicon);
  if (!previous || !hasSubject(previous)) {
    // "Why?" and "what about Italic?" continue the earlier problem.
    const isFollowUp = hasSubject(current)
      ? lexicon.followUpCues.hasMatch(question.stems)
      : current.factIds.length === 0;
    return isFollowUp ? undefined : current;
  }
  return {
    ...(hasSubject(current) ? current : previous),
    factIds: current.factIds.length > 0 ? current.factIds : previous.factIds,
  };
}

/** Recognizes a question that the catalog answers, such as "which nib for Uncial?". */
export function findReference(
  conversation: Conversation,
  lexicon: Lexicon,
): Reference | undefined {
  const mentions = resolveMentions(conversation, lexicon);
  if (!mentions || mentions.handIds.length > 1) return undefined;
  const attached = conversation.stroke;
  const handId = mentions.handIds[0] ?? attached?.handId;
  const factIds =
    mentions.factIds.length > 0 ? mentions.factIds : [OVERVIEW_FACT_ID];

  if (mentions.strokes.length === 0) {
    const stroke = attached?.handId === handId ? attached : undefined;
    return handId ? { handId, stroke, factIds } : undefined;
  }
  // Without a hand, a name such as "Press" or "Dot" is probably an ordinary word.
  const stroke = mentions.strokes.find((named) =>
    handId
      ? named.handId === handId
      : lexicon.topicWords
          .findValues(splitStems(named.name))
          .includes("specific"),
  );
  return stroke && { handId: stroke.handId, stroke, factIds };
}
