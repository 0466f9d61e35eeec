import { createNote } from "@/test/journalHelpers";
import { EMPTY_FILTER, filterNotes, type NoteFilter } from "./filterNotes";
import { createJournal } from "./Journal";

const { notes } = createJournal({
  unreadableCount: 0,
  values: [
    createNote({ focusText: "Léger at the top (50%)" }),
    createNote({ strokeId: "copperplate-oval", focusText: "Slower turn" }),
    createNote({
      strokeId: "arabic-alif",
      handId: "arabic",
      focusText: "اِجْعَل القَلَم أخفّ",
    }),
    createNote({
      strokeId: "east-asian-dot",
      handId: "east-asian",
      focusText: "要慢慢提笔",
    }),
  ],
});

function findStrokeIds(filter: Partial<NoteFilter>): string[] {
  return filterNotes(notes, { ...EMPTY_FILTER, ...filter })
    .map(({ strokeId }) => strokeId)
    .sort();
}

test.each([
  ["in another case without its accent", "LEGER", "copperplate-shade"],
  ["with a combining accent", "le\u0301ger", "copperplate-shade"],
  ["as words in any order", "  turn   slower ", "copperplate-oval"],
  ["in Arabic without vowel marks", "القلم اخف", "arabic-alif"],
  ["as part of a Chinese phrase", "提笔", "east-asian-dot"],
  ["with punctuation", "(50%", "copperplate-shade"],
  ["as the hand and stroke", "copperplate oval", "copperplate-oval"],
])("a query typed %s finds its note", (_, query, expectedStrokeId) => {
  expect(findStrokeIds({ query })).toEqual([expectedStrokeId]);
});

test("a query is text, not a pattern", () => {
  expect(findStrokeIds({ query: ".*" })).toEqual([]);
});

test("a hand filter keeps all of that hand's strokes", () => {
  expect(findStrokeIds({ handId: "copperplate" })).toEqual([
    "copperplate-oval",
    "copperplate-shade",
  ]);
});

test("a note must match both the stroke filter and the query", () => {
  expect(findStrokeIds({ strokeId: "copperplate-oval", query: "top" })).toEqual(
    [],
  );
});
