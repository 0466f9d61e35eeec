import { POINTED_HAND } from "../scoring/testing/fixtures";
import { createNib } from "./createNib";
import { buildInkPath } from "./inkState";
import { isPressureConstant } from "./isPressureConstant";
import {
  createCircleSamples,
  createLineSamples,
  NIBS,
} from "./testing/inkFixtures";
import { rasterizeInk } from "./testing/rasterizeInk";

const TOP = { x: 100, y: 0 };
const MIDDLE = { x: 100, y: 100 };
const BOTTOM = { x: 100, y: 200 };

function measureMiddleWidth(samples, nib, direction) {
  return rasterizeInk(buildInkPath(samples, nib)).measureWidth(
    MIDDLE,
    direction,
  );
}

const measureDownstroke = (nib, options) =>
  measureMiddleWidth(createLineSamples(TOP, BOTTOM, options), nib);
const measureUpstroke = (nib, options) =>
  measureMiddleWidth(createLineSamples(BOTTOM, TOP, options), nib);

test.each([
  ["pointedPen", 9],
  ["brushPen", 14],
  ["inkBrush", 14],
])("%s draws a full-pressure downstroke %d pt wide", (name, expectedWidth) => {
  expect(measureDownstroke(NIBS[name], { pressure: 1 })).toBeCloseTo(
    expectedWidth,
    0,
  );
});

test("a pointed pen's full-pressure upstroke is at most 1.5 pt wide", () => {
  expect(measureUpstroke(NIBS.pointedPen, { pressure: 1 })).toBeLessThanOrEqual(
    1.5,
  );
});

test("a brush pen's upstroke is capped at pressure 0.15", () => {
  expect(measureUpstroke(NIBS.brushPen, { pressure: 1 })).toBeCloseTo(
    1 + 13 * 0.15,
    0,
  );
});

test("an ink brush rises with full weight", () => {
  expect(measureUpstroke(NIBS.inkBrush, { pressure: 1 })).toBeCloseTo(14, 0);
});

test("a pressed pointed pen is a hairline as soon as it rises out of a turn", () => {
  const raster = rasterizeInk(
    buildInkPath(createCircleSamples(40, 120, 1), NIBS.pointedPen),
  );
  const outward = { x: Math.sin(0.35), y: Math.cos(0.35) };
  const width = raster.measureWidth(
    { x: 100 + 40 * outward.x, y: 100 + 40 * outward.y },
    outward,
  );
  expect(width).toBeLessThan(1.6);
});

test("without a sensor, pressure is 1 - speed / 1.5 pt per ms", () => {
  expect(
    measureDownstroke(NIBS.inkBrush, { speedPtPerSecond: 750 }),
  ).toBeCloseTo(1 + 13 * 0.5, 0);
});

test("a finger's oval swells along the slant and thins across it", () => {
  const raster = rasterizeInk(
    buildInkPath(createCircleSamples(60, 200, null), NIBS.pointedPen),
  );
  const measureAt = (angle) => {
    const outward = { x: -Math.sin(angle), y: -Math.cos(angle) };
    return raster.measureWidth(
      { x: 100 + 60 * outward.x, y: 100 + 60 * outward.y },
      outward,
    );
  };
  expect(measureAt(1.1)).toBeGreaterThan(7);
  expect(measureAt(2.7)).toBeLessThan(2);
});

test.each([
  ["broadEdge", 45],
  ["reed", 70],
])(
  "%s draws a stem by the angle between it and the %d° edge",
  (name, nibAngleDeg) => {
    const expectedWidth = 10 * Math.cos((nibAngleDeg * Math.PI) / 180);
    expect(
      Math.abs(measureDownstroke(NIBS[name], { pressure: 1 }) - expectedWidth),
    ).toBeLessThan(0.7);
  },
);

test("a broad edge draws a hairline along its own angle", () => {
  const samples = createLineSamples({ x: 50, y: 150 }, { x: 150, y: 50 });
  expect(
    measureMiddleWidth(samples, NIBS.broadEdge, {
      x: Math.SQRT1_2,
      y: Math.SQRT1_2,
    }),
  ).toBeCloseTo(0.6, 0);
});

test("a broad edge ignores pressure", () => {
  const [light, heavy] = [0.1, 1].map((pressure) =>
    buildInkPath(createLineSamples(TOP, BOTTOM, { pressure }), NIBS.broadEdge),
  );
  expect(light).toBe(heavy);
});

test("pressure within 0.15 to 0.35 still separates hairline and shade", () => {
  const hairline = measureUpstroke(NIBS.pointedPen, { pressure: 0.15 });
  expect(
    measureDownstroke(NIBS.pointedPen, { pressure: 0.35 }),
  ).toBeGreaterThan(3 * hairline);
});

test("a higher sensitivity widens the same press", () => {
  const [low, high] = [0, 1].map((sensitivity) =>
    measureDownstroke(createNib(POINTED_HAND, { sensitivity }), {
      pressure: 0.3,
    }),
  );
  expect(high).toBeGreaterThan(low + 2);
});

test("one 400 pt/s line has the same width at 60, 120 and 240 Hz", () => {
  const widths = [60, 120, 240].map((rateHz) =>
    measureDownstroke(NIBS.inkBrush, { rateHz, speedPtPerSecond: 400 }),
  );
  expect(Math.max(...widths) / Math.min(...widths)).toBeLessThan(1.1);
});

test("a missing, negative or NaN pressure keeps the last valid value", () => {
  const steady = createLineSamples(TOP, BOTTOM, { pressure: 0.5 });
  const readings = [0.5, null, -1, Number.NaN, 0.5];
  const faulty = steady.map((sample, index) => ({
    ...sample,
    pressure: readings[index % readings.length],
  }));
  expect(buildInkPath(faulty, NIBS.pointedPen)).toBe(
    buildInkPath(steady, NIBS.pointedPen),
  );
});

test("a stylus that reports 0 throughout draws by speed", () => {
  const [zero, absent] = [0, null].map((pressure) =>
    buildInkPath(createLineSamples(TOP, BOTTOM, { pressure }), NIBS.pointedPen),
  );
  expect(zero).toBe(absent);
});

test("a stylus that reports 0.5 throughout is detected as constant", () => {
  expect(
    isPressureConstant(createLineSamples(TOP, BOTTOM, { pressure: 0.5 })),
  ).toBe(true);
});

test("a stylus whose pressure varies is not detected as constant", () => {
  const samples = createLineSamples(TOP, BOTTOM).map((sample, index) => ({
    ...sample,
    pressure: 0.3 + index / 1000,
  }));
  expect(isPressureConstant(samples)).toBe(false);
});
