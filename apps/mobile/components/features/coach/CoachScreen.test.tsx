import { router } from "expo-router";
import { act, fireEvent, screen } from "expo-router/testing-library";
import { AccessibilityInfo } from "react-native";
import { GENERAL_EXAMPLE_QUESTIONS } from "@/coach/exampleQuestions";
import { openCoach } from "@/lib/links";
import { askQuestion, getQuestionField } from "@/test/coachHelpers";
import { CANNED_REPLY, FakeCoachClient } from "@/test/FakeCoachClient";
import { advanceTime, pressButton, renderApp } from "@/test/renderApp";

const SHADE_CHIP = "Remove attached stroke: Shade · Copperplate";

async function followCoachLink(
  params: Parameters<typeof openCoach>[0],
): Promise<void> {
  act(() => router.push("/hand/copperplate"));
  act(() => openCoach(params));
  await advanceTime();
}

test("the empty state has three examples and says what is sent", async () => {
  await renderApp("/coach");

  const examples = GENERAL_EXAMPLE_QUESTIONS.map((name) =>
    screen.getByRole("button", { name }),
  );
  expect(examples).toHaveLength(3);
  expect(
    screen.getByText(/last 6 messages.*does not store them/),
  ).toBeOnTheScreen();
});

test("an example is sent without changing the draft", async () => {
  const coachClient = new FakeCoachClient();
  await renderApp("/coach", { coachClient });
  fireEvent.changeText(getQuestionField(), "My nib");

  await pressButton("Why do my upstrokes catch?");

  expect(coachClient.requests[0]?.question).toBe("Why do my upstrokes catch?");
  expect(getQuestionField()).toHaveDisplayValue("My nib");
});

test("an online reply is shown and announced without the badge, and the draft is cleared", async () => {
  await renderApp("/coach", { coachClient: new FakeCoachClient() });

  await askQuestion("Which nib?");

  expect(screen.getByText(CANNED_REPLY)).toBeOnTheScreen();
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    CANNED_REPLY,
  );
  expect(screen.queryByText("Offline answer")).toBeNull();
  expect(getQuestionField()).toHaveDisplayValue("");
});

test("two presses before the next render send one request", async () => {
  const coachClient = new FakeCoachClient();
  await renderApp("/coach", { coachClient });
  const example = screen.getByRole("button", {
    name: "Why do my upstrokes catch?",
  });

  act(() => {
    fireEvent.press(example);
    fireEvent.press(example);
  });
  await advanceTime();

  expect(coachClient.requests).toHaveLength(1);
});

test("Send is disabled while a reply is pending", async () => {
  await renderApp("/coach", {
    coachClient: new FakeCoachClient({ delayMs: 5000 }),
  });
  await askQuestion("Which nib?");

  fireEvent.changeText(getQuestionField(), "Which ink?");

  expect(screen.getByText("Finding an answer…")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Send" })).toBeDisabled();
});

test("an overlong draft is kept, explained and not sent by the return key", async () => {
  await renderApp("/coach");

  fireEvent.changeText(getQuestionField(), "a".repeat(502));
  fireEvent(getQuestionField(), "submitEditing");

  expect(
    screen.getByText("Too long to send. Remove 2 characters."),
  ).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Send" })).toBeDisabled();
  expect(getQuestionField()).toHaveDisplayValue("a".repeat(502));
});

test("Ask coach attaches the stroke, and the reply links to its canvas", async () => {
  const coachClient = new FakeCoachClient();
  const app = await renderApp("/stroke/copperplate-shade", { coachClient });
  await pressButton("Ask coach");
  await askQuestion("Why is it ragged?");

  await pressButton(/^Shade, Practise this/);

  expect(coachClient.requests[0]?.stroke?.name).toBe("Shade");
  expect(app.getPathname()).toBe("/practice/copperplate-shade");
});

test("a removed stroke is attached again by the same link", async () => {
  await renderApp("/coach");
  await followCoachLink({ strokeId: "copperplate-shade" });
  await pressButton(SHADE_CHIP);
  expect(screen.queryByLabelText(SHADE_CHIP)).toBeNull();

  await followCoachLink({ strokeId: "copperplate-shade" });

  expect(screen.getByLabelText(SHADE_CHIP)).toBeOnTheScreen();
});

test("a linked question is added after typed text", async () => {
  await renderApp("/coach");
  fireEvent.changeText(getQuestionField(), "I use a Nikko G.");

  await followCoachLink({ question: "Why 55° & not 100%?" });

  expect(getQuestionField()).toHaveDisplayValue(
    "I use a Nikko G.\nWhy 55° & not 100%?",
  );
});

test("a link with an unknown stroke attaches nothing", async () => {
  await renderApp("/coach?strokeId=unknown&question=Why");

  expect(screen.queryByLabelText(/^Remove attached stroke/)).toBeNull();
  expect(getQuestionField()).toHaveDisplayValue("Why");
});
