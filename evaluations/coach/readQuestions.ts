import { readFileSync } from "node:fs";
import { z } from "zod";

const questionSchema = z
  .object({
    question: z.string(),
    kind: z.enum(["on_topic", "follow_up", "off_topic"]),
    /** A reply is right when it is one of these answers. */
    expectedAnswerIds: z.array(z.string()).optional(),
    /** A reply is right when its lowercase text contains one string of every group. */
    expected_any: z.array(z.array(z.string())).optional(),
    previous_question: z.string().optional(),
  })
  .refine(
    (row) =>
      row.kind === "off_topic" || row.expectedAnswerIds || row.expected_any,
    "Expected expectedAnswerIds or expected_any",
  );

export type LabeledQuestion = z.infer<typeof questionSchema>;

/** Reads a JSON Lines file of labeled questions. */
export function readQuestions(path: string): LabeledQuestion[] {
  return readFileSync(path, "utf8")
    .split("\n")
    .flatMap((line, index) => {
      try {
        return line.trim() ? [questionSchema.parse(JSON.parse(line))] : [];
      } catch (cause) {
        throw new Error(`Invalid question at ${path}:${index + 1}`, { cause });
      }
    });
}
