import { router } from "expo-router";
import { act, screen } from "expo-router/testing-library";
import {
  getNoteLabels,
  injectStorageFault,
  storeNote,
  typeFocusText,
} from "@/test/journalHelpers";
import { pressButton, renderApp } from "@/test/renderApp";

const SHADE_URL = "/stroke/copperplate-shade";

test("the count follows a new note", async () => {
  await renderApp(SHADE_URL);
  expect(screen.getByText("No notes yet")).toBeOnTheScreen();

  await pressButton("Add note");
  typeFocusText("Square the foot");
  await pressButton("Save");

  expect(screen.getByText("1 note")).toBeOnTheScreen();
});

test("a failed read is not shown as zero notes", async () => {
  injectStorageFault("getAllKeys");
  await renderApp(SHADE_URL);

  expect(screen.getByText("Your notes could not be loaded")).toBeOnTheScreen();
  expect(screen.queryByText("No notes yet")).not.toBeOnTheScreen();
});

test("the row opens the stroke's notes, also after the filter was changed", async () => {
  await storeNote();
  await storeNote({ strokeId: "copperplate-oval" });
  await renderApp(SHADE_URL);
  await pressButton(/^1 note/);
  await pressButton("Filter by stroke: Shade");
  await pressButton("All strokes");
  expect(getNoteLabels()).toHaveLength(2);

  await act(async () => router.push(SHADE_URL));
  await pressButton(/^1 note/);

  expect(getNoteLabels()).toEqual(["Shade, Copperplate, Square the foot"]);
});

test("a stroke without notes opens a journal that offers to add one", async () => {
  await storeNote({ strokeId: "copperplate-oval" });
  const app = await renderApp(SHADE_URL);

  await pressButton("No notes yet");
  await pressButton("Add note");

  expect(app.getPathnameWithParams()).toBe("/note?strokeId=copperplate-shade");
});
