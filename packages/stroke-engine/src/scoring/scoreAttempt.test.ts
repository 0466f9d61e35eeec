import fc from "fast-check";
import type { PointerSample } from "../types";
import { resamplePoints } from "./path/polyline";
import { scoreAttempt } from "./scoreAttempt";
import {
  createGuide,
  EDGED_HAND,
  movePoints,
  PATHS,
  UNIT_SIZE_PT,
} from "./testing/fixtures";
import {
  CAREFUL_FINGER,
  displacePoints,
  SLOPPY_FINGER,
  simulateTrace,
} from "./testing/simulateTrace";

const underturn = createGuide(PATHS.underturn);
const exactTrace = simulateTrace(underturn.points);

function createTap({ x, y }: { x: number; y: number }): PointerSample[] {
  return [{ x, y, t: 0, pressure: null }];
}

describe("scoreAttempt while tracing", () => {
  it("gives an exact trace full marks and no fault", () => {
    expect(scoreAttempt({ guide: underturn, samples: exactTrace })).toEqual({
      score: 100,
      shapeScore: 100,
      slantScore: 100,
      smoothnessScore: 100,
      fault: null,
      guideOffsetX: 0,
    });
  });

  it.each([
    ["careful", CAREFUL_FINGER, 85, 92],
    ["sloppy", SLOPPY_FINGER, 55, 75],
  ])(
    "gives a typical %s finger trace its score range",
    (_, writer, min, max) => {
      const scores = Array.from({ length: 21 }, (_, seed) => {
        const samples = simulateTrace(underturn.points, { ...writer, seed });
        return scoreAttempt({ guide: underturn, samples })?.score ?? 0;
      }).sort((first, second) => first - second);
      expect(scores[10]).toBeGreaterThanOrEqual(min);
      expect(scores[10]).toBeLessThanOrEqual(max);
    },
  );

  it.each([15, 40, 120])(
    "scores 2 pt of wobble, %i pt long, on a vertical guide well",
    (wavelength) => {
      const guide = createGuide(PATHS.stem, EDGED_HAND);
      const samples = displacePoints(simulateTrace(guide.points), (length) => ({
        x: 2 * Math.sin((2 * Math.PI * length) / wavelength),
        y: 0,
      }));
      expect(scoreAttempt({ guide, samples })?.score).toBeGreaterThanOrEqual(
        80,
      );
    },
  );

  it("finds no jitter in an oval of 8 samples", () => {
    const guide = createGuide(PATHS.oval);
    const samples = resamplePoints(guide.points, 8).flatMap(createTap);
    const result = scoreAttempt({ guide, samples });
    expect(result?.fault?.code).not.toBe("jitter");
    expect(result).not.toHaveProperty("smoothnessScore");
    expect(result?.score).toBeGreaterThan(50);
  });

  it("is not affected by a pause", () => {
    const samples = exactTrace.flatMap((sample, index) =>
      Array(index === 30 ? 100 : 1).fill(sample),
    );
    expect(scoreAttempt({ guide: underturn, samples })?.score).toBe(100);
  });

  it.each([
    ["a crossbar", PATHS.crossbar],
    ["a circle", PATHS.circle],
  ])("gives %s no slant score", (_, path) => {
    const guide = createGuide(path, EDGED_HAND);
    expect(
      scoreAttempt({ guide, samples: simulateTrace(guide.points) }),
    ).not.toHaveProperty("slantScore");
  });
});

describe("scoreAttempt from memory", () => {
  it("frees the horizontal position and reports it", () => {
    const result = scoreAttempt({
      guide: underturn,
      samples: movePoints(exactTrace, -70, 0),
      isFromMemory: true,
    });
    expect(result?.score).toBe(100);
    expect(result?.guideOffsetX).toBeCloseTo(-70, 0);
  });

  it("still holds the stroke to the baseline", () => {
    const samples = movePoints(exactTrace, 70, 20);
    expect(
      scoreAttempt({ guide: underturn, samples, isFromMemory: true })?.fault
        ?.code,
    ).toBe("baselineOffset");
  });

  it("is more lenient than tracing", () => {
    const input = {
      guide: underturn,
      samples: simulateTrace(underturn.points, SLOPPY_FINGER),
    };
    const tracedScore = scoreAttempt(input)?.score ?? Infinity;
    expect(
      scoreAttempt({ ...input, isFromMemory: true })?.score,
    ).toBeGreaterThan(tracedScore);
  });
});

describe("scoreAttempt with taps", () => {
  const dot = createGuide(PATHS.dot);

  it("ignores a tap on a stroke", () => {
    expect(
      scoreAttempt({
        guide: underturn,
        samples: createTap(underturn.points[0]),
      }),
    ).toBeNull();
  });

  it("scores a tap on a dot", () => {
    expect(
      scoreAttempt({ guide: dot, samples: createTap(dot.points[0]) })?.score,
    ).toBeGreaterThanOrEqual(80);
  });

  it.each([
    [8, "shapeDeviation"],
    [16, "startOffset"],
  ])("reports a tap %i pt beside a dot as %s", (offsetPt, code) => {
    const samples = movePoints(createTap(dot.points[0]), offsetPt, 0);
    expect(scoreAttempt({ guide: dot, samples })?.fault?.code).toBe(code);
  });

  it("ignores a tap far from a dot", () => {
    const samples = movePoints(createTap(dot.points[0]), 0, UNIT_SIZE_PT);
    expect(scoreAttempt({ guide: dot, samples })).toBeNull();
  });

  it.each([0, 8, 14])(
    "reports a tap %i pt into a diamond as incomplete",
    (offset) => {
      const guide = createGuide(PATHS.diamond, EDGED_HAND);
      const samples = movePoints(createTap(guide.points[0]), offset, offset);
      expect(scoreAttempt({ guide, samples })?.fault?.code).toBe(
        "incompletePath",
      );
    },
  );
});

describe("scoreAttempt with bad input", () => {
  it("returns null for no samples", () => {
    expect(scoreAttempt({ guide: underturn, samples: [] })).toBeNull();
  });

  it("skips non-finite samples", () => {
    const samples = exactTrace.map((sample, index) =>
      index % 10 === 5 ? { ...sample, x: Number.NaN } : sample,
    );
    expect(scoreAttempt({ guide: underturn, samples })?.score).toBe(100);
  });

  it("returns an integer score, with a finite fault under 90, for any samples", () => {
    const number = (max: number): fc.Arbitrary<number> =>
      fc.oneof(
        { weight: 9, arbitrary: fc.integer({ min: 0, max }) },
        { weight: 1, arbitrary: fc.double() },
      );
    const sample = fc.record({
      x: number(360),
      y: number(460),
      t: number(2000),
      pressure: fc.option(number(1)),
    });
    const guides = Object.values(PATHS).map((path) => createGuide(path));
    fc.assert(
      fc.property(
        fc.constantFrom(...guides),
        fc.array(sample, { maxLength: 40 }),
        fc.boolean(),
        (guide, samples, isFromMemory) => {
          const result = scoreAttempt({ guide, samples, isFromMemory });
          fc.pre(result !== null);
          expect(
            Number.isInteger(result.score) &&
              result.score >= 0 &&
              result.score <= 100,
          ).toBe(true);
          expect(
            result.score >= 90 || Number.isFinite(result.fault?.amount),
          ).toBe(true);
        },
      ),
      { numRuns: 500, seed: 1 },
    );
  });
});
