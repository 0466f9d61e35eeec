import { getHandLetters } from "../catalog/letters";
import { coachTopicWords, offlineAnswers, splitList, splitStems } from ".";

function joinStems(text: string): string {
  return ` ${splitStems(text).join(" ")} `;
}

// Phrases match by stem, so "typing" would also redirect "what type of nib?".
test("no unrelated or override phrase matches a sample question", () => {
  const questions = offlineAnswers
    .flatMap((answer) => answer.questions.map(joinStems))
    .join("\n");
  const phrases = [
    ...Object.values(coachTopicWords.unrelated),
    coachTopicWords.override,
  ].flatMap(splitList);
  expect(
    phrases.filter((phrase) => questions.includes(joinStems(phrase))),
  ).toEqual([]);
});

// A spelling rule maps all graphemes of a hand to the one that the word lists contain.
test.each([
  ["arabic", "ب"],
  ["east-asian", "永"],
])("every %s grapheme has the stem %s", (handId, expectedStem) => {
  const stems = getHandLetters(handId).flatMap(({ grapheme }) =>
    splitStems(grapheme),
  );
  expect(new Set(stems)).toEqual(new Set([expectedStem]));
});

test.each(getHandLetters("arabic"))(
  '"the letter $name" contains a specific term',
  ({ name }) => {
    const text = joinStems(`the letter ${name}`);
    const terms = Object.values(coachTopicWords.specific).flatMap(splitList);
    expect(terms.some((term) => text.includes(joinStems(term)))).toBe(true);
  },
);
