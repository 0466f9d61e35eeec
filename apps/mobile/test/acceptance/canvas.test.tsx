import { rasterizeInk } from "@ductus/stroke-engine/testing";
import { screen } from "expo-router/testing-library";
import { drawStroke, getInkPaths, openCanvas } from "../canvas";

const createVerticalLine = (x, fromY, toY) =>
  Array.from({ length: 41 }, (_, index) => ({
    x,
    y: fromY + ((toY - fromY) * index) / 40,
  }));

test("on the Oval's canvas a stylus draws a hairline upward and a shade downward, over the start dot, guide and slant lines", async () => {
  await openCanvas("copperplate-oval");
  const getPressure = (index) => 0.8 + (index % 3) / 100;

  await drawStroke(createVerticalLine(60, 200, 40), { getPressure });
  await drawStroke(createVerticalLine(160, 40, 200), { getPressure });

  const ink = rasterizeInk(getInkPaths().join(""));
  expect(ink.measureWidth({ x: 60, y: 120 })).toBeGreaterThan(0.5);
  expect(ink.measureWidth({ x: 60, y: 120 })).toBeLessThanOrEqual(1.5);
  expect(ink.measureWidth({ x: 160, y: 120 })).toBeGreaterThan(6);
  for (const testId of ["start-dot", "dashed-guide", "slant-lines"]) {
    expect(screen.getByTestId(testId)).toBeOnTheScreen();
  }
});
