import { createNote } from "@/test/journalHelpers";
import { createJournal, upsertNote } from "./Journal";

const morning = createNote({ createdAt: "2025-03-06T08:00:00.000Z" });
const evening = createNote({ createdAt: "2025-03-06T20:00:00.000Z" });
const backdated = createNote({
  practiceDate: "2025-03-01",
  createdAt: "2025-03-09T12:00:00.000Z",
});
const journal = createJournal({
  values: [morning, backdated, evening],
  unreadableCount: 0,
});

test("notes are ordered by practice date, then by creation time, newest first", () => {
  expect(journal.notes).toMatchObject([evening, morning, backdated]);
});

test("an edited note replaces the old one and moves to its new date", () => {
  const edited = { ...backdated, practiceDate: "2025-03-07" };

  expect(upsertNote(journal, edited).notes).toMatchObject([
    edited,
    evening,
    morning,
  ]);
});
