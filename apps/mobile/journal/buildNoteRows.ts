import type { JournalNote } from "./JournalNote";

export interface NoteRow {
  note: JournalNote;
  /** True for the first note of a day, which carries the day's heading. */
  hasHeading: boolean;
  precedingHeadingCount: number;
}

/** Groups sorted notes by day in one flat list, so that each row's offset is known without layout. */
export function buildNoteRows(notes: readonly JournalNote[]): NoteRow[] {
  let headingCount = 0;
  return notes.map((note, index) => {
    const hasHeading = note.practiceDate !== notes[index - 1]?.practiceDate;
    const row = { note, hasHeading, precedingHeadingCount: headingCount };
    if (hasHeading) headingCount++;
    return row;
  });
}
