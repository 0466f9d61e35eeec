import AsyncStorage from "@react-native-async-storage/async-storage";
import { screen } from "expo-router/testing-library";
import { askQuestion, storeExchanges } from "@/test/coachHelpers";
import { FakeCoachClient } from "@/test/FakeCoachClient";
import { pressButton, renderApp } from "@/test/renderApp";

const ROW_NAME = /^Clear coach history/;

test("clearing removes the thread from storage and keeps today's count", async () => {
  const app = await renderApp("/coach");
  await askQuestion("Which nib?");
  await pressButton("Settings");

  await pressButton(ROW_NAME);

  expect(screen.getByText("No questions to clear")).toBeOnTheScreen();
  app.unmount();
  await renderApp("/coach");
  expect(screen.queryByText("Which nib?")).toBeNull();
  expect(screen.getByText("4 of 5 questions left today")).toBeOnTheScreen();
});

test("declining the confirmation keeps the history", async () => {
  await storeExchanges(2);
  await renderApp("/settings", { requestConfirmation: async () => false });

  await pressButton(ROW_NAME);

  expect(screen.getByText("2 questions on this device")).toBeOnTheScreen();
});

test("a failed removal is reported and keeps the history", async () => {
  await storeExchanges(2);
  await renderApp("/settings");
  jest
    .mocked(AsyncStorage.multiRemove)
    .mockRejectedValueOnce(new Error("Database locked"));

  await pressButton(ROW_NAME);

  expect(screen.getByText(/could not be cleared/)).toBeOnTheScreen();
  expect(screen.getByText("2 questions on this device")).toBeOnTheScreen();
});

test("the row is disabled while a reply is pending", async () => {
  await renderApp("/coach", {
    coachClient: new FakeCoachClient({ delayMs: 5000 }),
  });
  await askQuestion("Which nib?");

  await pressButton("Settings");

  expect(screen.getByRole("button", { name: ROW_NAME })).toBeDisabled();
});

test("clearing also removes a record that cannot be read", async () => {
  await AsyncStorage.setItem("ductus/coach-exchange/corrupt", "{");
  await renderApp("/settings");

  await pressButton(ROW_NAME);

  expect(
    await AsyncStorage.getItem("ductus/coach-exchange/corrupt"),
  ).toBeNull();
});
