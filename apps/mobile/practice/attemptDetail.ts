import { faultCodes } from "@ductus/stroke-engine";
import { router } from "expo-router";
import { z } from "zod";
import type { Feedback } from "./getFeedback";

const scoreSchema = z.int().min(0).max(100);

/** Parsing drops the ink's points, so that only scores reach the link. */
const attemptDetailSchema = z.object({
  exerciseId: z.string(),
  partIndex: z.int().nonnegative(),
  isFromMemory: z.boolean(),
  result: z.object({
    score: scoreSchema,
    shapeScore: scoreSchema,
    slantScore: scoreSchema.optional(),
    pressureScore: scoreSchema.optional(),
    smoothnessScore: scoreSchema.optional(),
    fault: z
      .object({
        code: z.enum(faultCodes),
        amount: z.number(),
        expectedSlantDeg: z.number().optional(),
      })
      .nullable(),
  }),
});

export type AttemptDetail = z.infer<typeof attemptDetailSchema>;

export function openAttemptDetail(
  exerciseId: string,
  feedback: Feedback,
): void {
  const detail = JSON.stringify(
    attemptDetailSchema.parse({ exerciseId, ...feedback }),
  );
  router.navigate({ pathname: "/attempt", params: { detail } });
}

/** Returns null for a link that the app did not make. */
export function parseAttemptDetail(json: string): AttemptDetail | null {
  try {
    return attemptDetailSchema.parse(JSON.parse(json));
  } catch {
    return null;
  }
}
