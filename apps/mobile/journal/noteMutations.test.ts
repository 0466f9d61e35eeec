import AsyncStorage from "@react-native-async-storage/async-storage";
import { createQueryClient } from "@/storage/createQueryClient";
import {
  createNote,
  injectStorageFault,
  readStoredNotes,
  storeNote,
} from "@/test/journalHelpers";
import { journalQuery } from "./journalQuery";
import { writeNote } from "./noteMutations";

test("a save writes one record and reads none", async () => {
  await storeNote();
  const queryClient = createQueryClient();
  await queryClient.prefetchQuery(journalQuery);
  jest.clearAllMocks();

  await writeNote(queryClient, createNote());

  expect(AsyncStorage.setItem).toHaveBeenCalledTimes(1);
  expect(AsyncStorage.multiGet).not.toHaveBeenCalled();
});

test("a note saved while the journal is loading is listed", async () => {
  const queryClient = createQueryClient();
  const note = createNote();
  jest
    .mocked(AsyncStorage.getAllKeys)
    .mockReturnValueOnce(new Promise((resolve) => setTimeout(resolve, 0, [])));

  await Promise.all([
    queryClient.prefetchQuery(journalQuery),
    writeNote(queryClient, note),
  ]);

  expect(queryClient.getQueryData(journalQuery.queryKey)?.notes).toMatchObject([
    note,
  ]);
});

test("a save after a failed read overwrites nothing and does not pass for the whole journal", async () => {
  const earlierNote = await storeNote();
  const note = createNote();
  const queryClient = createQueryClient();
  const endFault = injectStorageFault("getAllKeys");

  await writeNote(queryClient, note);
  endFault();

  expect(queryClient.getQueryData(journalQuery.queryKey)).toBeUndefined();
  expect(await readStoredNotes()).toEqual([earlierNote, note]);
});
