import { getBounds } from "../geometry/bounds";
import type { Point } from "../geometry/point";
import { POINTED_HAND } from "../scoring/testing/fixtures";
import type { HandMetrics } from "../types";
import { buildGridLines } from "./buildGridLines";

const pointedHand: HandMetrics = { ...POINTED_HAND, descenderDepth: 1 };
const edgedHand: HandMetrics = {
  ...pointedHand,
  tool: "broadEdge",
  nibAngleDeg: 45,
  nibWidth: 0.2,
};
const reedHand: HandMetrics = {
  ...edgedHand,
  tool: "reed",
  gridType: "dots",
  nibWidth: 0.14,
  ascenderHeight: 0,
};
const transform = { unitSize: 40, originX: 100, baselineY: 200 };
const bounds = { minX: 0, minY: 0, maxX: 400, maxY: 300 };

function parseSubpaths(path: string): Point[][] {
  return path
    .split("M")
    .slice(1)
    .map((subpath) =>
      subpath
        .replace("Z", "")
        .split("L")
        .map((pair) => {
          const [x, y] = pair.split(" ").map(Number);
          return { x, y };
        }),
    );
}

function getLineYs(path: string): number[] {
  return parseSubpaths(path).map(([start]) => start.y);
}

function buildSlantLines(slantDeg: number, slantSpacing?: number): Point[][] {
  const hand = { ...pointedHand, slantDeg };
  return parseSubpaths(
    buildGridLines(hand, transform, bounds, { slantSpacing }).slantPath,
  );
}

test("rules lie at the hand's proportions", () => {
  expect(buildGridLines(pointedHand, transform, bounds).rules).toEqual([
    { name: "ascender", y: 100 },
    { name: "waistline", y: 160 },
    { name: "baseline", y: 200 },
    { name: "descender", y: 240 },
  ]);
});

test("the waistline and baseline are main lines, and the others secondary", () => {
  const grid = buildGridLines(pointedHand, transform, bounds);

  expect(getLineYs(grid.mainPath)).toEqual([160, 200]);
  expect(getLineYs(grid.secondaryPath)).toEqual([100, 240]);
});

test("a rule outside the bounds is omitted, and one on their edge is kept", () => {
  const { rules } = buildGridLines(pointedHand, transform, {
    ...bounds,
    minY: 101,
    maxY: 240,
  });

  expect(rules.map(({ name }) => name)).toEqual([
    "waistline",
    "baseline",
    "descender",
  ]);
});

describe.each([52, 85, 90, 95])("slant lines at %d°", (slantDeg) => {
  const lines = buildSlantLines(slantDeg);

  test("rise at that angle", () => {
    const longLines = lines.filter(([top, bottom]) => bottom.y - top.y > 20);

    expect(longLines.length).toBeGreaterThan(15);
    for (const [top, bottom] of longLines) {
      const angle = Math.atan2(bottom.y - top.y, top.x - bottom.x);
      expect((angle * 180) / Math.PI).toBeCloseTo(slantDeg, 1);
    }
  });

  test("fill the bounds and end at them", () => {
    expect(getBounds(lines.flat())).toEqual(bounds);
  });
});

test("slant lines are slantSpacing apart, and one passes through the origin", () => {
  expect(buildSlantLines(90, 3).map(([top]) => top.x)).toEqual([100, 220, 340]);
});

test("a pointed pen has no ladder", () => {
  expect(buildGridLines(pointedHand, transform, bounds).measurePath).toBe("");
});

test("an edged pen's ladder steps through the body in nib widths", () => {
  const squares = parseSubpaths(
    buildGridLines(edgedHand, transform, bounds).measurePath,
  );

  expect(squares).toHaveLength(5);
  expect(getBounds(squares.flat())).toEqual({
    minX: 0,
    minY: 160,
    maxX: 16,
    maxY: 200,
  });
});

test("a reed's dots stack to the alif's height from measureX", () => {
  const dots = parseSubpaths(
    buildGridLines(reedHand, transform, bounds, { measureX: 380 }).measurePath,
  );

  expect(dots).toHaveLength(5);
  expect(getBounds(dots.flat())).toEqual({
    minX: 380,
    minY: 160,
    maxX: 388,
    maxY: 200,
  });
});

test("a dot grid's only main line is the baseline", () => {
  expect(
    getLineYs(buildGridLines(reedHand, transform, bounds).mainPath),
  ).toEqual([200]);
});

test("a square grid is one square with its cross and diagonals", () => {
  const grid = buildGridLines(
    { ...pointedHand, gridType: "square" },
    transform,
    bounds,
  );
  const square = { minX: 100, minY: 160, maxX: 140, maxY: 200 };

  expect(getBounds(parseSubpaths(grid.mainPath).flat())).toEqual(square);
  expect(parseSubpaths(grid.secondaryPath).map(([start]) => start)).toEqual([
    { x: 100, y: 180 },
    { x: 120, y: 160 },
  ]);
  expect(parseSubpaths(grid.slantPath).map((line) => getBounds(line))).toEqual([
    square,
    square,
  ]);
});
