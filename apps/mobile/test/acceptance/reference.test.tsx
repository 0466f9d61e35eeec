import { findStroke } from "@ductus/content";
import { fireEvent, screen } from "expo-router/testing-library";
import { advanceTime, renderApp, setAppState } from "../renderApp";

test("the stroke detail shows nib, ink, letterforms, character, use and what to avoid", async () => {
  const shade = findStroke("copperplate-shade");
  await renderApp();

  fireEvent.press(screen.getByRole("button", { name: /^Copperplate/ }));
  fireEvent.press(await screen.findByRole("button", { name: /^Shade,/ }));

  for (const text of [
    shade.nib,
    shade.ink,
    shade.character,
    shade.useWhere,
    shade.avoid,
  ]) {
    expect(await screen.findByText(text)).toBeOnTheScreen();
  }
  expect(
    screen.getByRole("button", {
      name: `Practise Letter ${shade.letterforms[0]}`,
    }),
  ).toBeOnTheScreen();
});

test("the stroke detail requests frames while playing and none during 60 s in the background", async () => {
  await renderApp("/stroke/copperplate-oval");
  const requestFrame = jest.spyOn(globalThis, "requestAnimationFrame");
  fireEvent.press(screen.getByRole("button", { name: "Play demonstration" }));
  await advanceTime(500);
  const foregroundFrameCount = requestFrame.mock.calls.length;

  await setAppState("background");
  await advanceTime();
  requestFrame.mockClear();
  await advanceTime(60_000);

  expect(foregroundFrameCount).toBeGreaterThan(10);
  expect(requestFrame).not.toHaveBeenCalled();
});
