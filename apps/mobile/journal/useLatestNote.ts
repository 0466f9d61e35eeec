import { useQuery } from "@tanstack/react-query";
import type { JournalNote } from "./JournalNote";
import { journalQuery } from "./journalQuery";

/** Returns the newest note on any of `strokeIds`, once the journal has loaded. */
export function useLatestNote(
  strokeIds: readonly string[],
): JournalNote | undefined {
  return useQuery(journalQuery).data?.notes.find((note) =>
    strokeIds.includes(note.strokeId),
  );
}
