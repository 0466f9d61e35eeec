import AsyncStorage from "@react-native-async-storage/async-storage";
import { fireEvent, screen } from "expo-router/testing-library";
import { openCanvas } from "@/test/canvas";
import formatOneEntries from "@/test/fixtures/practice-v1.json";
import { advanceTime, renderApp } from "@/test/renderApp";
import { readPreferences, writePreference } from "./preferences";

async function chooseDarkTheme() {
  fireEvent.press(screen.getByRole("radio", { name: "Dark" }));
  await advanceTime();
}

test("format 1 preferences open whole", async () => {
  await AsyncStorage.multiSet(Object.entries(formatOneEntries));

  expect(await readPreferences()).toEqual({
    theme: "dark",
    pressureSensitivity: 1,
    isStylusOnly: true,
    isLeftHanded: true,
  });
});

test("one unreadable preference does not reset the others", async () => {
  await AsyncStorage.multiSet(
    Object.entries({ ...formatOneEntries, "ductus/preference/theme": "{" }),
  );

  expect(await readPreferences()).toMatchObject({
    theme: "system",
    isLeftHanded: true,
  });
});

test("a chosen theme applies after a restart", async () => {
  const firstLaunch = await renderApp("/settings");
  await chooseDarkTheme();
  firstLaunch.unmount();

  const { services } = await renderApp();

  expect(services.setNativeColorScheme).toHaveBeenLastCalledWith("dark");
});

test("a preference that cannot be saved keeps its old value and says so", async () => {
  await renderApp("/settings");
  jest
    .mocked(AsyncStorage.setItem)
    .mockRejectedValueOnce(new Error("SQLITE_FULL"));

  await chooseDarkTheme();

  expect(screen.getByRole("radio", { name: "System" })).toBeChecked();
  expect(screen.getByText(/could not be saved/)).toBeOnTheScreen();
});

test("the left-handed layout reverses the toolbar", async () => {
  await writePreference("isLeftHanded", true);

  await openCanvas("copperplate-oval");

  expect(
    screen.UNSAFE_getByProps({ role: "toolbar" }).props.style.flexDirection,
  ).toBe("row-reverse");
});
