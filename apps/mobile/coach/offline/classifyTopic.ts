import type { Lexicon } from "./createLexicon";

/** "neutral" ("why?", "how much water?") is on topic only with a stroke or an earlier question. */
export type Topic = "calligraphy" | "neutral" | "other";

/** Evidence that one occurrence gives for calligraphy, rounded from a logistic regression. */
const WEIGHTS = {
  specific: 4,
  related: 1,
  unrelated: -6,
  /** Each word after the first that occurs in the same answer as the others. */
  cooccurring: 1.5,
  /** Each word that does not. */
  isolated: -0.5,
  /** Added for an isolated word that the content does not contain at all. */
  unknown: -1.5,
  complaint: 0.5,
};
/** One related word and nothing against it. */
const MIN_SCORE = 1;

/** Returns the largest number of the given sets that contain one answer. */
function countCooccurring(answerIdSets: Set<string>[]): number {
  const countsByAnswerId = new Map<string, number>();
  for (const answerId of answerIdSets.flatMap((answerIds) => [...answerIds])) {
    countsByAnswerId.set(answerId, (countsByAnswerId.get(answerId) ?? 0) + 1);
  }
  return Math.max(0, ...countsByAnswerId.values());
}

function classifyStems(
  stems: string[],
  answerIdsByStem: Map<string, Set<string>>,
  lexicon: Lexicon,
): Topic {
  const isInformative = (stem: string): boolean =>
    !lexicon.stopStems.has(stem) &&
    !lexicon.neutralStems.has(stem) &&
    !/\d/.test(stem);
  const informativeStems = [...new Set(stems.filter(isInformative))];
  const cooccurringCount = countCooccurring(
    informativeStems.flatMap((stem) => answerIdsByStem.get(stem) ?? []),
  );
  const isolatedCount = informativeStems.length - cooccurringCount;
  const unknownStems = lexicon.topicWords
    .removeMatches(stems)
    .filter((stem) => isInformative(stem) && !answerIdsByStem.has(stem));
  const listedScore = lexicon.topicWords
    .findMatches(stems)
    .reduce((total, { values }) => total + WEIGHTS[values[0]], 0);
  const score =
    listedScore +
    WEIGHTS.cooccurring * Math.max(0, cooccurringCount - 1) +
    WEIGHTS.isolated * isolatedCount +
    WEIGHTS.unknown * unknownStems.length +
    (lexicon.complaintCues.hasMatch(stems) ? WEIGHTS.complaint : 0);
  if (score >= MIN_SCORE) return "calligraphy";
  return score >= 0 && isolatedCount === 0 ? "neutral" : "other";
}

export function classifyTopic(
  stems: string[],
  answerIdsByStem: Map<string, Set<string>>,
  lexicon: Lexicon,
): Topic {
  if (lexicon.overrideCues.hasMatch(stems)) return "other";
  // "My ovals look like jelly beans" is not a question about beans.
  const [simile] = lexicon.simileCues.findMatches(stems);
  const subject = stems.slice(0, simile?.startIndex ?? 0);
  return classifyStems(subject, answerIdsByStem, lexicon) === "calligraphy"
    ? "calligraphy"
    : classifyStems(stems, answerIdsByStem, lexicon);
}
