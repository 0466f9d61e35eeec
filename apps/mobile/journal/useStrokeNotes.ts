import { useQuery } from "@tanstack/react-query";
import { useMemo } from "react";
import type { JournalNote } from "./JournalNote";
import { journalQuery } from "./journalQuery";

/** Returns a stroke's notes, newest first. Empty until the journal has loaded. */
export function useStrokeNotes(strokeId: string): JournalNote[] {
  const { data: journal } = useQuery(journalQuery);
  return useMemo(
    () => journal?.notes.filter((note) => note.strokeId === strokeId) ?? [],
    [journal, strokeId],
  );
}
