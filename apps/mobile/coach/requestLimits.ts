import { zCoachRequest, zHistoryMessage } from "@ductus/api-client";
import { z } from "zod";

function getLimit(
  schema: z.ZodType,
  keyword: "maxLength" | "maxItems",
): number {
  const limit = z.toJSONSchema(schema)[keyword];
  if (limit === undefined)
    throw new Error(`The generated API schema has no "${keyword}"`);
  return limit;
}

const { question, messages } = zCoachRequest.shape;

// The server declares these limits. Lengths are in Unicode code points.
export const MAX_QUESTION_LENGTH = getLimit(question, "maxLength");
export const MAX_MESSAGE_LENGTH = getLimit(
  zHistoryMessage.shape.text,
  "maxLength",
);
export const MAX_MESSAGE_COUNT = getLimit(messages, "maxItems");
