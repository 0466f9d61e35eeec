import type { QueryClient } from "@tanstack/react-query";
import { type Journal, removeNote, upsertNote } from "./Journal";
import type { JournalNote } from "./JournalNote";
import { journalQuery } from "./journalQuery";
import { noteStore } from "./noteStore";

async function updateCachedJournal(
  queryClient: QueryClient,
  update: (journal: Journal) => Journal,
): Promise<void> {
  // A read that began before the write must finish first, or its result would replace the update.
  await queryClient.prefetchQuery(journalQuery);
  queryClient.setQueryData(
    journalQuery.queryKey,
    (journal) => journal && update(journal),
  );
}

/** Writes one record, then updates the cache. Rejects, changing nothing, when the write fails. */
export async function writeNote(
  queryClient: QueryClient,
  note: JournalNote,
): Promise<void> {
  await noteStore.write(note.id, note);
  await updateCachedJournal(queryClient, (journal) =>
    upsertNote(journal, note),
  );
}

/** Removes one record, then updates the cache. Rejects, changing nothing, when the removal fails. */
export async function eraseNote(
  queryClient: QueryClient,
  noteId: string,
): Promise<void> {
  await noteStore.remove([noteId]);
  await updateCachedJournal(queryClient, (journal) =>
    removeNote(journal, noteId),
  );
}
