import {
  type UseQueryResult,
  useQuery,
  useQueryClient,
} from "@tanstack/react-query";
import type { JournalNote } from "./JournalNote";
import { journalQuery } from "./journalQuery";
import { noteStore } from "./noteStore";

/** Returns a note as it was when the screen opened, or null when there is no such note. */
export function useStoredNote(
  noteId: string,
): UseQueryResult<JournalNote | null> {
  const queryClient = useQueryClient();
  return useQuery<JournalNote | null>({
    queryKey: ["note", noteId],
    queryFn: () => noteStore.read(noteId),
    initialData: () =>
      queryClient
        .getQueryData(journalQuery.queryKey)
        ?.notes.find(({ id }) => id === noteId),
    gcTime: 0,
  });
}
