import AsyncStorage from "@react-native-async-storage/async-storage";
import { fireEvent, screen } from "expo-router/testing-library";
import formatOneEntries from "@/test/fixtures/practice-v1.json";
import { advanceTime, renderApp } from "@/test/renderApp";

async function openProgress() {
  fireEvent.press(screen.getByRole("radio", { name: "Progress" }));
  await advanceTime();
}

test("with no attempts, Progress leads to Practice", async () => {
  const app = await renderApp("/journal");
  await openProgress();

  fireEvent.press(screen.getByRole("button", { name: "Start practising" }));

  expect(app.getPathname()).toBe("/practice");
});

describe("with format 1 scores", () => {
  beforeEach(() => AsyncStorage.multiSet(Object.entries(formatOneEntries)));

  test("Progress shows a stroke's trend and commonest fault", async () => {
    await renderApp("/journal");
    await openProgress();

    expect(
      screen.getByRole("button", {
        name: /^Minim.*drifting off the slant.*from 60 to 90/s,
      }),
    ).toBeOnTheScreen();
  });

  test("Progress shows mastery by hand", async () => {
    await renderApp("/journal");
    await openProgress();

    expect(screen.getByText(/^1 of \d+ strokes$/)).toBeOnTheScreen();
  });

  test("Practice opens on the last hand, with the best score", async () => {
    await renderApp("/practice");

    expect(
      screen.getByRole("button", { name: /^Minim.*best score 93, mastered$/ }),
    ).toBeOnTheScreen();
  });

  test("a failed read offers Retry instead of the empty state", async () => {
    await renderApp("/journal");
    jest
      .mocked(AsyncStorage.getAllKeys)
      .mockRejectedValueOnce(new Error("SQLITE_IOERR"));
    await openProgress();

    fireEvent.press(screen.getByRole("button", { name: "Retry" }));

    expect(
      await screen.findByRole("button", { name: /^Minim/ }),
    ).toBeOnTheScreen();
  });
});
