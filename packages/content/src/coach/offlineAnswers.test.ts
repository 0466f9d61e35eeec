import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { findHand, findStroke } from "../catalog/hands";
import { coachCues, coachMessages, containsCalligraphyTerm } from ".";
import { offlineAnswers } from "./offlineAnswers";
import { type OfflineAnswer, offlineAnswerSchema } from "./schemas";

const ANSWERS_DIRECTORY = join(__dirname, "../../data/coach/answers");

function findIds(predicate: (answer: OfflineAnswer) => boolean): string[] {
  return offlineAnswers.filter(predicate).map(({ id }) => id);
}

function hasCauseAndSteps({ text }: OfflineAnswer): boolean {
  const stepNumbers = text.match(/^\d+(?=\. )/gm)?.join() ?? "";
  return !/^\d+\. /.test(text) && /^1,2(,3(,4)?)?$/.test(stepNumbers);
}

test.each(offlineAnswers)("$id matches the schema", (answer) => {
  expect(offlineAnswerSchema.safeParse(answer).error).toBeUndefined();
});

test("bundles every answer that the server loads", () => {
  const answersOnDisk = readdirSync(ANSWERS_DIRECTORY).flatMap((name) =>
    JSON.parse(readFileSync(join(ANSWERS_DIRECTORY, name), "utf8")),
  );
  expect(offlineAnswers).toHaveLength(answersOnDisk.length);
});

test.each(["id", "text"] as const)("no two answers share their %s", (field) => {
  const values = new Set(offlineAnswers.map((answer) => answer[field]));
  expect(values.size).toBe(offlineAnswers.length);
});

test("each answer gives the cause, then two to four numbered steps", () => {
  expect(findIds((answer) => !hasCauseAndSteps(answer))).toEqual([]);
});

test("each answer is plain text", () => {
  expect(findIds(({ text }) => /[*#_`<>]/.test(text))).toEqual([]);
});

test("each answer refers only to hands and strokes in the catalog", () => {
  const unknownIds = offlineAnswers.flatMap(({ handIds, strokeIds }) => [
    ...handIds.filter((id) => !findHand(id)),
    ...strokeIds.filter((id) => !findStroke(id)),
  ]);
  expect(unknownIds).toEqual([]);
});

test("the cues refer only to hands in the catalog", () => {
  const handIds = [
    ...coachCues.defaultHandIds,
    ...Object.keys(coachCues.handNames),
    ...coachCues.tools.flatMap((tool) => tool.handIds),
  ];
  expect(handIds.filter((id) => !findHand(id))).toEqual([]);
});

test("no answer that a brush question can get mentions a nib", () => {
  const suitsBrush = ({ handIds }: OfflineAnswer): boolean =>
    handIds.length === 0 ||
    handIds.some((id) => findHand(id)?.tool === "brush");
  expect(
    findIds(
      (answer) => suitsBrush(answer) && /\b(nib|tine)s?\b/i.test(answer.text),
    ),
  ).toEqual([]);
});

test("each answer about pain or numbness advises rest and a clinician", () => {
  const isAboutPain = ({ title }: OfflineAnswer): boolean =>
    /\b(pain|cramp|numbness|fatigue)\b/i.test(title);
  const answers = offlineAnswers.filter(isAboutPain);
  expect(answers).not.toHaveLength(0);
  for (const { text } of answers) {
    expect(text).toMatch(/\brest\b/i);
    expect(text).toContain("clinician");
  }
});

test("each answer and fixed reply passes the term check", () => {
  const { redirect, checklist, thanksReply } = coachMessages;
  const texts = offlineAnswers.map(({ text }) => text);
  expect(
    [...texts, redirect, checklist, thanksReply].filter(
      (text) => !containsCalligraphyTerm(text),
    ),
  ).toEqual([]);
});
