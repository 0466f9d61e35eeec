import { randomUUID } from "expo-crypto";
import { z } from "zod";

const coachMessageSchema = z.object({
  id: z.uuid(),
  role: z.enum(["user", "coach"]),
  text: z.string(),
  /** The stroke attached to a question, or the stroke that a reply links to. */
  strokeId: z.string().nullable(),
  source: z.enum(["online", "offline"]).nullable(),
  createdAt: z.iso.datetime(),
  status: z.enum(["sending", "sent", "failed"]),
});

/** A question and its reply share one record, so that a single write stores the reply and marks the question sent. */
export const exchangeSchema = z.object({
  question: coachMessageSchema,
  reply: coachMessageSchema.nullable(),
});

export type CoachMessage = z.infer<typeof coachMessageSchema>;
export type Exchange = z.infer<typeof exchangeSchema>;

/** A retry passes the `id` of the failed question, which it replaces. */
export type QuestionInput = Pick<CoachMessage, "text" | "strokeId"> & {
  id?: string;
};
export type ReplyContent = Pick<CoachMessage, "text" | "strokeId" | "source">;

/** `createdAt` orders the thread, so it follows `previous` even after the clock is set back. */
export function createExchange(
  { id = randomUUID(), text, strokeId }: QuestionInput,
  previous: Exchange | undefined,
): Exchange {
  const earliestMs = previous ? Date.parse(previous.question.createdAt) + 1 : 0;
  const question: CoachMessage = {
    id,
    role: "user",
    text: text.trim(),
    strokeId,
    source: null,
    createdAt: new Date(Math.max(Date.now(), earliestMs)).toISOString(),
    status: "sending",
  };
  return { question, reply: null };
}

export function completeExchange(
  { question }: Exchange,
  content: ReplyContent,
): Exchange {
  return {
    question: { ...question, status: "sent" },
    reply: {
      ...content,
      id: randomUUID(),
      role: "coach",
      createdAt: new Date().toISOString(),
      status: "sent",
    },
  };
}

export function failExchange({ question }: Exchange): Exchange {
  return { question: { ...question, status: "failed" }, reply: null };
}

export function hasPendingQuestion(exchanges: readonly Exchange[]): boolean {
  return exchanges.some(({ question }) => question.status === "sending");
}

export function listMessages(exchanges: readonly Exchange[]): CoachMessage[] {
  return exchanges.flatMap(({ question, reply }) =>
    reply ? [question, reply] : [question],
  );
}
