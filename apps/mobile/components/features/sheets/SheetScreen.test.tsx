import AsyncStorage from "@react-native-async-storage/async-storage";
import { screen, userEvent } from "expo-router/testing-library";
import storedSettings from "@/test/fixtures/sheet-settings-v1.json";
import { advanceTime, renderApp } from "@/test/renderApp";

async function pressControl(
  role: "button" | "radio",
  name: string | RegExp,
): Promise<void> {
  await userEvent.press(screen.getByRole(role, { name }));
  await advanceTime();
}

test("a hand's alphabet is shared at the chosen size on the chosen paper", async () => {
  const { services } = await renderApp("/hand/italic");
  await pressControl("button", "Print a practice sheet");

  await pressControl("radio", "Alphabet");
  await pressControl("radio", "US Letter");
  await pressControl("button", "Larger nib width");
  await pressControl("button", "Share PDF");

  expect(services.sharePdf).toHaveBeenCalledWith({
    fileName: "ductus-italic-alphabet-2.4mm-letter",
    html: expect.stringContaining("x-height 12 mm"),
    width: 612,
    height: 792,
  });
});

test.each([
  ["copperplate-oval", "Oval"],
  ["gothic-letter-a", "Letter a"],
])("%s offers itself and lines alone", async (exerciseId, name) => {
  await renderApp(`/sheet?exerciseId=${exerciseId}`);

  expect(screen.getByRole("radio", { name })).toBeChecked();
  expect(screen.getByRole("radio", { name: "Lines only" })).not.toBeChecked();
});

test.each(["/sheet", "/sheet?handId=runic", "/sheet?exerciseId=italic"])(
  "%s is not found",
  async (url) => {
    await renderApp(url);

    expect(screen.getByText("Page not found")).toBeOnTheScreen();
  },
);

test("the preview turns to the next page", async () => {
  await renderApp("/sheet?handId=copperplate");

  await pressControl("button", "Next page");

  expect(screen.getByLabelText(/^Preview of page 2:/)).toBeOnTheScreen();
});

test("the preview stays on a page that exists when the sheet gets shorter", async () => {
  await renderApp("/sheet?handId=copperplate");
  await pressControl("button", "Next page");

  for (let index = 0; index < 6; index++)
    await pressControl("button", "Smaller x-height");

  expect(screen.getByLabelText(/^Preview of page 1:/)).toBeOnTheScreen();
});

test("the stepper stops at the largest size", async () => {
  await renderApp("/sheet?handId=east-asian");

  for (let index = 0; index < 4; index++)
    await pressControl("button", "Larger square");

  expect(screen.getByText("60 mm")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Larger square" })).toBeDisabled();
});

test("a press while the PDF is being prepared is ignored", async () => {
  const sharePdf = jest.fn(() => new Promise<void>(() => {}));
  await renderApp("/sheet?exerciseId=copperplate-oval", { sharePdf });

  await pressControl("button", "Share PDF");
  await pressControl("button", /^Preparing PDF/);

  expect(sharePdf).toHaveBeenCalledTimes(1);
});

test("a failed share shows an error until a retry succeeds", async () => {
  const sharePdf = jest.fn().mockRejectedValueOnce(new Error("ENOSPC"));
  await renderApp("/sheet?exerciseId=copperplate-oval", { sharePdf });

  await pressControl("button", "Share PDF");
  expect(screen.getByRole("alert")).toHaveTextContent(/could not be shared/);

  await pressControl("button", "Share PDF");
  expect(screen.queryByRole("alert")).toBeNull();
});

test("paper and size are remembered after a restart", async () => {
  const app = await renderApp("/sheet?handId=italic");
  await pressControl("radio", "US Letter");
  await pressControl("button", "Smaller nib width");
  app.unmount();

  await renderApp("/sheet?exerciseId=italic-minim");

  expect(screen.getByRole("radio", { name: "US Letter" })).toBeChecked();
  expect(screen.getByText("1.9 mm")).toBeOnTheScreen();
});

test("settings in format version 1 are read", async () => {
  await AsyncStorage.multiSet(Object.entries(storedSettings));

  await renderApp("/sheet?handId=italic");

  expect(screen.getByRole("radio", { name: "US Letter" })).toBeChecked();
  expect(screen.getByText("3.8 mm")).toBeOnTheScreen();
});

test("an unreadable size gives the hand's default", async () => {
  await AsyncStorage.setItem("ductus/sheet-size/italic", "{");

  await renderApp("/sheet?handId=italic");

  expect(screen.getByText("2 mm")).toBeOnTheScreen();
});

test("a choice that cannot be stored still applies, and says so", async () => {
  await renderApp("/sheet?handId=italic");
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error("ENOSPC"));

  await pressControl("radio", "US Letter");

  expect(screen.getByRole("radio", { name: "US Letter" })).toBeChecked();
  expect(screen.getByText(/could not be saved/)).toBeOnTheScreen();
});
