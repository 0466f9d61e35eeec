import { readFileSync } from "node:fs";
import { join } from "node:path";
import { fireEvent, screen } from "expo-router/testing-library";
import { version } from "@/package.json";
import { renderApp } from "@/test/renderApp";
import fontLicenses from "./fontLicenses.json";

test("About shows the package version", async () => {
  await renderApp("/about");

  expect(screen.getByText(`Version ${version}`)).toBeOnTheScreen();
});

test("a font's card expands to its full license", async () => {
  await renderApp("/about");
  expect(screen.queryByText(/PERMISSION & CONDITIONS/)).toBeNull();

  fireEvent.press(screen.getByRole("button", { name: /^League Spartan/ }));

  expect(screen.getByText(/PERMISSION & CONDITIONS/)).toBeOnTheScreen();
});

test.each([
  "@expo-google-fonts/league-spartan/LICENSE_FONT",
  "@expo/vector-icons/LICENSE",
])("the copyright notices of %s are listed", (licensePath) => {
  const path = join(__dirname, "../../../../../node_modules", licensePath);
  const expected =
    readFileSync(path, "utf8").match(/^Copyright .*\d{4}.*/gm) ?? [];

  expect(expected).not.toHaveLength(0);
  expect(fontLicenses.flatMap((license) => license.copyrightNotices)).toEqual(
    expect.arrayContaining(expected),
  );
});
