import AsyncStorage from "@react-native-async-storage/async-storage";
import { screen } from "expo-router/testing-library";
import { askQuestion, exhaustFreeQuestions } from "@/test/coachHelpers";
import { FakeCoachClient } from "@/test/FakeCoachClient";
import { advanceTime, renderApp, setAppState } from "@/test/renderApp";

function expectRemainingCount(count: number): void {
  expect(
    screen.getByText(`${count} of 5 questions left today`),
  ).toBeOnTheScreen();
}

beforeEach(() => jest.useFakeTimers({ now: new Date(2027, 2, 10, 12) }));

test("an offline answer counts once", async () => {
  await renderApp("/coach", {
    coachClient: new FakeCoachClient({ status: 500 }),
  });

  await askQuestion("Why do my upstrokes catch?");

  expectRemainingCount(4);
});

test("the count survives a restart", async () => {
  const app = await renderApp("/coach");
  await exhaustFreeQuestions();
  app.unmount();

  await renderApp("/coach");

  expectRemainingCount(0);
});

test("a reply after midnight counts on the date of the send", async () => {
  jest.setSystemTime(new Date(2027, 2, 10, 23, 59, 55));
  await renderApp("/coach", {
    coachClient: new FakeCoachClient({ delayMs: 10_000 }),
  });

  await askQuestion("Which nib?");
  await advanceTime(10_000);

  expect(screen.queryByText("Finding an answer…")).toBeNull();
  expectRemainingCount(5);
});

test("the counter refreshes on foreground", async () => {
  await renderApp("/coach");
  await exhaustFreeQuestions();
  await setAppState("background");

  jest.setSystemTime(new Date(2027, 2, 11, 8));
  await setAppState("active");

  expectRemainingCount(5);
});

test("a send uses the current date when no timer has fired", async () => {
  await renderApp("/coach");
  await exhaustFreeQuestions();

  jest.setSystemTime(new Date(2027, 2, 11, 8));
  await askQuestion("Which nib?");

  expectRemainingCount(4);
});

test("returning to the previous local date restores its count", async () => {
  await renderApp("/coach");
  await exhaustFreeQuestions();
  jest.setSystemTime(new Date(2027, 2, 11, 1));
  await askQuestion("Which nib?");

  jest.setSystemTime(new Date(2027, 2, 10, 22));
  await setAppState("active");

  expectRemainingCount(0);
});

test("a send removes the counts of earlier weeks", async () => {
  await renderApp("/coach");
  await askQuestion("Which nib?");

  jest.setSystemTime(new Date(2027, 2, 20));
  await askQuestion("Which ink?");

  const keys = await AsyncStorage.getAllKeys();
  expect(keys.filter((key) => key.includes("usage-day"))).toEqual([
    "ductus/usage-day/2027-03-20",
  ]);
});
