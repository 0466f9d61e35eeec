import { createNote } from "@/test/journalHelpers";
import { buildNoteRows } from "./buildNoteRows";

test("the first note of each day has a heading, which later rows count", () => {
  const notes = ["2025-03-06", "2025-03-06", "2025-03-01"].map((practiceDate) =>
    createNote({ practiceDate }),
  );

  expect(buildNoteRows(notes)).toMatchObject([
    { hasHeading: true, precedingHeadingCount: 0 },
    { hasHeading: false, precedingHeadingCount: 1 },
    { hasHeading: true, precedingHeadingCount: 1 },
  ]);
});
