import { screen } from "expo-router/testing-library";
import type { Billing } from "@/billing/Billing";
import { storelessBilling } from "@/billing/storelessBilling";
import {
  askQuestion,
  exhaustFreeQuestions,
  getQuestionField,
} from "@/test/coachHelpers";
import { FakeCoachClient } from "@/test/FakeCoachClient";
import {
  advanceTime,
  pressButton,
  renderApp,
  setAppState,
} from "@/test/renderApp";

const EXPIRY = new Date(2027, 2, 10, 13);

const getProEntitlement: Billing["getEntitlement"] = async () => ({
  isPro: true,
  plan: "monthly",
  expiresAt: EXPIRY.toISOString(),
});
const proBilling = { ...storelessBilling, getEntitlement: getProEntitlement };

beforeEach(() => jest.useFakeTimers({ now: new Date(2027, 2, 10, 12) }));

test("the card opens the Pro screen", async () => {
  const app = await renderApp("/coach");
  await exhaustFreeQuestions();

  await pressButton("See Pro plans");

  expect(app.getPathname()).toBe("/pro");
});

test("a Pro user sends a sixth question and sees no counter", async () => {
  const coachClient = new FakeCoachClient();
  await renderApp("/coach", { coachClient, billing: proBilling });
  await exhaustFreeQuestions();

  await askQuestion("Which nib?");

  expect(coachClient.requests).toHaveLength(6);
  expect(screen.queryByText(/left today|See Pro plans/)).toBeNull();
});

test("becoming Pro removes the card and the counter and keeps the draft", async () => {
  const billing = { ...storelessBilling };
  await renderApp("/coach", { billing });
  await exhaustFreeQuestions();
  await askQuestion("Which nib?");

  billing.getEntitlement = getProEntitlement;
  await setAppState("active");
  await advanceTime();

  expect(screen.queryByText(/left today|See Pro plans/)).toBeNull();
  expect(getQuestionField()).toHaveDisplayValue("Which nib?");
});

test("expiry is checked on send when no timer has fired", async () => {
  const coachClient = new FakeCoachClient();
  await renderApp("/coach", { coachClient, billing: proBilling });
  await exhaustFreeQuestions();

  jest.setSystemTime(EXPIRY);
  await askQuestion("Which nib?");

  expect(coachClient.requests).toHaveLength(5);
  expect(screen.getByText("See Pro plans")).toBeOnTheScreen();
});
