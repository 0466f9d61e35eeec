import { router } from "expo-router";

/** Opens the Coach tab with a stroke attached, and optionally a draft question. */
export function openCoach(params: {
  strokeId?: string;
  question?: string;
  /** The canvas that the coach offers a way back to. */
  exerciseId?: string;
}): void {
  router.dismissTo({ pathname: "/coach", params });
}

/** Opens the note editor, optionally with a stroke and draft text. */
export function openNewNote(params: {
  strokeId?: string;
  focusText?: string;
}): void {
  router.push({ pathname: "/note", params });
}

export function openPracticeSheet(
  params: { handId: string } | { exerciseId: string },
): void {
  router.push({ pathname: "/sheet", params });
}
