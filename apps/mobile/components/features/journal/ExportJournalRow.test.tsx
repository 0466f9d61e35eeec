import AsyncStorage from "@react-native-async-storage/async-storage";
import { screen } from "expo-router/testing-library";
import { getDayKey } from "@/lib/dayKey";
import { injectStorageFault, storeNote } from "@/test/journalHelpers";
import { pressButton, renderApp } from "@/test/renderApp";

test("export shares a dated text file of the notes", async () => {
  const note = await storeNote();
  const { services } = await renderApp("/settings");

  await pressButton(/^Export journal/);

  expect(services.shareTextFile).toHaveBeenCalledWith({
    fileName: `ductus-journal-${getDayKey(new Date())}.txt`,
    text: expect.stringContaining(note.focusText),
  });
});

test("an empty journal shares nothing and says why", async () => {
  const { services } = await renderApp("/settings");

  await pressButton(/^Export journal/);

  expect(screen.getByText("There are no notes to export.")).toBeOnTheScreen();
  expect(services.shareTextFile).not.toHaveBeenCalled();
});

test("a failed read shares nothing and shows an error", async () => {
  await storeNote();
  injectStorageFault("getAllKeys");
  const { services } = await renderApp("/settings");

  await pressButton(/^Export journal/);

  expect(screen.getByText(/could not be exported/)).toBeOnTheScreen();
  expect(services.shareTextFile).not.toHaveBeenCalled();
});

test("a failed share shows an error", async () => {
  await storeNote();
  const shareTextFile = jest.fn().mockRejectedValue(new Error("disk is full"));
  await renderApp("/settings", { shareTextFile });

  await pressButton(/^Export journal/);

  expect(screen.getByText(/could not be exported/)).toBeOnTheScreen();
});

test("the row says how many notes cannot be exported", async () => {
  await storeNote();
  await AsyncStorage.setItem("ductus/note/truncated", "{");
  await renderApp("/settings");

  expect(
    screen.getByText("1 note as a text file. 1 note could not be read."),
  ).toBeOnTheScreen();
});
