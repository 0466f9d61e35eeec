import { fireEvent, screen } from "expo-router/testing-library";
import { createProEntitlement, FakeBilling } from "@/test/FakeBilling";
import { advanceTime, renderApp } from "@/test/renderApp";

async function pressRestore(): Promise<void> {
  fireEvent.press(screen.getByRole("button", { name: "Restore purchases" }));
  await advanceTime();
}

test("the status row of a free user opens the Pro screen", async () => {
  const app = await renderApp("/settings");

  fireEvent.press(screen.getByRole("button", { name: /free plan/ }));
  await advanceTime();

  expect(app.getPathname()).toBe("/pro");
});

test("Restore purchases updates the status row", async () => {
  const billing = new FakeBilling();
  await renderApp("/settings", { billing });
  billing.entitlement = createProEntitlement("yearly");

  await pressRestore();

  expect(screen.getByText("Pro is restored.")).toBeOnTheScreen();
  expect(screen.getByText(/^Yearly plan, paid until/)).toBeOnTheScreen();
});

test("a failed restore is reported and keeps the cached subscription", async () => {
  const billing = new FakeBilling({ entitlement: createProEntitlement() });
  await renderApp("/settings", { billing });
  billing.isOffline = true;

  await pressRestore();

  expect(screen.getByText(/The store did not answer/)).toBeOnTheScreen();
  expect(screen.getByText(/^Monthly plan, paid until/)).toBeOnTheScreen();
});
