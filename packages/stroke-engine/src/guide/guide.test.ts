import { rasterizeInk } from "../ink/testing/rasterizeInk";
import { POINTED_HAND } from "../scoring/testing/fixtures";
import { buildExemplarPath } from "./buildExemplarPieces";
import { fitGuides, getInkBounds } from "./fitGuides";
import { sampleGuide, transformGuide } from "./sampleGuide";

const SHADE = { guidePath: "M0 1L0 0" };
const OVERTURN = {
  guidePath: "M0 0C0 0.6 0.1 1 0.3 1C0.5 1 0.6 0.9 0.6 0.6L0.6 0",
};
const TRANSFORM = { unitSize: 100, originX: 50, baselineY: 150 };

const getAngleDeg = ({ points }) =>
  (Math.atan2(points.at(-1).y - points[0].y, points[0].x - points.at(-1).x) *
    180) /
  Math.PI;

test("an upright path is sheared to the hand's slant", () => {
  expect(getAngleDeg(sampleGuide(SHADE, POINTED_HAND))).toBeCloseTo(55);
});

test("a guide's own slant overrides the hand's", () => {
  expect(
    getAngleDeg(sampleGuide({ ...SHADE, slantDeg: 110 }, POINTED_HAND)),
  ).toBeCloseTo(110);
});

test("scale applies before offset", () => {
  const [start] = sampleGuide(
    { ...SHADE, slantDeg: 90, scale: [1, 2], offset: [3, 0.5] },
    POINTED_HAND,
  ).points;
  expect([start.x, start.y]).toEqual([expect.closeTo(3), expect.closeTo(-2.5)]);
});

test("without a profile, only descents carry pressure", () => {
  const { points } = sampleGuide(OVERTURN, POINTED_HAND);
  expect([points[5].pressure, points.at(-1).pressure]).toEqual([0, 1]);
});

test("a profile replaces the default pressure", () => {
  const { points } = sampleGuide(
    {
      ...SHADE,
      pressureProfile: [
        [0, 0.2],
        [1, 0.6],
      ],
    },
    POINTED_HAND,
  );
  expect([points[0].pressure, points.at(-1).pressure]).toEqual([0.2, 0.6]);
});

test.each(["", "M0 0", "M0 0C1 1", "M0 0L1 1M2 2L3 3", "M0 0Q1 1 2 0"])(
  "guidePath %j is rejected",
  (guidePath) => {
    expect(() => sampleGuide({ guidePath }, POINTED_HAND)).toThrow(/guidePath/);
  },
);

test("a pointed-pen shade is cut square along the waistline", () => {
  const guide = transformGuide(
    sampleGuide(SHADE, { ...POINTED_HAND, nibWidth: 0.12 }),
    TRANSFORM,
  );
  const raster = rasterizeInk(buildExemplarPath(guide));
  const { x, y } = guide.points[0];
  expect(raster.measureWidth({ x, y: y - 0.5 })).toBe(0);
  expect(raster.measureWidth({ x, y: y + 0.5 })).toBeGreaterThan(12);
});

test("a fitted guide is centered inside the padding", () => {
  const guide = sampleGuide(OVERTURN, POINTED_HAND);
  const transform = fitGuides(
    [guide],
    { width: 200, height: 400 },
    { paddingX: 20, paddingY: 20 },
  );
  const bounds = getInkBounds([transformGuide(guide, transform)]);
  expect([bounds.minX, bounds.maxX, bounds.minY + bounds.maxY]).toEqual(
    [20, 180, 400].map((value) => expect.closeTo(value)),
  );
});
