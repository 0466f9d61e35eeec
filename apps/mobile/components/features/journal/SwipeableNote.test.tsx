import { fireEvent, screen } from "expo-router/testing-library";
import {
  injectStorageFault,
  readStoredNotes,
  storeNote,
  swipeNote,
} from "@/test/journalHelpers";
import { advanceTime, pressButton, renderApp } from "@/test/renderApp";

test("the accessibility action deletes a note with Undo", async () => {
  await storeNote();
  await renderApp("/journal");

  fireEvent(
    screen.getByRole("button", { name: /^Shade,/ }),
    "accessibilityAction",
    { nativeEvent: { actionName: "delete" } },
  );
  await advanceTime();

  expect(await readStoredNotes()).toEqual([]);
  expect(screen.getByRole("button", { name: "Undo" })).toBeOnTheScreen();
});

test("a restart inside the undo window keeps the delete and the other notes", async () => {
  const deletedNote = await storeNote({ focusText: "Deleted" });
  await storeNote({ focusText: "Kept" });
  const app = await renderApp("/journal");
  await swipeNote(deletedNote.focusText);

  app.unmount();
  await renderApp("/journal");

  expect(screen.queryByText("Deleted")).not.toBeOnTheScreen();
  expect(screen.getByText("Kept")).toBeOnTheScreen();
});

test("each of two overlapping deletes has its own 5 s", async () => {
  await storeNote({ focusText: "First" });
  const secondNote = await storeNote({ focusText: "Second" });
  await renderApp("/journal");

  await swipeNote("First");
  await advanceTime(3000);
  await swipeNote("Second");
  expect(screen.getAllByRole("button", { name: "Undo" })).toHaveLength(2);

  await advanceTime(3000);
  await pressButton("Undo");
  expect(await readStoredNotes()).toEqual([secondNote]);
});

test("a failed delete keeps the note and says so", async () => {
  const note = await storeNote();
  await renderApp("/journal");
  injectStorageFault("multiRemove");

  await swipeNote(note.focusText);

  expect(screen.getByText(/could not be deleted/)).toBeOnTheScreen();
  expect(screen.getByText(note.focusText)).toBeOnTheScreen();
});

test("an Undo that fails on a full disk can be retried", async () => {
  const note = await storeNote();
  const endFault = injectStorageFault("setItem");
  const requestConfirmation = jest.fn(async () => {
    endFault();
    return false;
  });
  await renderApp("/journal", { requestConfirmation });

  await swipeNote(note.focusText);
  await pressButton("Undo");

  expect(requestConfirmation).toHaveBeenCalledTimes(1);
  expect(await readStoredNotes()).toEqual([note]);
});
