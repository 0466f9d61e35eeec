import { router } from "expo-router";
import { act, fireEvent, screen } from "expo-router/testing-library";
import { FAKE_PLANS, FakeBilling } from "../FakeBilling";
import { advanceTime, renderApp } from "../renderApp";

test("the Pro screen shows prices, renewal terms and legal links before Buy, and a purchase removes the counter", async () => {
  const app = await renderApp("/coach", { billing: new FakeBilling() });
  expect(screen.getByText("5 of 5 questions left today")).toBeOnTheScreen();
  act(() => router.push("/pro"));
  await advanceTime();

  for (const { price, renewalText } of FAKE_PLANS) {
    expect(screen.getByText(price)).toBeVisible();
    expect(screen.getByText(renewalText)).toBeVisible();
  }
  const controlLabels = screen
    .getAllByRole(/^(link|button)$/)
    .map((control) => control.props.accessibilityLabel);
  expect(controlLabels).toEqual(["Back", "Terms", "Privacy", "Buy", "Restore"]);

  fireEvent.press(screen.getByRole("button", { name: "Buy" }));
  await advanceTime();

  expect(app.getPathname()).toBe("/coach");
  expect(screen.getByLabelText("Your question")).toBeOnTheScreen();
  expect(screen.queryByText(/questions left today/)).toBeNull();
});
