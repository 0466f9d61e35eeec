import { findStroke, type Stroke } from "@ductus/content";
import { describeFault } from "./describeFault";
import { getAdvice, getVerdict } from "./describeResult";
import type { Exercise } from "./exercise";
import type { Feedback } from "./getFeedback";

/** Returns the catalog stroke that drills one part of `exercise`, if there is one. */
export function findPartStroke(
  exercise: Exercise,
  partIndex: number,
): Stroke | undefined {
  return findStroke(exercise.parts[partIndex]?.strokeId ?? "");
}

/** Returns the stroke that a note or a question about one part is filed under. A part of its own takes the letter's first. */
export function findRelatedStrokeId(
  exercise: Exercise,
  partIndex: number,
): string | undefined {
  return [exercise.parts[partIndex], ...exercise.parts].find(
    (part) => part?.strokeId,
  )?.strokeId;
}

function describePart(exercise: Exercise, partIndex: number): string {
  return findPartStroke(exercise, partIndex)?.name ?? `Stroke ${partIndex + 1}`;
}

export interface FeedbackText {
  title: string;
  /** Which stroke of a letter this is about. */
  partNote: string | null;
  advice: string;
  /** For the one-line layout. */
  shortAdvice: string;
}

export function describeFeedback(
  feedback: Feedback,
  exercise: Exercise,
): FeedbackText {
  const { result, partIndex, isComplete, isFromMemory } = feedback;
  const correction = result.fault && describeFault(result.fault, exercise.hand);
  const title = getVerdict(result.score);
  const shortAdvice = correction?.label ?? title;
  if (!isComplete) {
    const position = `${partIndex + 1} of ${exercise.parts.length}`;
    return {
      title,
      partNote: feedback.isRejected
        ? `Write stroke ${position} again`
        : `Stroke ${position}`,
      advice: correction?.message ?? `Good. Go on to stroke ${partIndex + 2}.`,
      shortAdvice: `${position} · ${shortAdvice}`,
    };
  }
  return {
    title,
    partNote:
      exercise.parts.length > 1
        ? `Weakest: ${describePart(exercise, partIndex)}`
        : null,
    advice: getAdvice(result, exercise.hand, isFromMemory),
    shortAdvice,
  };
}
