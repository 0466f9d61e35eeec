import {
  coachMessages,
  coachReference,
  containsCalligraphyTerm,
  hands,
  offlineAnswers,
  strokes,
} from "@ductus/content";
import fc from "fast-check";
import cases from "../../../../packages/content/src/coach/coach-cases.json";
import { getOfflineReply, type OfflineReply } from "../getOfflineReply";
import { renderReference } from "./renderReference";

type ReplyCase = (typeof cases.replies)[number];

function askQuestion(
  question: string,
  strokeId: string | null = null,
  previousQuestions: string[] = [],
): OfflineReply {
  const messages: { role: "user" | "coach"; text: string }[] = [];
  for (const text of previousQuestions) {
    const reply = getOfflineReply({ question: text, strokeId, messages });
    messages.push({ role: "user", text }, { role: "coach", text: reply.text });
  }
  return getOfflineReply({ question, strokeId, messages });
}

function getExpectedText({ answerId, message, substring }: ReplyCase): string {
  const textsByKey = new Map([
    ...offlineAnswers.map(({ id, text }): [string, string] => [id, text]),
    ...Object.entries(coachMessages),
  ]);
  const text = substring ?? textsByKey.get(answerId ?? message ?? "");
  if (!text) throw new Error(`Unknown expectation "${answerId ?? message}"`);
  return text;
}

test.each(cases.replies)("$name", (replyCase) => {
  const { question, strokeId, previousQuestions } = replyCase;
  expect(askQuestion(question, strokeId, previousQuestions).text).toContain(
    getExpectedText(replyCase),
  );
});

test("returns the strokes of the answer", () => {
  expect(askQuestion("my ovals are lumpy").strokeIds[0]).toBe(
    "copperplate-oval",
  );
});

test("returns the stroke that a catalog reply describes", () => {
  expect(askQuestion("what is an underturn?").strokeIds).toEqual([
    "copperplate-underturn",
  ]);
});

test("ignores a strokeId that is not in the catalog", () => {
  const question = "my nib is rusty";
  expect(askQuestion(question, "removed-stroke")).toEqual(
    askQuestion(question),
  );
});

test("redirects none of the answers' own sample questions", () => {
  const redirected = offlineAnswers
    .flatMap(({ questions }) => questions)
    .filter(
      (question) => askQuestion(question).text === coachMessages.redirect,
    );
  expect(redirected).toEqual([]);
});

test("every catalog fact is complete and passes the term check", () => {
  const subjects = [
    ...hands.map(({ id }) => ({ handId: id, stroke: undefined })),
    ...strokes.map((stroke) => ({ handId: stroke.handId, stroke })),
  ];
  const invalidTexts = subjects
    .flatMap((subject) =>
      coachReference.facts.map(({ id }) =>
        renderReference({ ...subject, factIds: [id] }),
      ),
    )
    .filter((text) => text !== "")
    .filter(
      (text) => /undefined|\.\./.test(text) || !containsCalligraphyTerm(text),
    );
  expect(invalidTexts).toEqual([]);
});

test("replies about calligraphy to any text", () => {
  const textArbitrary = fc.oneof(
    fc.string({ unit: "binary", maxLength: 500 }),
    fc.constantFrom("constructor", "__proto__ nib", "ab".repeat(250)),
  );
  fc.assert(
    fc.property(textArbitrary, textArbitrary, (question, previous) =>
      containsCalligraphyTerm(askQuestion(question, null, [previous]).text),
    ),
    { seed: 1 },
  );
});
