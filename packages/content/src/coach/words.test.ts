import cases from "./coach-cases.json";
import { containsCalligraphyTerm } from "./containsCalligraphyTerm";
import { splitStems } from "./words";

test.each(cases.sameStem)("gives one stem to: %s", (text) => {
  expect(new Set(splitStems(text)).size).toBe(1);
});

test.each(cases.differentStems)("gives different stems to: %s", (text) => {
  expect(new Set(splitStems(text)).size).toBe(text.split(" ").length);
});

test.each(cases.termCheck)(
  "term check of $text is $expected",
  ({ text, expected }) => {
    expect(containsCalligraphyTerm(text)).toBe(expected);
  },
);
