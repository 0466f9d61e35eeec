import { findStroke } from "@ductus/content";
import { getDayKey } from "@/lib/dayKey";
import { isBlankText, isValidFocusText, type JournalNote } from "./JournalNote";

export type NoteSubject = Pick<JournalNote, "strokeId" | "handId">;

/** The editor's fields. */
export interface NoteDraft
  extends Pick<JournalNote, "focusText" | "rating" | "practiceDate"> {
  subject: NoteSubject | null;
}

export interface NotePrefill {
  strokeId?: string;
  focusText?: string;
}

/** Returns null for a `strokeId` that is not in the catalog. */
export function findSubject(strokeId: string): NoteSubject | null {
  const stroke = findStroke(strokeId);
  return stroke ? { strokeId, handId: stroke.handId } : null;
}

export function createDraft({
  strokeId = "",
  focusText = "",
}: NotePrefill): NoteDraft {
  return {
    subject: findSubject(strokeId),
    focusText,
    rating: null,
    practiceDate: getDayKey(new Date()),
  };
}

export function getNoteDraft(note: JournalNote): NoteDraft {
  const { strokeId, handId, focusText, rating, practiceDate } = note;
  return { subject: { strokeId, handId }, focusText, rating, practiceDate };
}

export function isCompleteDraft(
  draft: NoteDraft,
): draft is NoteDraft & { subject: NoteSubject } {
  return draft.subject !== null && isValidFocusText(draft.focusText);
}

export function hasUnsavedChanges(
  draft: NoteDraft,
  storedNote: JournalNote | null,
): boolean {
  if (!storedNote) return !isBlankText(draft.focusText);
  return (
    draft.subject?.strokeId !== storedNote.strokeId ||
    draft.focusText.trim() !== storedNote.focusText ||
    draft.rating !== storedNote.rating ||
    draft.practiceDate !== storedNote.practiceDate
  );
}
