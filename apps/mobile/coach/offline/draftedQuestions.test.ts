import {
  getHandOf,
  offlineAnswers,
  type Stroke,
  strokes,
} from "@ductus/content";
import type { FaultCode } from "@ductus/stroke-engine";
import { FAULT_SUMMARIES } from "@/practice/faultSummaries";
import { getOfflineReply } from "../getOfflineReply";

type DraftCase = [code: FaultCode, strokes: Stroke[], answerIds: string[]];

const thinUpstrokeStrokes = strokes.filter(
  (stroke) => getHandOf(stroke).hasThinUpstrokes,
);
const eastAsianStrokes = strokes.filter(
  ({ handId }) => handId === "east-asian",
);
const closedStrokes = strokes.filter(({ id }) => /oval$|-[ab]-bowl$/.test(id));

/** Each fault, the strokes on which it can occur, and the answers that fit it. */
const DRAFT_CASES: DraftCase[] = [
  ["reversedDirection", strokes, ["wrong-start-or-direction"]],
  ["startOffset", strokes, ["wrong-start-or-direction"]],
  ["incompletePath", strokes, ["missing-the-lines"]],
  ["endOvershoot", strokes, ["missing-the-lines"]],
  ["baselineOffset", strokes, ["missing-the-lines"]],
  ["heightDeviation", strokes, ["missing-the-lines"]],
  ["widthDeviation", strokes, ["stroke-too-wide-or-narrow"]],
  ["slantDeviation", strokes, ["inconsistent-slant", "alif-length-and-lean"]],
  ["jitter", strokes, ["shaky-hairlines"]],
  ["unclosedPath", closedStrokes, ["oval-not-closed"]],
  [
    "excessUpstrokePressure",
    thinUpstrokeStrokes,
    ["heavy-hairlines", "brush-pen-thin-strokes", "underturn-heavy-bottom"],
  ],
  ["earlyPressureOnset", thinUpstrokeStrokes, ["overturn-heavy-top"]],
  ["latePressureRelease", thinUpstrokeStrokes, ["underturn-heavy-bottom"]],
  ["pressureVariance", thinUpstrokeStrokes, ["uneven-shade-weight"]],
  ["earlyPressureOnset", eastAsianStrokes, ["pressing-and-lifting-the-brush"]],
  ["latePressureRelease", eastAsianStrokes, ["pressing-and-lifting-the-brush"]],
  ["pressureVariance", eastAsianStrokes, ["pressing-and-lifting-the-brush"]],
];

function getReplyText(question: string, { id }: Stroke): string {
  return getOfflineReply({ question, strokeId: id, messages: [] }).text;
}

test.each(DRAFT_CASES)(
  "the question for %s gets a fitting answer (case %#)",
  (code, caseStrokes, expectedIds) => {
    const mismatches = caseStrokes.flatMap((stroke) => {
      const reply = getReplyText(FAULT_SUMMARIES[code].question, stroke);
      const answerId = offlineAnswers.find(({ text }) => text === reply)?.id;
      return expectedIds.includes(answerId ?? "") ? [] : [[stroke.id, reply]];
    });
    expect(caseStrokes).not.toHaveLength(0);
    expect(mismatches).toEqual([]);
  },
);

test.each([
  "How should I practise this stroke?",
  FAULT_SUMMARIES.shapeMismatch.question,
  FAULT_SUMMARIES.shapeDeviation.question,
])("%s gets practice steps for the attached stroke (case %#)", (question) => {
  for (const stroke of strokes) {
    const reply = getReplyText(question, stroke);
    expect(reply).toContain(stroke.character);
    expect(reply).toContain("Trace the guide");
  }
});
