import { getHandStrokes } from "@ductus/content";
import { addDays } from "date-fns/addDays";
import { addAttempt } from "./addAttempt";
import { getUpNext } from "./getUpNext";
import {
  getCommonestFault,
  getDailyScores,
  isMastered,
} from "./progressMetrics";

const TODAY = new Date(2027, 0, 20, 12);
const STROKES = getHandStrokes("copperplate").slice(0, 3);

function createProgress(...attempts) {
  const defaults = {
    exerciseId: STROKES[0].id,
    score: 90,
    faultCode: null,
    isFromMemory: false,
    date: TODAY,
  };
  return attempts.reduce(
    (progress, attempt) => addAttempt(progress, { ...defaults, ...attempt }),
    null,
  );
}

/** `attempts[index]` is the one attempt at `STROKES[index]`. */
function getSuggestion(...attempts) {
  const records = attempts.map((attempt, index) =>
    createProgress({ exerciseId: STROKES[index].id, ...attempt }),
  );
  const { stroke, reason } = getUpNext(
    STROKES,
    new Map(records.map((record) => [record.exerciseId, record])),
    TODAY,
  );
  return [STROKES.indexOf(stroke), reason];
}

test("a lower score keeps the best one", () => {
  expect(createProgress({ score: 80 }, { score: 60 }).bestScore).toBe(80);
});

test("each day's scores are averaged", () => {
  const progress = createProgress(
    { score: 50, date: addDays(TODAY, -1) },
    { score: 60 },
    { score: 80 },
  );
  expect(getDailyScores(progress)).toEqual([50, 70]);
});

test("a record stays bounded after 500 days", () => {
  const attempts = Array.from({ length: 500 }, (_, index) => ({
    date: addDays(TODAY, index),
    faultCode: "jitter",
  }));
  const { days, recentFaults } = createProgress(...attempts);
  expect([days.length, recentFaults.length]).toEqual([60, 20]);
});

test.each([
  [{ score: 85, isFromMemory: true }, true],
  [{ score: 84, isFromMemory: true }, false],
  [{ score: 100, isFromMemory: false }, false],
])("mastery after %j is %s", (attempt, expected) => {
  expect(isMastered(createProgress(attempt))).toBe(expected);
});

test("the commonest fault is the most frequent recent one", () => {
  const progress = createProgress(
    { faultCode: "jitter" },
    { faultCode: "startOffset" },
    { faultCode: "jitter" },
  );
  expect(getCommonestFault(progress)).toBe("jitter");
});

describe("getUpNext", () => {
  test("gives a beginner the first stroke", () => {
    expect(getSuggestion()).toEqual([0, "first"]);
  });

  test("returns to a weak stroke before a new one", () => {
    expect(getSuggestion({ score: 90 }, { score: 60 })).toEqual([1, "weakest"]);
  });

  test("returns to a stroke left for a week", () => {
    expect(getSuggestion({ date: addDays(TODAY, -7) }, {})).toEqual([
      0,
      "unpracticed",
    ]);
  });

  test("moves on when the tried strokes are good and recent", () => {
    expect(getSuggestion({}, {})).toEqual([2, "untried"]);
  });

  test("asks for mastery once every stroke was tried", () => {
    expect(
      getSuggestion({ isFromMemory: true }, {}, { isFromMemory: true }),
    ).toEqual([1, "unmastered"]);
  });
});
