import { getRemainingLength, isValidQuestion, mergePrefill } from "./draft";

test.each([
  ["an empty draft", "", false],
  ["whitespace", " \n\t", false],
  ["one character", "?", true],
  ["500 characters between spaces", ` ${"a".repeat(500)} `, true],
  ["501 characters", "a".repeat(501), false],
  ["500 astral code points", "𝓪".repeat(500), true],
  ["501 astral code points", "𝓪".repeat(501), false],
])("validates %s", (_, draft, expected) => {
  expect(isValidQuestion(draft)).toBe(expected);
});

test("the remaining length counts code points of the trimmed draft", () => {
  expect(getRemainingLength(" 𝓪永 ")).toBe(498);
});

test.each([
  ["replaces a blank draft", " ", "New?"],
  ["replaces the unedited previous prefill", "Old?", "New?"],
  ["follows an edited previous prefill", "Old? Help", "Old? Help\nNew?"],
  ["follows typed text", "My nib ", "My nib\nNew?"],
  ["is not added twice", "My nib\nNew?", "My nib\nNew?"],
])("a prefill %s", (_, draft, expected) => {
  expect(mergePrefill(draft, "New?", "Old?")).toBe(expected);
});
