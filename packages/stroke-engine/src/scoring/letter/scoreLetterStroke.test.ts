import {
  createGuide,
  movePoints,
  PATHS,
  POINTED_HAND,
} from "../testing/fixtures";
import { simulateTrace } from "../testing/simulateTrace";
import { scoreLetterStroke } from "./scoreLetterStroke";

const guides = [0, 0.6, 1.2].map((offsetX) =>
  createGuide(PATHS.underturn, POINTED_HAND, offsetX),
);
const parts = guides.map((guide, index) => ({
  guide,
  joinsPrevious: index > 0,
}));
const traces = guides.map((guide) => simulateTrace(guide.points));
const joinedTrace = simulateTrace([...guides[0].points, ...guides[1].points]);
const faultless = { fault: null };

describe("scoreLetterStroke", () => {
  it("scores a lifted stroke against the expected part alone", () => {
    expect(
      scoreLetterStroke({ parts, partIndex: 1, samples: traces[1] }),
    ).toMatchObject([faultless]);
  });

  it("returns one result for each part written without lifting", () => {
    expect(
      scoreLetterStroke({ parts, partIndex: 0, samples: joinedTrace }),
    ).toMatchObject([faultless, faultless]);
  });

  it("drops the travel between joined parts that do not touch", () => {
    const stem = createGuide(PATHS.stem, POINTED_HAND, 0.6);
    const oval = createGuide(PATHS.oval);
    expect(
      scoreLetterStroke({
        parts: [{ guide: oval }, { guide: stem, joinsPrevious: true }],
        partIndex: 0,
        samples: simulateTrace([...oval.points, ...stem.points]),
      }),
    ).toMatchObject([faultless, faultless]);
  });

  it("gives a fault to the joined part that has it", () => {
    const samples = simulateTrace([
      ...guides[0].points,
      ...guides[1].points.slice(0, -8),
    ]);
    expect(scoreLetterStroke({ parts, partIndex: 0, samples })).toMatchObject([
      faultless,
      { fault: { code: "incompletePath" } },
    ]);
  });

  it("reports running on where the pen must lift", () => {
    const liftedParts = guides.map((guide) => ({ guide }));
    expect(
      scoreLetterStroke({
        parts: liftedParts,
        partIndex: 0,
        samples: joinedTrace,
      }),
    ).toMatchObject([{ fault: { code: "endOvershoot" } }]);
  });

  it("finds the letter's position from the first stroke from memory", () => {
    const samples = movePoints(joinedTrace, 50, 0);
    const placed = { fault: null, guideOffsetX: expect.closeTo(50, 0) };
    expect(
      scoreLetterStroke({ parts, partIndex: 0, samples, isFromMemory: true }),
    ).toMatchObject([placed, placed]);
  });

  it("holds a later stroke from memory to that position", () => {
    const input = { parts, partIndex: 2, isFromMemory: true, guideOffsetX: 50 };
    expect(
      scoreLetterStroke({ ...input, samples: movePoints(traces[2], 50, 0) }),
    ).toMatchObject([faultless]);
    expect(scoreLetterStroke({ ...input, samples: traces[2] })).toMatchObject([
      { fault: { code: "startOffset" } },
    ]);
  });

  it("ignores a stray tap", () => {
    expect(
      scoreLetterStroke({
        parts,
        partIndex: 0,
        samples: traces[0].slice(0, 1),
      }),
    ).toBeNull();
  });

  it("throws for a partIndex past the last part", () => {
    expect(() =>
      scoreLetterStroke({ parts, partIndex: 3, samples: traces[0] }),
    ).toThrow("partIndex 3");
  });
});
