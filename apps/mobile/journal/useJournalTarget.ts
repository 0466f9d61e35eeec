import {
  queryOptions,
  skipToken,
  useQuery,
  useQueryClient,
} from "@tanstack/react-query";
import { useCallback } from "react";

/** What another screen has asked the Journal tab to show. The tab clears it once shown. */
export type JournalTarget =
  { kind: "stroke"; strokeId: string } | { kind: "note"; noteId: string };

// Not a route parameter: a save sets it without navigating to the tab.
const targetQuery = queryOptions<JournalTarget | null>({
  queryKey: ["journalTarget"],
  queryFn: skipToken,
});

export function useJournalTarget(): JournalTarget | null {
  return useQuery(targetQuery).data ?? null;
}

export function useSetJournalTarget(): (target: JournalTarget | null) => void {
  const queryClient = useQueryClient();
  return useCallback(
    (target) => {
      queryClient.setQueryData(targetQuery.queryKey, target);
    },
    [queryClient],
  );
}
