import { findHand, findStroke } from "@ductus/content";
import { normalizeSearchText } from "@/lib/normalizeSearchText";
import type { StoredRecords } from "@/storage/createRecordStore";
import { getHandName, getStrokeName } from "./describeNote";
import type { JournalNote } from "./JournalNote";

export interface IndexedNote extends JournalNote {
  /** Normalized once on load or save, so that a search only compares strings. */
  searchText: string;
}

/** The stored notes, in memory. */
export interface Journal {
  /** Newest first: by `practiceDate`, then by `createdAt`. */
  notes: IndexedNote[];
  unreadableCount: number;
}

function indexNote(note: JournalNote): IndexedNote {
  const text = [
    note.focusText,
    getStrokeName(note.strokeId),
    getHandName(note.handId),
    findStroke(note.strokeId)?.nativeName,
    findHand(note.handId)?.nativeName,
  ].join(" ");
  // With an object spread, `npm run bench` measures a search at twice the time.
  return Object.assign({}, note, { searchText: normalizeSearchText(text) });
}

function compareNewestFirst(first: JournalNote, second: JournalNote): number {
  if (first.practiceDate !== second.practiceDate)
    return first.practiceDate < second.practiceDate ? 1 : -1;
  if (first.createdAt !== second.createdAt)
    return first.createdAt < second.createdAt ? 1 : -1;
  return first.id < second.id ? 1 : -1;
}

export function createJournal({
  values,
  unreadableCount,
}: StoredRecords<JournalNote>): Journal {
  return {
    notes: values.map(indexNote).sort(compareNewestFirst),
    unreadableCount,
  };
}

export function removeNote(journal: Journal, noteId: string): Journal {
  const notes = journal.notes.filter(({ id }) => id !== noteId);
  return { ...journal, notes };
}

export function upsertNote(journal: Journal, note: JournalNote): Journal {
  const { notes } = removeNote(journal, note.id);
  return {
    ...journal,
    notes: [indexNote(note), ...notes].sort(compareNewestFirst),
  };
}
