import { zCoachRequest } from "@ductus/api-client";
import { MAX_QUESTION_LENGTH } from "./requestLimits";

export function isValidQuestion(draft: string): boolean {
  return zCoachRequest.shape.question.safeParse(draft.trim()).success;
}

/** Returns how many more code points fit; negative when `draft` is too long. */
export function getRemainingLength(draft: string): number {
  return MAX_QUESTION_LENGTH - [...draft.trim()].length;
}

/** Adds `prefill` on a new line. It replaces only a blank draft or the unedited `previousPrefill`. */
export function mergePrefill(
  draft: string,
  prefill: string,
  previousPrefill: string,
): string {
  if (draft.trim() === "" || draft === previousPrefill) return prefill;
  return draft.includes(prefill) ? draft : `${draft.trimEnd()}\n${prefill}`;
}
