import AsyncStorage from "@react-native-async-storage/async-storage";
import { fireEvent, screen } from "expo-router/testing-library";
import { createQueryClient } from "@/storage/createQueryClient";
import { askQuestion, storeExchanges } from "@/test/coachHelpers";
import { CANNED_REPLY, FakeCoachClient } from "@/test/FakeCoachClient";
import fixture from "@/test/fixtures/coach-v1.json";
import { advanceTime, pressButton, renderApp } from "@/test/renderApp";
import { historyQuery, MAX_EXCHANGE_COUNT } from "./history";

async function readStoredQuestions(): Promise<string[]> {
  const { exchanges } = await createQueryClient().fetchQuery(historyQuery);
  return exchanges.map(({ question }) => question.text);
}

function failNextWrite(): void {
  jest
    .mocked(AsyncStorage.setItem)
    .mockRejectedValueOnce(new Error("Disk full"));
}

beforeEach(() => jest.useFakeTimers({ now: new Date(2027, 0, 10, 12) }));

test("opens format version 1", async () => {
  await AsyncStorage.multiSet(
    Object.entries(fixture).map(([key, record]) => [
      key,
      JSON.stringify(record),
    ]),
  );

  await renderApp("/coach");

  for (const text of [
    "Why is my oval flat?",
    "Begin with a hairline.",
    "Offline answer",
    "Which ink suits Uncial?",
    "Retry",
    "4 of 5 questions left today",
  ]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

test("a question interrupted by a restart is free, and Retry answers it once", async () => {
  const app = await renderApp("/coach", {
    coachClient: new FakeCoachClient({ delayMs: 15_000 }),
  });
  await askQuestion("Which nib?");
  app.unmount();
  jest.clearAllTimers();
  await renderApp("/coach", { coachClient: new FakeCoachClient() });
  expect(screen.getByText("5 of 5 questions left today")).toBeOnTheScreen();

  await pressButton("Retry");

  expect(screen.getByText(CANNED_REPLY)).toBeOnTheScreen();
  expect(screen.getByText("4 of 5 questions left today")).toBeOnTheScreen();
  expect(await readStoredQuestions()).toEqual(["Which nib?"]);
});

test("a question that cannot be stored stays on screen and is not sent", async () => {
  const coachClient = new FakeCoachClient();
  await renderApp("/coach", { coachClient });
  failNextWrite();

  await askQuestion("Which nib?");

  expect(screen.getByText("Which nib?")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Retry" })).toBeEnabled();
  expect(coachClient.requests).toHaveLength(0);
});

test("a reply that cannot be stored fails the question without counting it", async () => {
  await renderApp("/coach", {
    coachClient: new FakeCoachClient({ delayMs: 1000 }),
  });
  await askQuestion("Which nib?");

  failNextWrite();
  await advanceTime(1000);

  expect(screen.getByRole("button", { name: "Retry" })).toBeEnabled();
  expect(screen.getByText("5 of 5 questions left today")).toBeOnTheScreen();
});

test("a new question evicts the oldest at the bound", async () => {
  await storeExchanges(MAX_EXCHANGE_COUNT);
  await renderApp("/coach");

  await askQuestion("Which nib?");

  const questions = await readStoredQuestions();
  expect(questions).toHaveLength(MAX_EXCHANGE_COUNT);
  expect([questions[0], questions.at(-1)]).toEqual([
    "Question 1",
    "Which nib?",
  ]);
});

test("the order survives a clock that is set back", async () => {
  await renderApp("/coach");
  await askQuestion("First");
  jest.setSystemTime(new Date(2027, 0, 9));

  await askQuestion("Second");

  expect(await readStoredQuestions()).toEqual(["First", "Second"]);
});

test("an unreadable record is reported and left in storage while the others load", async () => {
  await storeExchanges(1);
  await AsyncStorage.setItem("ductus/coach-exchange/corrupt", "{");

  await renderApp("/coach");

  expect(screen.getByText("Question 0")).toBeOnTheScreen();
  expect(
    screen.getByText("1 earlier question could not be read."),
  ).toBeOnTheScreen();
  expect(await AsyncStorage.getItem("ductus/coach-exchange/corrupt")).toBe("{");
});

test("Try again loads the thread after a failed read", async () => {
  await storeExchanges(1);
  await renderApp("/");
  jest
    .mocked(AsyncStorage.getAllKeys)
    .mockRejectedValueOnce(new Error("Database locked"));
  fireEvent.press(screen.getByLabelText("Coach"));
  await advanceTime();

  await pressButton("Try again");

  expect(screen.getByText("Question 0")).toBeOnTheScreen();
});
