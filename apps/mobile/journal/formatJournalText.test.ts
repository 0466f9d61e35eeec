import { createNote } from "@/test/journalHelpers";
import { formatJournalText } from "./formatJournalText";
import { createJournal } from "./Journal";

test("the text lists each note in full under its day", () => {
  const journal = createJournal({
    unreadableCount: 0,
    values: [
      createNote({
        focusText: "Léger 🖋️\n慢",
        rating: 4,
        createdAt: "2025-03-06T11:00:00.000Z",
      }),
      createNote({ strokeId: "copperplate-oval", focusText: "Slower" }),
      createNote({
        strokeId: "removed-stroke",
        handId: "removed",
        focusText: "Kept",
        practiceDate: "2025-03-02",
      }),
    ],
  });

  expect(formatJournalText(journal, "2025-03-10")).toBe(`\ufeffDuctus journal
3 notes, exported Monday 10 March 2025


Thursday 6 March 2025
=====================

Shade (Copperplate)
How it went: 4 of 5
Léger 🖋️
慢

Oval (Copperplate)
Slower


Sunday 2 March 2025
===================

removed-stroke (removed)
Kept
`);
});

test("the text says how many notes were left out as unreadable", () => {
  const journal = createJournal({ values: [createNote()], unreadableCount: 2 });

  expect(formatJournalText(journal, "2025-03-10")).toContain(
    "Left out: 2 notes could not be read.",
  );
});
