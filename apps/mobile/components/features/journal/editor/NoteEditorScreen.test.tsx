import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, fireEvent, screen } from "expo-router/testing-library";
import { Keyboard } from "react-native";
import { getDayKey } from "@/lib/dayKey";
import {
  injectStorageFault,
  readStoredNotes,
  typeFocusText,
} from "@/test/journalHelpers";
import { advanceTime, pressButton, renderApp } from "@/test/renderApp";

const NEW_NOTE_URL = "/note?strokeId=copperplate-shade";

function getSaveButton(): ReturnType<typeof screen.getByRole> {
  return screen.getByRole("button", { name: "Save" });
}

test("a note is saved trimmed, dated today, and the editor goes back", async () => {
  const app = await renderApp("/stroke/copperplate-shade");
  await pressButton("Add note");

  typeFocusText("  Square the foot\n");
  fireEvent.press(screen.getByRole("radio", { name: "4 of 5, Good" }));
  await pressButton("Save");

  expect(await readStoredNotes()).toMatchObject([
    {
      strokeId: "copperplate-shade",
      handId: "copperplate",
      focusText: "Square the foot",
      rating: 4,
      practiceDate: getDayKey(new Date()),
    },
  ]);
  expect(app.getPathname()).toBe("/stroke/copperplate-shade");
  expect(app.services.requestConfirmation).not.toHaveBeenCalled();
});

test("without a stroke, Save waits for one to be found in the picker", async () => {
  await renderApp("/note?focusText=Hold%20the%20angle");
  expect(getSaveButton()).toBeDisabled();

  await pressButton(/^Choose a stroke/);
  fireEvent.changeText(screen.getByLabelText("Search strokes"), "italic minim");
  await pressButton("Minim, Italic");
  await pressButton("Save");

  expect(await readStoredNotes()).toMatchObject([
    { strokeId: "italic-minim", handId: "italic", focusText: "Hold the angle" },
  ]);
});

test("pressing the selected rating removes it", async () => {
  await renderApp(NEW_NOTE_URL);

  fireEvent.press(screen.getByRole("radio", { name: /^2 of 5/ }));
  fireEvent.press(screen.getByRole("radio", { checked: true }));

  expect(screen.queryByRole("radio", { checked: true })).toBeNull();
});

test("text of only zero-width characters counts as blank", async () => {
  await renderApp(NEW_NOTE_URL);

  typeFocusText("\u200b \u200f");

  expect(getSaveButton()).toBeDisabled();
});

test("2,000 emoji are saved whole", async () => {
  const focusText = "🖋".repeat(2000);
  await renderApp(NEW_NOTE_URL);

  typeFocusText(focusText);
  await pressButton("Save");

  expect(await readStoredNotes()).toMatchObject([{ focusText }]);
});

test("text over the limit is kept, with an error, and cannot be saved", async () => {
  const focusText = "🖋".repeat(2001);
  await renderApp(NEW_NOTE_URL);

  typeFocusText(focusText);

  expect(screen.getByDisplayValue(focusText)).toBeOnTheScreen();
  expect(screen.getByText(/Remove 1 character\./)).toBeOnTheScreen();
  expect(getSaveButton()).toBeDisabled();
});

test("a double tap on Save writes once", async () => {
  await renderApp(NEW_NOTE_URL);
  typeFocusText("Once");
  jest.mocked(AsyncStorage.setItem).mockClear();

  const saveButton = getSaveButton();
  act(() => {
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
  });
  await advanceTime();

  expect(AsyncStorage.setItem).toHaveBeenCalledTimes(1);
});

test("success is shown only after the write resolves", async () => {
  await renderApp(NEW_NOTE_URL);
  typeFocusText("Slow disk");
  jest
    .mocked(AsyncStorage.setItem)
    .mockReturnValueOnce(new Promise((resolve) => setTimeout(resolve, 1000)));

  await pressButton("Save");
  expect(screen.queryByText("Note saved")).not.toBeOnTheScreen();

  await advanceTime(1000);
  expect(screen.getByText("Note saved")).toBeOnTheScreen();
});

test("a full disk keeps the text with an error, and a later Save succeeds", async () => {
  await renderApp(NEW_NOTE_URL);
  const endFault = injectStorageFault("setItem");
  typeFocusText("Keep me");

  await pressButton("Save");
  expect(screen.getByRole("alert")).toHaveTextContent(/could not be saved/);
  expect(screen.getByDisplayValue("Keep me")).toBeOnTheScreen();

  endFault();
  await pressButton("Save");
  expect(await readStoredNotes()).toMatchObject([{ focusText: "Keep me" }]);
});

test.each([
  ["Discard leaves", true, "/"],
  ["Keep editing stays", false, "/note"],
])(
  "going back with unsaved text asks, and %s",
  async (_, isConfirmed, expectedPathname) => {
    const requestConfirmation = jest.fn().mockResolvedValue(isConfirmed);
    const app = await renderApp(NEW_NOTE_URL, { requestConfirmation });
    typeFocusText("Unsaved");

    await pressButton("Back");

    expect(requestConfirmation).toHaveBeenCalledTimes(1);
    expect(app.getPathname()).toBe(expectedPathname);
  },
);

test("the Done key dismisses the keyboard", async () => {
  const dismissKeyboard = jest.spyOn(Keyboard, "dismiss").mockClear();
  await renderApp(NEW_NOTE_URL);
  const field = screen.getByLabelText("Focus next time");

  fireEvent(field, "submitEditing");

  expect(field).toHaveProp("enterKeyHint", "done");
  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});
