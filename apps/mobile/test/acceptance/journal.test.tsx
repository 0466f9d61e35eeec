import { fireEvent, screen } from "expo-router/testing-library";
import {
  getNoteLabels,
  readStoredNotes,
  storeNote,
  swipeNote,
  typeFocusText,
} from "../journalHelpers";
import { advanceTime, pressButton, renderApp } from "../renderApp";

test("a fresh install has an empty journal with a button that opens Reference", async () => {
  const app = await renderApp("/journal");

  expect(screen.getByText("No notes yet")).toBeOnTheScreen();
  expect(await readStoredNotes()).toEqual([]);

  await pressButton("Open Reference");
  expect(app.getPathname()).toBe("/");
});

test("Save is disabled until a note has text, and the saved note tops the journal", async () => {
  await storeNote({ focusText: "An earlier note" });
  await renderApp("/stroke/copperplate-shade");
  await pressButton("Add note");

  typeFocusText("  \n ");
  expect(screen.getByRole("button", { name: "Save" })).toBeDisabled();

  typeFocusText("Release before the baseline");
  expect(screen.getByRole("button", { name: "Save" })).toBeEnabled();

  await pressButton("Save");
  await pressButton("Back");
  fireEvent.press(screen.getByLabelText("Journal"));
  await advanceTime();
  expect(getNoteLabels()).toEqual([
    "Shade, Copperplate, Release before the baseline",
    "Shade, Copperplate, An earlier note",
  ]);
});

test("Undo within 5 s of a swipe restores the note", async () => {
  const note = await storeNote({ rating: 4 });
  await renderApp("/journal");

  await swipeNote(note.focusText);
  expect(screen.queryByText(note.focusText)).not.toBeOnTheScreen();

  await advanceTime(4800);
  await pressButton("Undo");
  expect(screen.getByText(note.focusText)).toBeOnTheScreen();
  expect(await readStoredNotes()).toEqual([note]);
});
