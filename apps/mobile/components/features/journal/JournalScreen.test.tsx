import AsyncStorage from "@react-native-async-storage/async-storage";
import { fireEvent, screen } from "expo-router/testing-library";
import {
  getNoteLabels,
  injectStorageFault,
  storeNote,
  typeFocusText,
} from "@/test/journalHelpers";
import { advanceTime, pressButton, renderApp } from "@/test/renderApp";

const SHADE_LABEL = "Shade, Copperplate, rated 4 of 5, Square the foot";
const OVAL_LABEL = "Oval, Copperplate, Slower turn";
const MINIM_LABEL = "Minim, Italic, Hold the angle";

async function searchNotes(query: string): Promise<void> {
  fireEvent.changeText(screen.getByLabelText("Search notes"), query);
  await advanceTime();
}

beforeEach(async () => {
  await storeNote({ rating: 4 });
  await storeNote({
    strokeId: "copperplate-oval",
    focusText: "Slower turn",
    practiceDate: "2025-03-05",
  });
  await storeNote({
    strokeId: "italic-minim",
    handId: "italic",
    focusText: "Hold the angle",
    practiceDate: "2025-03-04",
  });
});

test("notes are listed newest first under their days", async () => {
  await renderApp("/journal");

  expect(getNoteLabels()).toEqual([SHADE_LABEL, OVAL_LABEL, MINIM_LABEL]);
  expect(
    screen.getByRole("heading", { name: "Thursday 6 March 2025" }),
  ).toBeOnTheScreen();
});

test("the hand filter narrows the notes and the strokes on offer", async () => {
  await renderApp("/journal");

  await pressButton(/^Filter by hand/);
  await pressButton("Copperplate, 2 notes");
  await pressButton(/^Filter by stroke/);

  expect(getNoteLabels()).toEqual([SHADE_LABEL, OVAL_LABEL]);
  expect(screen.queryByText("Italic · 1 note")).not.toBeOnTheScreen();
});

test("choosing another hand clears the stroke filter", async () => {
  await renderApp("/journal");
  await pressButton(/^Filter by stroke/);
  await pressButton("Oval, Copperplate · 1 note");
  expect(getNoteLabels()).toEqual([OVAL_LABEL]);

  await pressButton(/^Filter by hand/);
  await pressButton("Italic, 1 note");

  expect(getNoteLabels()).toEqual([MINIM_LABEL]);
});

test("a search with no matches offers to show all notes", async () => {
  await renderApp("/journal");

  await searchNotes("bread");
  expect(screen.getByText("No matching notes")).toBeOnTheScreen();

  await pressButton("Show all notes");
  expect(getNoteLabels()).toHaveLength(3);
});

test("a save clears a search that would hide the note", async () => {
  await renderApp("/journal");
  await searchNotes("slower");

  await pressButton(OVAL_LABEL);
  typeFocusText("Faster turn");
  await pressButton("Save");

  expect(screen.getByLabelText("Search notes")).toHaveDisplayValue("");
  expect(screen.getByText("Faster turn")).toBeOnTheScreen();
});

test("a save keeps a search that still matches the note", async () => {
  await renderApp("/journal");
  await searchNotes("slower");

  await pressButton(OVAL_LABEL);
  typeFocusText("Slower still");
  await pressButton("Save");

  expect(getNoteLabels()).toEqual(["Oval, Copperplate, Slower still"]);
});

test("a failed read shows an error, not an empty journal, and Retry loads the notes", async () => {
  const endFault = injectStorageFault("getAllKeys");
  await renderApp("/journal");
  expect(screen.getByText("Your notes could not be loaded")).toBeOnTheScreen();
  expect(screen.queryByText("No notes yet")).not.toBeOnTheScreen();

  endFault();
  await pressButton("Retry");

  expect(getNoteLabels()).toHaveLength(3);
});

test("an unreadable record is reported above the other notes", async () => {
  await AsyncStorage.setItem("ductus/note/truncated", "{");
  await renderApp("/journal");

  expect(screen.getByText(/^1 note could not be read/)).toBeOnTheScreen();
  expect(getNoteLabels()).toHaveLength(3);
});

test("a note whose stroke is not in the catalog is listed by its stroke id", async () => {
  await storeNote({ strokeId: "removed-stroke", handId: "removed" });
  await renderApp("/journal");

  expect(getNoteLabels()).toContain("removed-stroke, removed, Square the foot");
});

test("a journal of 5,000 notes mounts only the first rows", async () => {
  for (let count = 3; count < 5000; count++) await storeNote();
  await renderApp("/journal");

  expect(screen.getByText("5,000 notes")).toBeOnTheScreen();
  expect(getNoteLabels()).toHaveLength(10);
});
