import { screen } from "expo-router/testing-library";
import {
  injectStorageFault,
  readStoredNotes,
  storeNote,
  typeFocusText,
} from "@/test/journalHelpers";
import { pressButton, renderApp } from "@/test/renderApp";

test("an edit changes the same note and keeps its creation time", async () => {
  const note = await storeNote({ rating: 2 });
  await renderApp(`/note?noteId=${note.id}`);

  typeFocusText("Edited");
  await pressButton(/change date$/);
  await pressButton("Monday 3 March 2025");
  await pressButton("Save");

  expect(await readStoredNotes()).toEqual([
    {
      ...note,
      focusText: "Edited",
      practiceDate: "2025-03-03",
      updatedAt: expect.not.stringContaining(note.updatedAt),
    },
  ]);
});

test("a note opened again shows its saved text", async () => {
  await storeNote();
  await renderApp("/journal");
  await pressButton(/^Shade,/);
  typeFocusText("Edited");
  await pressButton("Save");

  await pressButton(/^Shade,/);

  expect(screen.getByDisplayValue("Edited")).toBeOnTheScreen();
});

test("a note whose stroke is not in the catalog can be edited and keeps its stroke", async () => {
  const note = await storeNote({ strokeId: "removed-stroke" });
  await renderApp(`/note?noteId=${note.id}`);

  typeFocusText("Edited");
  await pressButton("Save");

  expect(await readStoredNotes()).toMatchObject([
    { strokeId: "removed-stroke", focusText: "Edited" },
  ]);
});

test("leaving an unchanged note asks nothing", async () => {
  await storeNote();
  const app = await renderApp("/journal");
  await pressButton(/^Shade,/);

  await pressButton("Back");

  expect(app.getPathname()).toBe("/journal");
  expect(app.services.requestConfirmation).not.toHaveBeenCalled();
});

test("Delete goes back to the journal and offers Undo", async () => {
  const note = await storeNote();
  await renderApp("/journal");
  await pressButton(/^Shade,/);

  await pressButton("Delete");
  expect(screen.getByText("No notes yet")).toBeOnTheScreen();

  await pressButton("Undo");
  expect(await readStoredNotes()).toEqual([note]);
});

test("a failed read offers Retry in place of an empty form", async () => {
  const note = await storeNote();
  const endFaults = [
    injectStorageFault("getItem"),
    injectStorageFault("getAllKeys"),
  ];
  await renderApp(`/note?noteId=${note.id}`);
  expect(screen.queryByRole("button", { name: "Save" })).not.toBeOnTheScreen();

  for (const endFault of endFaults) endFault();
  await pressButton("Retry");

  expect(screen.getByDisplayValue(note.focusText)).toBeOnTheScreen();
});

test("a link to a deleted note says that it is gone", async () => {
  await renderApp("/note?noteId=absent");

  expect(screen.getByText("Note not found")).toBeOnTheScreen();
});
