import { fireEvent, screen } from "expo-router/testing-library";
import { advanceTime, renderApp } from "@/test/renderApp";

async function playOval() {
  await renderApp("/stroke/copperplate-oval");
  fireEvent.press(screen.getByRole("button", { name: "Play demonstration" }));
  await advanceTime();
}

test("the demonstration stops by itself", async () => {
  await playOval();

  await advanceTime(10_000);

  expect(
    screen.getByRole("button", { name: "Play demonstration" }),
  ).toBeOnTheScreen();
});

test("the demonstration stops when another screen covers it", async () => {
  await playOval();

  fireEvent.press(screen.getByRole("button", { name: "Practise" }));
  await advanceTime();

  expect(
    screen.queryByTestId("demonstration", { includeHiddenElements: true }),
  ).toBeNull();
});

test("a letter under Builds opens on the canvas", async () => {
  const app = await renderApp("/stroke/copperplate-oval");

  fireEvent.press(screen.getByRole("button", { name: "Practise Letter a" }));

  expect(app.getPathname()).toBe("/practice/copperplate-letter-a");
});

test.each([
  "/stroke/unknown",
  "/hand/unknown",
  "/attempt?detail=x",
  "/unknown",
])("%s shows the not-found screen", async (url) => {
  await renderApp(url);

  expect(screen.getByText("Page not found")).toBeOnTheScreen();
});
