import type { AttemptResult, Fault } from "../types";
import { combinePartResults } from "./combinePartResults";

const fault: Fault = {
  code: "jitter",
  amount: 2,
  position: { x: 0, y: 0 },
  span: [],
};
const goodPart: AttemptResult = {
  score: 100,
  shapeScore: 100,
  slantScore: 96,
  fault: null,
  guideOffsetX: 12,
};
const weakPart: AttemptResult = {
  score: 40,
  shapeScore: 70,
  fault,
  guideOffsetX: 12,
};

describe("combinePartResults", () => {
  it("names the weakest part and its fault", () => {
    expect(combinePartResults([goodPart, weakPart, goodPart])).toMatchObject({
      weakestPartIndex: 1,
      fault,
    });
  });

  it("scores halfway between the average and the weakest part", () => {
    expect(combinePartResults([goodPart, weakPart, goodPart]).score).toBe(60);
  });

  it("combines a metric over the parts that have it", () => {
    const result = combinePartResults([goodPart, weakPart]);
    expect(result.slantScore).toBe(96);
    expect(result).not.toHaveProperty("pressureScore");
  });

  it("keeps the letter's guide offset", () => {
    expect(combinePartResults([goodPart, weakPart]).guideOffsetX).toBe(12);
  });

  it("throws for no results", () => {
    expect(() => combinePartResults([])).toThrow("at least one part");
  });
});
