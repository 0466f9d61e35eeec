import { coachMessages } from "@ductus/content";
import { getNetworkStateAsync } from "expo-network";
import { fireEvent, screen } from "expo-router/testing-library";
import { Keyboard } from "react-native";
import {
  askQuestion,
  exhaustFreeQuestions,
  getQuestionField,
} from "../coachHelpers";
import { FakeCoachClient } from "../FakeCoachClient";
import { advanceTime, pressButton, renderApp } from "../renderApp";

test("a sixth free question shows the upsell card and sends no request", async () => {
  const coachClient = new FakeCoachClient();
  await renderApp("/coach", { coachClient });
  await exhaustFreeQuestions();

  await askQuestion("Why is my oval flat?");

  expect(
    screen.getByRole("button", { name: "See Pro plans" }),
  ).toBeOnTheScreen();
  expect(screen.getByText(/Your question was not sent/)).toBeOnTheScreen();
  expect(coachClient.requests).toHaveLength(5);
  expect(getQuestionField()).toHaveDisplayValue("Why is my oval flat?");
});

test("the counter shows 5 remaining after local midnight", async () => {
  jest.useFakeTimers({ now: new Date(2027, 2, 1, 23, 59) });
  await renderApp("/coach", { coachClient: new FakeCoachClient() });
  await exhaustFreeQuestions();
  expect(screen.getByText("0 of 5 questions left today")).toBeOnTheScreen();

  await advanceTime(60_000);

  expect(screen.getByText("5 of 5 questions left today")).toBeOnTheScreen();
  expect(screen.queryByText("See Pro plans")).toBeNull();
});

test("a question in airplane mode gets a calligraphy answer with the offline badge", async () => {
  jest.mocked(getNetworkStateAsync).mockResolvedValue({ isConnected: false });
  const coachClient = new FakeCoachClient();
  await renderApp("/coach", { coachClient });

  await askQuestion("why do my upstrokes catch?");

  expect(screen.getByText("Offline answer")).toBeOnTheScreen();
  expect(screen.getByText(/^On an upstroke/)).toBeOnTheScreen();
  expect(coachClient.requests).toHaveLength(0);
});

test("an off-topic question online is steered back to calligraphy, even if the server returns a recipe", async () => {
  const coachClient = new FakeCoachClient({
    text: "I think you need flour, water and yeast. Bake for 30 minutes.",
  });
  await renderApp("/coach", { coachClient });

  await askQuestion("how do I bake bread?");

  expect(coachClient.requests[0]?.system).toMatch(/only.*calligraphy/);
  expect(screen.getByText(coachMessages.redirect)).toBeOnTheScreen();
  expect(screen.queryByText(/flour|yeast/)).toBeNull();
});

test("Done dismisses the keyboard, keeps the draft and leaves the tab bar visible", async () => {
  const dismissKeyboard = jest.spyOn(Keyboard, "dismiss");
  await renderApp("/coach");
  fireEvent(getQuestionField(), "focus");
  fireEvent.changeText(getQuestionField(), "Why do my");

  await pressButton("Done");

  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
  expect(getQuestionField()).toHaveDisplayValue("Why do my");
  expect(screen.getByLabelText("Journal")).toBeVisible();
});
