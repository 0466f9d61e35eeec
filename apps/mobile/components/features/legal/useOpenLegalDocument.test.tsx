import { fireEvent, screen } from "expo-router/testing-library";
import { FakeBilling } from "@/test/FakeBilling";
import { advanceTime, renderApp } from "@/test/renderApp";

const linking = jest.requireMock<typeof import("expo-linking")>("expo-linking");

/** Delivers each opened link to the router's listener, as the operating system does. */
beforeEach(() => {
  const addListener = jest.spyOn(linking, "addEventListener");
  jest.spyOn(linking, "openURL").mockImplementation(async (url) => {
    addListener.mock.lastCall?.[1]({ url });
    return true;
  });
});

test.each([
  ["/pro", "link", "Terms", "/terms"],
  ["/pro", "link", "Privacy", "/privacy"],
  ["/settings", "button", "Terms", "/terms"],
  ["/settings", "button", "Privacy", "/privacy"],
])(
  "on %s, the %s %s opens %s and Back returns",
  async (initialPath, role, name, expectedPath) => {
    const app = await renderApp(initialPath, { billing: new FakeBilling() });

    fireEvent.press(screen.getByRole(role, { name }));
    await advanceTime();
    expect(app.getPathname()).toBe(expectedPath);
    expect(screen.getByRole("heading", { name })).toBeOnTheScreen();

    fireEvent.press(screen.getByRole("button", { name: "Back" }));
    await advanceTime();
    expect(app.getPathname()).toBe(initialPath);
  },
);

test("a link that fails to open is reported", async () => {
  await renderApp("/settings");
  jest.mocked(linking.openURL).mockRejectedValue(new Error("No activity"));

  fireEvent.press(screen.getByRole("button", { name: "Terms" }));
  await advanceTime();

  expect(screen.getByText(/could not be opened/)).toBeOnTheScreen();
});
