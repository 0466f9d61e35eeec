import { z } from "zod";
import { createRecordStore } from "@/storage/createRecordStore";

const scoreSchema = z.int().min(0).max(100);

const exerciseProgressSchema = z.object({
  exerciseId: z.string(),
  attemptCount: z.int().positive(),
  bestScore: scoreSchema,
  /** The best score with the guide hidden. */
  bestMemoryScore: scoreSchema.nullable(),
  lastPracticedAt: z.iso.datetime(),
  /** The latest practice days, oldest first. */
  days: z
    .array(
      z.object({
        dayKey: z.iso.date(),
        attemptCount: z.int().positive(),
        scoreTotal: z.int(),
      }),
    )
    .min(1),
  /** The codes of the latest faults, oldest first. */
  recentFaults: z.array(z.string()),
});

const practiceDaySchema = z.object({
  dayKey: z.iso.date(),
  attemptCount: z.int().positive(),
});

export type ExerciseProgress = z.infer<typeof exerciseProgressSchema>;

export const exerciseProgressStore = createRecordStore(
  "exercise-progress",
  exerciseProgressSchema,
);
export const practiceDayStore = createRecordStore(
  "practice-day",
  practiceDaySchema,
);
