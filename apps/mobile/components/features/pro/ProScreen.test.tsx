import { fireEvent, screen } from "expo-router/testing-library";
import { FREE_ENTITLEMENT } from "@/billing/Billing";
import {
  createProEntitlement,
  FakeBilling,
  REFUSAL_MESSAGE,
} from "@/test/FakeBilling";
import { advanceTime, pressButton, renderApp } from "@/test/renderApp";

const STORE_DELAY_MS = 30_000;

test("Buy is disabled while the plans load", async () => {
  await renderApp("/pro", {
    billing: new FakeBilling({ delayMs: STORE_DELAY_MS }),
  });

  expect(screen.getByText("Loading plans")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Buy" })).toBeDisabled();
});

test("Retry loads the plans after a failure", async () => {
  const billing = new FakeBilling({ isOffline: true });
  await renderApp("/pro", { billing });
  expect(screen.getByText("The plans could not be loaded")).toBeOnTheScreen();

  billing.isOffline = false;
  await pressButton("Retry");

  expect(screen.getAllByRole("radio")).toHaveLength(2);
});

test("a build with no store says so and offers nothing to buy", async () => {
  await renderApp("/pro");

  expect(screen.getByText(/not available in this version/)).toBeOnTheScreen();
  expect(screen.queryByRole("radio")).toBeNull();
  expect(screen.queryByRole("button", { name: "Buy" })).toBeNull();
});

test("Buy purchases the selected plan and opens Coach", async () => {
  const billing = new FakeBilling();
  const app = await renderApp("/pro", { billing });

  fireEvent.press(screen.getByRole("radio", { name: /^Yearly/ }));
  await pressButton("Buy");

  expect(billing.requestedPlanIds).toEqual(["yearly"]);
  expect(app.getPathname()).toBe("/coach");
});

test("repeated taps on Buy make one purchase", async () => {
  const billing = new FakeBilling();
  await renderApp("/pro", { billing });
  billing.delayMs = STORE_DELAY_MS;

  fireEvent.press(screen.getByRole("button", { name: "Buy" }));
  await pressButton("Buy");
  await pressButton("Buy");

  expect(billing.requestedPlanIds).toEqual(["monthly"]);
  expect(screen.getByRole("button", { name: "Buy" })).toBeBusy();
});

test("a cancelled purchase changes nothing", async () => {
  await renderApp("/pro", {
    billing: new FakeBilling({ purchaseBehavior: "cancel" }),
  });

  await pressButton("Buy");

  expect(screen.queryByRole("alert")).toBeNull();
  expect(screen.getByRole("button", { name: "Buy" })).not.toBeBusy();
});

test("a refused purchase shows the store's message and keeps the offer", async () => {
  await renderApp("/pro", {
    billing: new FakeBilling({ purchaseBehavior: "refuse" }),
  });

  await pressButton("Buy");

  expect(screen.getByText(REFUSAL_MESSAGE)).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Buy" })).toBeEnabled();
});

test.each(["Buy", "Restore"])(
  "%s shows an error when the store is unreachable",
  async (name) => {
    const billing = new FakeBilling();
    await renderApp("/pro", { billing });
    billing.isOffline = true;

    await pressButton(name);

    expect(screen.getByText(/The store did not answer/)).toBeOnTheScreen();
  },
);

test.each([
  ["rejects", () => Promise.reject(new Error("Connection lost"))],
  ["is still free", () => Promise.resolve(FREE_ENTITLEMENT)],
])(
  "a purchase whose entitlement %s points to Restore",
  async (_, getEntitlement) => {
    await renderApp("/pro", { billing: new FakeBilling({ getEntitlement }) });

    await pressButton("Buy");

    expect(screen.getByText(/Don’t buy again/)).toBeOnTheScreen();
  },
);

test("a purchase that finishes after Back does not navigate", async () => {
  const billing = new FakeBilling();
  const app = await renderApp("/pro", { billing });
  billing.delayMs = STORE_DELAY_MS;

  await pressButton("Buy");
  await pressButton("Back");
  await advanceTime(2 * STORE_DELAY_MS);

  expect(billing.entitlement.isPro).toBe(true);
  expect(app.getPathname()).toBe("/");
});

test("Restore opens Coach when the store has a subscription", async () => {
  const billing = new FakeBilling();
  const app = await renderApp("/pro", { billing });
  billing.entitlement = createProEntitlement();

  await pressButton("Restore");

  expect(app.getPathname()).toBe("/coach");
});

test("Restore says when there is nothing to restore", async () => {
  await renderApp("/pro", { billing: new FakeBilling() });

  await pressButton("Restore");

  expect(screen.getByText(/no active subscription/)).toBeOnTheScreen();
});

test("a subscriber sees the plan and date in place of the offer", async () => {
  const entitlement = createProEntitlement("yearly", new Date(2099, 2, 14));
  await renderApp("/pro", { billing: new FakeBilling({ entitlement }) });

  expect(
    screen.getByText("Yearly plan, paid until 14 Mar 2099"),
  ).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Buy" })).toBeNull();
});
