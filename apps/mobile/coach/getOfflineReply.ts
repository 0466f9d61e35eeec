import { coachMessages, findStroke } from "@ductus/content";
import { AnswerIndex } from "./offline/AnswerIndex";
import { analyzeQuestion } from "./offline/analyzeQuestion";
import { createLexicon, type Lexicon } from "./offline/createLexicon";
import { findReference } from "./offline/findReference";
import { type Conversation, rankAnswers } from "./offline/rankAnswers";
import { renderReference } from "./offline/renderReference";
import { tokenizeAnswers } from "./offline/tokenizeAnswers";
import { Vocabulary } from "./offline/Vocabulary";

export interface OfflineRequest {
  question: string;
  strokeId: string | null;
  /** The messages before the question, oldest first. */
  messages: readonly { role: "user" | "coach"; text: string }[];
}

export interface OfflineReply {
  text: string;
  /** Related strokes, most relevant first. */
  strokeIds: string[];
}

interface Knowledge {
  lexicon: Lexicon;
  vocabulary: Vocabulary;
  index: AnswerIndex;
}

/** How many earlier questions a follow-up can refer to. */
const MAX_PREVIOUS_QUESTION_COUNT = 3;

let cachedKnowledge: Knowledge | undefined;

/** Built on the first question, so that launch does not pay for it. */
function getKnowledge(): Knowledge {
  if (!cachedKnowledge) {
    const lexicon = createLexicon();
    const answers = tokenizeAnswers();
    cachedKnowledge = {
      lexicon,
      vocabulary: new Vocabulary(answers),
      index: new AnswerIndex(answers, lexicon),
    };
  }
  return cachedKnowledge;
}

function analyzeConversation(
  { question, strokeId, messages }: OfflineRequest,
  { vocabulary, lexicon }: Knowledge,
): Conversation {
  return {
    question: analyzeQuestion(question, vocabulary, lexicon),
    previousQuestions: messages
      .filter(({ role }) => role === "user")
      .slice(-MAX_PREVIOUS_QUESTION_COUNT)
      .reverse()
      .map(({ text }) => analyzeQuestion(text, vocabulary, lexicon))
      .filter(({ topic }) => topic === "calligraphy"),
    stroke: strokeId === null ? undefined : findStroke(strokeId),
  };
}

export function getOfflineReply(request: OfflineRequest): OfflineReply {
  const knowledge = getKnowledge();
  const { lexicon, index } = knowledge;
  const conversation = analyzeConversation(request, knowledge);
  const { question, previousQuestions, stroke } = conversation;

  const isThanks =
    lexicon.thanksCues.hasMatch(question.stems) &&
    lexicon.thanksCues
      .removeMatches(question.stems)
      .every((stem) => lexicon.stopStems.has(stem));
  if (isThanks) return { text: coachMessages.thanksReply, strokeIds: [] };

  const hasContext = stroke !== undefined || previousQuestions.length > 0;
  if (
    question.topic === "other" ||
    (question.topic === "neutral" && !hasContext)
  ) {
    return { text: coachMessages.redirect, strokeIds: [] };
  }

  const reference = findReference(conversation, lexicon);
  const referenceText = reference && renderReference(reference);
  if (referenceText) {
    const strokeIds = reference.stroke ? [reference.stroke.id] : [];
    return { text: referenceText, strokeIds };
  }

  const skippedTexts = lexicon.retryCues.hasMatch(question.stems)
    ? request.messages.map(({ text }) => text)
    : [];
  const best = rankAnswers(conversation, index, lexicon).find(
    ({ answer }) => !skippedTexts.includes(answer.text),
  );
  return {
    text: best?.answer.text ?? coachMessages.checklist,
    strokeIds: best?.answer.strokeIds ?? [],
  };
}
