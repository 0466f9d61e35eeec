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
