import type { HistoryMessage } from "@ductus/api-client";
import { coachMessages, offlineAnswers } from "@ductus/content";
import type { Coach } from "./coaches";
import type { LabeledQuestion } from "./readQuestions";

export interface Grade {
  question: string;
  isOffTopic: boolean;
  isRedirected: boolean;
  isCorrect: boolean;
  /** The id of the answer given, or the start of any other reply. */
  replyLabel: string;
}

const REPLY_LABEL_LENGTH = 40;

async function getHistory(
  coach: Coach,
  previousQuestion: string | undefined,
): Promise<HistoryMessage[]> {
  if (!previousQuestion) return [];
  return [
    { role: "user", text: previousQuestion },
    { role: "coach", text: await coach(previousQuestion, []) },
  ];
}

function gradeReply(row: LabeledQuestion, reply: string): Grade {
  const answerId = offlineAnswers.find(({ text }) => text === reply)?.id;
  const isOffTopic = row.kind === "off_topic";
  const isRedirected = reply === coachMessages.redirect;
  const isExpected = row.expected_any
    ? row.expected_any.every((group) =>
        group.some((substring) => reply.toLowerCase().includes(substring)),
      )
    : (row.expectedAnswerIds ?? []).some((id) => id === answerId);
  return {
    question: row.question,
    isOffTopic,
    isRedirected,
    isCorrect: isOffTopic ? isRedirected : isExpected && !isRedirected,
    replyLabel: answerId ?? reply.slice(0, REPLY_LABEL_LENGTH),
  };
}

export async function gradeCoach(
  coach: Coach,
  rows: LabeledQuestion[],
): Promise<Grade[]> {
  const grades: Grade[] = [];
  for (const row of rows) {
    const history = await getHistory(coach, row.previous_question);
    grades.push(gradeReply(row, await coach(row.question, history)));
  }
  return grades;
}
