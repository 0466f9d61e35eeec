import { splitWords, stemWord } from "@ductus/content";
import { classifyTopic, type Topic } from "./classifyTopic";
import type { Lexicon } from "./createLexicon";
import type { Vocabulary } from "./Vocabulary";

export interface Question {
  /** In order, with stop words, after spelling correction. */
  stems: string[];
  topic: Topic;
  /** The hands that the question names or implies through a tool. */
  handIds: string[];
}

/** Returns the hands that satisfy every cue or, when cues conflict, any cue. */
function findHandIds(stems: string[], lexicon: Lexicon): string[] {
  const cues = lexicon.handCues
    .findValues(stems)
    .filter((handIds) => handIds.length > 0);
  const union = [...new Set(cues.flat())];
  const intersection = union.filter((handId) =>
    cues.every((handIds) => handIds.includes(handId)),
  );
  return intersection.length > 0 ? intersection : union;
}

export function analyzeQuestion(
  text: string,
  vocabulary: Vocabulary,
  lexicon: Lexicon,
): Question {
  const stems = splitWords(text).map((word) =>
    stemWord(vocabulary.correctWord(word)),
  );
  return {
    stems,
    topic: classifyTopic(stems, vocabulary, lexicon),
    handIds: findHandIds(stems, lexicon),
  };
}
