import { queryOptions } from "@tanstack/react-query";
import { createJournal } from "./Journal";
import { noteStore } from "./noteStore";

export const journalQuery = queryOptions({
  queryKey: ["journal"],
  queryFn: async () => createJournal(await noteStore.readAll()),
});
