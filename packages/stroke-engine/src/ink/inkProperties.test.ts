import fc from "fast-check";
import { getDistance, interpolatePoint } from "../geometry/point";
import { getNibWidth } from "./createNib";
import { buildInkPath } from "./inkState";
import { NIBS } from "./testing/inkFixtures";
import { rasterizeInk } from "./testing/rasterizeInk";

const RUN_OPTIONS = { seed: 55, numRuns: 25 };
const BOUNDS = { minX: -20, minY: -20, maxX: 140, maxY: 140 };
/** Smoothing and curve fitting may move the centerline this far from the samples. */
const CENTERLINE_TOLERANCE_PT = 2;

const NUMBER = String.raw`-?\d+(\.\d+)?`;
const PAIR = `${NUMBER} ${NUMBER}`;
const VALID_PATH = new RegExp(`^([ML]${PAIR}|A${PAIR} 0 [01] 1 ${PAIR}|Z)*$`);

const hostileSamples = fc.array(
  fc.record({
    x: fc.oneof(fc.double(), fc.double({ min: -500, max: 500 })),
    y: fc.oneof(fc.double(), fc.double({ min: -500, max: 500 })),
    t: fc.double(),
    pressure: fc.option(fc.double()),
  }),
  { maxLength: 30 },
);

/** A walk of steps up to 5 pt from (60, 60), which stays inside BOUNDS. */
const handwrittenSamples = fc
  .array(
    fc.record({
      stepX: fc.integer({ min: -35, max: 35 }),
      stepY: fc.integer({ min: -35, max: 35 }),
      duration: fc.integer({ min: 0, max: 20 }),
      pressure: fc.option(fc.integer({ min: 0, max: 100 })),
    }),
    { minLength: 1, maxLength: 18, size: "max" },
  )
  .map((steps) => {
    let sample = { x: 60, y: 60, t: 0, pressure: null };
    return steps.map(({ stepX, stepY, duration, pressure }) => {
      sample = {
        x: sample.x + stepX / 10,
        y: sample.y + stepY / 10,
        t: sample.t + duration,
        pressure: pressure && pressure / 100,
      };
      return sample;
    });
  });

function getCenterline(samples) {
  return samples.flatMap((sample, index) =>
    [0, 0.25, 0.5, 0.75].map((fraction) =>
      interpolatePoint(sample, samples[index + 1] ?? sample, fraction),
    ),
  );
}

function getNearestDistance(point, candidates) {
  return Math.min(
    ...candidates.map((candidate) => getDistance(point, candidate)),
  );
}

describe.each(Object.entries(NIBS))("%s", (_, nib) => {
  test("emits only complete commands with finite numbers", () => {
    fc.assert(
      fc.property(hostileSamples, (samples) => {
        expect(buildInkPath(samples, nib)).toMatch(VALID_PATH);
      }),
      { ...RUN_OPTIONS, numRuns: 300 },
    );
  });

  test("covers the centerline", () => {
    fc.assert(
      fc.property(handwrittenSamples, (samples) => {
        const inkedPoints = rasterizeInk(
          buildInkPath(samples, nib),
          BOUNDS,
        ).getInkedPoints();
        const gaps = samples.map((sample) =>
          getNearestDistance(sample, inkedPoints),
        );
        expect(Math.max(...gaps)).toBeLessThanOrEqual(
          CENTERLINE_TOLERANCE_PT + 1,
        );
      }),
      RUN_OPTIONS,
    );
  });

  test("stays within the nib's reach", () => {
    fc.assert(
      fc.property(handwrittenSamples, (samples) => {
        const centerline = getCenterline(samples);
        const inkedPoints = rasterizeInk(
          buildInkPath(samples, nib),
          BOUNDS,
        ).getInkedPoints();
        const reaches = inkedPoints.map((point) =>
          getNearestDistance(point, centerline),
        );
        expect(Math.max(0, ...reaches)).toBeLessThanOrEqual(
          getNibWidth(nib) / 2 + CENTERLINE_TOLERANCE_PT,
        );
      }),
      RUN_OPTIONS,
    );
  });
});
