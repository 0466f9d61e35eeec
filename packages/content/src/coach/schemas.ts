import { z } from "zod";

const MAX_ANSWER_LENGTH = 900;

const textSchema = z.string().trim().min(1);

export const offlineAnswerSchema = z.strictObject({
  id: z.string().regex(/^[a-z0-9]+(-[a-z0-9]+)*$/),
  /** The problem, in one line. */
  title: textSchema,
  keywords: z.array(textSchema).min(1),
  /** Whole questions, as beginners would type them. */
  questions: z.array(textSchema).min(1),
  /** The hands that the advice suits. Empty means every hand. */
  handIds: z.array(z.string()),
  /** Related strokes, most relevant first. */
  strokeIds: z.array(z.string()),
  text: textSchema.max(MAX_ANSWER_LENGTH),
});

export type OfflineAnswer = z.infer<typeof offlineAnswerSchema>;
