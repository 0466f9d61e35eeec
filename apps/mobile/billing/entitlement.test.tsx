import AsyncStorage from "@react-native-async-storage/async-storage";
import { addDays } from "date-fns/addDays";
import { router } from "expo-router";
import { act, fireEvent, screen } from "expo-router/testing-library";
import { createProEntitlement, FakeBilling } from "@/test/FakeBilling";
import storedEntries from "@/test/fixtures/entitlement-v1.json";
import { advanceTime, renderApp, setAppState } from "@/test/renderApp";
import { FREE_ENTITLEMENT } from "./Billing";
import { isEntitlementActive } from "./entitlement";

const STORE_DELAY_MS = 30_000;
const DAY_MS = 24 * 60 * 60 * 1000;

function isProShown(): boolean {
  return screen.queryByText("You have Pro") !== null;
}

async function cycleForeground(): Promise<void> {
  await setAppState("background");
  await setAppState("active");
  await advanceTime();
}

async function purchaseAndReopenPro(): Promise<void> {
  fireEvent.press(screen.getByRole("button", { name: "Buy" }));
  await advanceTime();
  act(() => router.push("/pro"));
  await advanceTime();
}

test.each([
  ["2027-03-01T12:00:00.001Z", true],
  ["2027-03-01T12:00:00.000Z", false],
  ["2027-03-01T13:00:00+02:00", false],
  [null, true],
])("at noon UTC, expiresAt %s is active: %s", (expiresAt, expected) => {
  const entitlement = { isPro: true, plan: null, expiresAt };

  expect(isEntitlementActive(entitlement, new Date("2027-03-01T12:00Z"))).toBe(
    expected,
  );
});

test("a version 1 record applies before a slow store responds", async () => {
  await AsyncStorage.multiSet(Object.entries(storedEntries));

  await renderApp("/pro", {
    billing: new FakeBilling({ delayMs: STORE_DELAY_MS }),
  });

  expect(
    screen.getByText(/^Yearly plan, paid until .* 2099$/),
  ).toBeOnTheScreen();
});

test("a purchase survives an offline relaunch", async () => {
  const app = await renderApp("/pro", { billing: new FakeBilling() });
  await purchaseAndReopenPro();
  app.unmount();

  await renderApp("/pro", { billing: new FakeBilling({ isOffline: true }) });

  expect(isProShown()).toBe(true);
});

test("a purchase applies when the cache cannot be written", async () => {
  await renderApp("/pro", { billing: new FakeBilling() });
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error("ENOSPC"));

  await purchaseAndReopenPro();

  expect(isProShown()).toBe(true);
});

test("the launch recheck replaces an unreadable record", async () => {
  await AsyncStorage.setItem("ductus/entitlement/current", "{");

  await renderApp("/pro", {
    billing: new FakeBilling({ entitlement: createProEntitlement() }),
  });

  expect(isProShown()).toBe(true);
});

test("the foreground recheck removes a refunded subscription", async () => {
  const billing = new FakeBilling({ entitlement: createProEntitlement() });
  await renderApp("/pro", { billing });
  expect(isProShown()).toBe(true);

  billing.entitlement = FREE_ENTITLEMENT;
  await cycleForeground();

  expect(isProShown()).toBe(false);
});

test("a slow recheck does not overwrite a later purchase", async () => {
  const billing = new FakeBilling();
  await renderApp("/pro", { billing });
  billing.delayMs = STORE_DELAY_MS;
  await cycleForeground();
  billing.delayMs = 0;

  await purchaseAndReopenPro();
  await advanceTime(STORE_DELAY_MS);

  expect(isProShown()).toBe(true);
});

test("of two overlapping rechecks, the later one applies", async () => {
  const billing = new FakeBilling({ delayMs: STORE_DELAY_MS });
  await renderApp("/pro", { billing });

  billing.entitlement = createProEntitlement();
  await cycleForeground();
  await advanceTime(STORE_DELAY_MS);

  expect(isProShown()).toBe(true);
});

test("Pro ends at an expiresAt beyond the 32-bit timeout limit", async () => {
  const entitlement = createProEntitlement("monthly", addDays(new Date(), 31));
  await renderApp("/pro", { billing: new FakeBilling({ entitlement }) });

  await advanceTime(30 * DAY_MS);
  expect(isProShown()).toBe(true);
  await advanceTime(2 * DAY_MS);

  expect(isProShown()).toBe(false);
});

test("Pro that expired in the background ends on foreground, offline", async () => {
  const billing = new FakeBilling({ entitlement: createProEntitlement() });
  await renderApp("/pro", { billing });
  billing.isOffline = true;

  jest.setSystemTime(addDays(new Date(), 32));
  await cycleForeground();

  expect(isProShown()).toBe(false);
});

test("expiry brings the coach's counter back", async () => {
  const entitlement = createProEntitlement("monthly", addDays(new Date(), 1));
  await renderApp("/coach", { billing: new FakeBilling({ entitlement }) });
  expect(screen.queryByText(/questions left today/)).toBeNull();

  await advanceTime(2 * DAY_MS);

  expect(screen.getByText("5 of 5 questions left today")).toBeOnTheScreen();
});
