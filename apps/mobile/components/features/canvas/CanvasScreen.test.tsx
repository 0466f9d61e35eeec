import { rasterizeInk } from "@ductus/stroke-engine/testing";
import { fireEvent, screen } from "expo-router/testing-library";
import { ScreenStackItem } from "react-native-screens";
import { writePreference } from "@/settings/preferences";
import {
  drawStroke,
  getGuidePoints,
  getInkPaths,
  openCanvas,
  setCanvasSize,
} from "@/test/canvas";
import {
  advanceTime,
  pressButton,
  renderApp,
  setAppState,
} from "@/test/renderApp";

const STYLUS = { getPressure: (index) => 0.4 + (index % 3) / 100 };

const pressSwitch = (name) =>
  fireEvent.press(screen.getByRole("switch", { name }));
const queryScore = () => screen.queryByRole("button", { name: /^Score \d+/ });

test("Undo removes only the last stroke", async () => {
  await openCanvas("copperplate-shade");
  await drawStroke(getGuidePoints());
  const firstPaths = getInkPaths();
  await drawStroke(getGuidePoints().reverse());

  await pressButton("Undo last stroke");

  expect(getInkPaths()).toEqual(firstPaths);
});

test("Clear removes all ink", async () => {
  await openCanvas("copperplate-shade");
  await drawStroke(getGuidePoints());
  await drawStroke(getGuidePoints());

  await pressButton("Clear");

  expect(getInkPaths()).toEqual([]);
});

test.each([
  ["Show guide", "dashed-guide"],
  ["Show slant lines", "slant-lines"],
])("the %s switch hides its lines", async (name, testId) => {
  await openCanvas("copperplate-shade");

  pressSwitch(name);

  expect(screen.queryByTestId(testId)).toBeNull();
});

test("only the latest five attempts are drawn", async () => {
  await openCanvas("copperplate-shade");

  for (let count = 0; count < 7; count++) await drawStroke(getGuidePoints());

  expect(getInkPaths()).toHaveLength(5);
});

test("a finger leaves no mark after a stylus has drawn", async () => {
  await openCanvas("copperplate-shade");
  await drawStroke(getGuidePoints(), STYLUS);

  await drawStroke(getGuidePoints());

  expect(getInkPaths()).toHaveLength(1);
});

test("Use finger brings finger input back", async () => {
  await openCanvas("copperplate-shade");
  await drawStroke(getGuidePoints(), STYLUS);
  await drawStroke(getGuidePoints());

  await pressButton("Use finger");
  await drawStroke(getGuidePoints());

  expect(getInkPaths()).toHaveLength(2);
});

test("with Stylus only, a finger leaves no mark from the start", async () => {
  await writePreference("isStylusOnly", true);
  await openCanvas("copperplate-shade");

  await drawStroke(getGuidePoints());

  expect(getInkPaths()).toEqual([]);
});

test("after a stroke of constant pressure, a stylus draws by speed", async () => {
  await openCanvas("east-asian-vertical");
  const line = Array.from({ length: 40 }, (_, index) => ({
    x: 100,
    y: index * 2,
  }));

  await drawStroke(line, { getPressure: () => 0.1 });
  await drawStroke(line, { getPressure: () => 0.1 });

  const [bySensor, bySpeed] = getInkPaths().map((path) =>
    rasterizeInk(path).measureWidth({ x: 100, y: 50 }),
  );
  expect(bySpeed).toBeGreaterThan(2 * bySensor);
});

test.each([
  ["backgrounding", () => setAppState("background")],
  ["a rotation", () => setCanvasSize(700, 300)],
])(
  "%s ends the stroke in progress and keeps its ink unscored",
  async (_, interrupt) => {
    await openCanvas("copperplate-shade");
    await drawStroke(getGuidePoints(), { isHeld: true });

    await interrupt();

    expect(getInkPaths()).toHaveLength(1);
    expect(queryScore()).toBeNull();
  },
);

test("ink stays on its guide after a rotation", async () => {
  await openCanvas("copperplate-shade");
  const [start] = getGuidePoints();
  await drawStroke(getGuidePoints());

  await setCanvasSize(700, 180);

  const [scale, , , , offsetX, offsetY] =
    screen.getByTestId("ink-stroke").props.matrix;
  expect(start.x * scale + offsetX).toBeCloseTo(getGuidePoints()[0].x, 1);
  expect(start.y * scale + offsetY).toBeCloseTo(getGuidePoints()[0].y, 1);
});

test("the canvas turns off the back swipe", async () => {
  await openCanvas("copperplate-shade");

  const screens = screen.UNSAFE_getAllByType(ScreenStackItem);

  expect(screens.at(-1).props.gestureEnabled).toBe(false);
});

test("drawing stops the demonstration", async () => {
  await openCanvas("copperplate-oval");
  await pressButton("Play demonstration");
  await advanceTime();

  await drawStroke(getGuidePoints().slice(0, 5), { isHeld: true });

  expect(screen.queryByTestId("demonstration")).toBeNull();
});

test("an unknown exercise shows the not-found screen", async () => {
  await renderApp("/practice/no-such-stroke");

  expect(screen.getByText("Page not found")).toBeOnTheScreen();
});
