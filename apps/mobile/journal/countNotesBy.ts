import type { JournalNote } from "./JournalNote";

/** Returns the note count of each hand or stroke, in order of its first note in `notes`. */
export function countNotesBy(
  notes: readonly JournalNote[],
  field: "handId" | "strokeId",
): Map<string, number> {
  const counts = new Map<string, number>();
  for (const note of notes)
    counts.set(note[field], (counts.get(note[field]) ?? 0) + 1);
  return counts;
}
