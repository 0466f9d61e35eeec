import { getDistance } from "../../geometry/point";
import type { GuideGeometry, GuidePoint } from "../../guide/types";
import { scoreAttempt } from "../scoreAttempt";
import {
  createGuide,
  movePoints,
  PATHS,
  POINTED_HAND,
  UNIT_SIZE_PT,
} from "../testing/fixtures";
import {
  CAREFUL_FINGER,
  displacePoints,
  simulateTrace,
} from "../testing/simulateTrace";
import type { Fault } from "../types";

const underturn = createGuide(PATHS.underturn);
const stem = createGuide(PATHS.stem);
const oval = createGuide(PATHS.oval);

function findFault(
  guide: GuideGeometry,
  points: readonly GuidePoint[],
  isFromMemory = false,
): Fault | null | undefined {
  return scoreAttempt({ guide, samples: simulateTrace(points), isFromMemory })
    ?.fault;
}

describe("shape faults", () => {
  it("reports an exact trace in reverse, at its start, with a score under 40", () => {
    const samples = simulateTrace([...underturn.points].reverse());
    const result = scoreAttempt({ guide: underturn, samples });
    expect(result?.fault).toMatchObject({
      code: "reversedDirection",
      position: { x: samples[0].x, y: samples[0].y },
    });
    expect(result?.score).toBeLessThan(40);
  });

  it("reports another stroke as a mismatch, with a score under 40", () => {
    const result = scoreAttempt({
      guide: underturn,
      samples: simulateTrace(oval.points),
    });
    expect(result?.fault?.code).toBe("shapeMismatch");
    expect(result?.score).toBeLessThan(40);
  });

  it.each([
    ["above", 0, -0.5, "baselineOffset", 0.5],
    ["below", 0, 0.5, "baselineOffset", -0.5],
    ["beside", 0.5, 0, "startOffset", 0.5],
  ])(
    "reports the offset of a stroke half an x-height %s the guide",
    (_, x, y, code, amount) => {
      const points = movePoints(
        underturn.points,
        x * UNIT_SIZE_PT,
        y * UNIT_SIZE_PT,
      );
      expect(findFault(underturn, points)).toMatchObject({
        code,
        amount: expect.closeTo(amount, 1),
      });
    },
  );

  it.each([
    [5, "shapeDeviation"],
    [12, "shapeDeviation"],
    [14, "startOffset"],
  ])("reports a sideways shift of %i pt as %s", (offsetPt, code) => {
    const points = movePoints(underturn.points, offsetPt, 0);
    expect(findFault(underturn, points)?.code).toBe(code);
  });

  it("reports the offset of a low stroke that is also 3% narrow", () => {
    const { points } = createGuide(
      "M0 1L0 0.3C0 0.1 0.097 0 0.194 0C0.437 0 0.582 0.4 0.582 1",
    );
    expect(findFault(underturn, movePoints(points, 0, 6))?.code).toBe(
      "baselineOffset",
    );
  });

  it("reports a stroke that stops halfway as incomplete", () => {
    const points = underturn.points.slice(0, underturn.points.length / 2);
    expect(findFault(underturn, points)).toMatchObject({
      code: "incompletePath",
      amount: expect.closeTo(0.5, 1),
    });
  });

  it("reports a stroke that starts partway along as a start offset", () => {
    expect(findFault(underturn, underturn.points.slice(6))?.code).toBe(
      "startOffset",
    );
  });

  it("reports how far a stroke runs past its end", () => {
    expect(findFault(stem, createGuide("M0 1L0 -0.25").points)).toMatchObject({
      code: "endOvershoot",
      amount: expect.closeTo(0.3, 1),
    });
  });

  it("reports an oval left open", () => {
    expect(findFault(oval, oval.points.slice(0, -6))?.code).toBe(
      "unclosedPath",
    );
  });

  it.each([
    ["too upright", 4],
    ["too sloped", -4],
  ])("reports a stroke 4° %s", (_, errorDeg) => {
    const { points } = createGuide(PATHS.underturn, {
      ...POINTED_HAND,
      slantDeg: 55 + errorDeg,
    });
    expect(findFault(underturn, points)).toMatchObject({
      code: "slantDeviation",
      amount: expect.closeTo(errorDeg, 0),
      expectedSlantDeg: expect.closeTo(55, 0),
    });
  });

  it.each([false, true])(
    "reports a narrow stroke when isFromMemory is %s",
    (isFromMemory) => {
      const { points } = createGuide(
        "M0 1L0 0.3C0 0.1 0.05 0 0.1 0C0.225 0 0.3 0.4 0.3 1",
      );
      expect(findFault(underturn, points, isFromMemory)).toMatchObject({
        code: "widthDeviation",
        amount: expect.closeTo(-0.5, 1),
      });
    },
  );

  it("reports a short stroke", () => {
    const { points } = createGuide(
      "M0 0.8L0 0.24C0 0.08 0.1 0 0.2 0C0.45 0 0.6 0.32 0.6 0.8",
    );
    expect(findFault(underturn, points)).toMatchObject({
      code: "heightDeviation",
      amount: expect.closeTo(-0.2, 1),
    });
  });

  it("does not report an oval that overlaps its start as unclosed", () => {
    const points = [...oval.points, ...oval.points.slice(1, 5)];
    const codes = Array.from({ length: 20 }, (_, seed) => {
      const samples = simulateTrace(points, { ...CAREFUL_FINGER, seed });
      return scoreAttempt({ guide: oval, samples })?.fault?.code;
    });
    expect(codes).not.toContain("unclosedPath");
  });

  it("names a fault through the wander of a careful finger", () => {
    const samples = simulateTrace(
      movePoints(underturn.points, 0, 15),
      CAREFUL_FINGER,
    );
    expect(scoreAttempt({ guide: underturn, samples })?.fault?.code).toBe(
      "baselineOffset",
    );
  });

  it("marks a bulge on the learner's own points", () => {
    const samples = displacePoints(
      simulateTrace(underturn.points),
      (length) => ({
        x: -14 * Math.exp(-(((length - 70) / 25) ** 2)),
        y: 0,
      }),
    );
    const fault = scoreAttempt({ guide: underturn, samples })?.fault;
    const peak = samples[42];
    expect(fault?.code).toBe("shapeDeviation");
    expect(fault && getDistance(fault.position, peak)).toBeLessThan(12);
    expect(fault?.span).toContainEqual({ x: peak.x, y: peak.y });
    expect(fault?.span.length).toBeLessThan(samples.length / 4);
  });
});
