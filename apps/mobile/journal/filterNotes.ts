import { containsAllTerms, getSearchTerms } from "@/lib/normalizeSearchText";
import type { IndexedNote } from "./Journal";

export interface NoteFilter {
  handId: string | null;
  strokeId: string | null;
  query: string;
}

export const EMPTY_FILTER: NoteFilter = {
  handId: null,
  strokeId: null,
  query: "",
};

/** Returns the notes of the filter's hand and stroke that contain every word of its query. */
export function filterNotes(
  notes: readonly IndexedNote[],
  { handId, strokeId, query }: NoteFilter,
): IndexedNote[] {
  const terms = getSearchTerms(query);
  return notes.filter(
    (note) =>
      (handId === null || note.handId === handId) &&
      (strokeId === null || note.strokeId === strokeId) &&
      containsAllTerms(note.searchText, terms),
  );
}
