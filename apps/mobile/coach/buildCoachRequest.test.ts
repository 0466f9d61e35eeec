import { zCoachRequest } from "@ductus/api-client";
import { findStroke, strokes, systemInstruction } from "@ductus/content";
import { createExchanges } from "@/test/coachHelpers";
import { CANNED_REPLY } from "@/test/FakeCoachClient";
import { buildCoachRequest } from "./buildCoachRequest";
import { failExchange } from "./exchange";

const question = { text: "Why?", strokeId: null };

test("contains the instruction, the last six messages, the stroke's facts and nothing else", () => {
  const strokeId = "copperplate-shade";

  expect(
    buildCoachRequest({ ...question, strokeId }, createExchanges(5)),
  ).toStrictEqual({
    system: systemInstruction,
    messages: [2, 3, 4].flatMap((index) => [
      { role: "user", text: `Question ${index}` },
      { role: "coach", text: CANNED_REPLY },
    ]),
    stroke: {
      name: "Shade",
      hand: "Copperplate",
      nib: findStroke(strokeId)?.nib,
      slantDeg: 55,
    },
    question: "Why?",
  });
});

test("omits failed questions", () => {
  const exchanges = createExchanges(2).map(failExchange);

  expect(buildCoachRequest(question, exchanges).messages).toEqual([]);
});

test("omits a stroke that is not in the catalog", () => {
  expect(
    buildCoachRequest({ ...question, strokeId: "removed" }, []).stroke,
  ).toBeUndefined();
});

test("truncates a long reply to the server's limit in code points", () => {
  const { messages } = buildCoachRequest(
    question,
    createExchanges(1, `a${"𝓪".repeat(2500)}`),
  );

  expect(messages[1]?.text).toBe(`a${"𝓪".repeat(1999)}`);
});

test("every stroke gives a request that the API schema accepts", () => {
  const rejectedStrokes = strokes.filter(
    ({ id }) =>
      !zCoachRequest.safeParse(
        buildCoachRequest({ ...question, strokeId: id }, []),
      ).success,
  );

  expect(rejectedStrokes).toEqual([]);
});
