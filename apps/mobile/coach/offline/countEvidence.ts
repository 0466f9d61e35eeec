import type { Lexicon, TopicClass } from "./createLexicon";
import type { Vocabulary } from "./Vocabulary";

/** Counts of the features that tell calligraphy from other subjects. */
export interface Evidence extends Record<TopicClass, number> {
  /** Words after the first that occur together in one answer. */
  cooccurring: number;
  /** Words after the first that one other subject uses: "stroke" and "pool". */
  otherSubject: number;
  /** Words outside the answer that contains the most. */
  isolated: number;
  /** Words that the content does not contain. */
  unknown: number;
  /** Words that the content contains and no other subject uses. */
  exclusive: number;
  /** Adjacent words that are also adjacent in a keyword, title or sample question. */
  pair: number;
  inquiry: number;
  /** 1 when every word is a specific or related term, or common in the answers. */
  coreOnly: number;
  /** 1 when any description word occurs. */
  description: number;
}

/** A word in this many answers belongs to the subject, not to one example. */
const MIN_CORE_ANSWER_COUNT = 6;

/** Returns the largest number of `idGroups` that contain the same id. */
function countCooccurring(idGroups: Iterable<string>[]): number {
  const countsById = new Map<string, number>();
  for (const id of idGroups.flatMap((ids) => [...ids])) {
    countsById.set(id, (countsById.get(id) ?? 0) + 1);
  }
  return Math.max(0, ...countsById.values());
}

function countPairs(
  stems: string[],
  { cuePairs }: Vocabulary,
  { stopStems }: Lexicon,
): number {
  return stems.slice(1).filter((stem, index) => {
    const previous = stems[index];
    const hasStopWord = stopStems.has(previous) || stopStems.has(stem);
    return !hasStopWord && cuePairs.has(previous + stem);
  }).length;
}

function findTermStems(stems: string[], { topicWords }: Lexicon): string[] {
  return topicWords
    .findMatches(stems)
    .filter(({ values }) => ["specific", "related"].includes(values[0]))
    .flatMap(({ startIndex, endIndex }) => stems.slice(startIndex, endIndex));
}

export function countEvidence(
  stems: string[],
  vocabulary: Vocabulary,
  lexicon: Lexicon,
): Evidence {
  const { answerIdsByStem, otherSubjectStems } = vocabulary;
  const distinctStems = [...new Set(stems)];
  const informativeStems = distinctStems.filter(
    (stem) =>
      !lexicon.stopStems.has(stem) &&
      !lexicon.neutralStems.has(stem) &&
      !/\d/.test(stem),
  );
  const knownStems = informativeStems.filter((stem) =>
    answerIdsByStem.has(stem),
  );
  const answerStemCount = countCooccurring(
    knownStems.map((stem) => answerIdsByStem.get(stem) ?? []),
  );
  const subjectStemCount = countCooccurring(
    informativeStems.map((stem) => lexicon.otherSubjects.findValues([stem])),
  );
  const matches = lexicon.topicWords.findMatches(stems);
  const countListed = (topicClass: TopicClass): number =>
    matches.filter(({ values }) => values[0] === topicClass).length;
  const termStems = findTermStems(stems, lexicon);
  const isCore = (stem: string): boolean =>
    termStems.includes(stem) ||
    (answerIdsByStem.get(stem)?.size ?? 0) >= MIN_CORE_ANSWER_COUNT;
  return {
    specific: countListed("specific"),
    related: countListed("related"),
    everyday: countListed("everyday"),
    unrelated: countListed("unrelated"),
    cooccurring: Math.max(0, answerStemCount - 1),
    otherSubject: Math.max(0, subjectStemCount - 1),
    isolated: informativeStems.length - answerStemCount,
    unknown: informativeStems.length - knownStems.length,
    exclusive: knownStems.filter((stem) => !otherSubjectStems.has(stem)).length,
    pair: countPairs(stems, vocabulary, lexicon),
    inquiry: distinctStems.filter((stem) => lexicon.inquiryStems.has(stem))
      .length,
    coreOnly: Number(informativeStems.every(isCore)),
    description: Number(
      stems.some((stem) => lexicon.descriptionStems.has(stem)),
    ),
  };
}
