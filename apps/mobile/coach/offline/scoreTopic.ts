import type { Lexicon } from "./createLexicon";

/** Evidence that one occurrence gives for the topic, rounded from a logistic regression. */
const WEIGHTS = {
  specific: 3.5,
  related: 1,
  unrelated: -3.5,
  /** Each word after the first that occurs in the same answer as the others. */
  cooccurring: 1.5,
  /** Each word that does not. */
  isolated: -0.75,
  /** Added for an isolated word that the content does not contain at all. */
  unknown: -0.75,
  complaint: 0.75,
};

/** A question on its own needs at least one related word. */
const MIN_SCORE = 1;
/** With an attached stroke or an earlier question, "why?" is on topic too. */
const MIN_SCORE_WITH_CONTEXT = 0;

export function isOnTopic(topicScore: number, hasContext: boolean): boolean {
  return topicScore >= (hasContext ? MIN_SCORE_WITH_CONTEXT : MIN_SCORE);
}

/** Returns the largest number of the given sets that contain one answer. */
function countCooccurring(answerIdSets: Set<string>[]): number {
  const countsByAnswerId = new Map<string, number>();
  for (const answerId of answerIdSets.flatMap((answerIds) => [...answerIds])) {
    countsByAnswerId.set(answerId, (countsByAnswerId.get(answerId) ?? 0) + 1);
  }
  return Math.max(0, ...countsByAnswerId.values());
}

function sumEvidence(
  stems: string[],
  answerIdsByStem: Map<string, Set<string>>,
  lexicon: Lexicon,
): number {
  const isInformative = (stem: string): boolean =>
    !lexicon.stopStems.has(stem) &&
    !lexicon.neutralStems.has(stem) &&
    !/\d/.test(stem);
  const informativeStems = [...new Set(stems.filter(isInformative))];
  const cooccurringCount = countCooccurring(
    informativeStems.flatMap((stem) => answerIdsByStem.get(stem) ?? []),
  );
  const unknownStems = lexicon.topicWords
    .removeMatches(stems)
    .filter((stem) => isInformative(stem) && !answerIdsByStem.has(stem));
  const listedScore = lexicon.topicWords
    .findMatches(stems)
    .reduce((total, { values }) => total + WEIGHTS[values[0]], 0);
  return (
    listedScore +
    WEIGHTS.cooccurring * Math.max(0, cooccurringCount - 1) +
    WEIGHTS.isolated * (informativeStems.length - cooccurringCount) +
    WEIGHTS.unknown * unknownStems.length +
    (lexicon.complaintCues.hasMatch(stems) ? WEIGHTS.complaint : 0)
  );
}

/** Returns the evidence that a question is about calligraphy. */
export function scoreTopic(
  stems: string[],
  answerIdsByStem: Map<string, Set<string>>,
  lexicon: Lexicon,
): number {
  if (lexicon.overrideCues.hasMatch(stems)) return -Infinity;
  // "My ovals look like jelly beans" is not a question about beans.
  const [simile] = lexicon.simileCues.findMatches(stems);
  const readings = simile
    ? [stems, stems.slice(0, simile.startIndex)]
    : [stems];
  return Math.max(
    ...readings.map((each) => sumEvidence(each, answerIdsByStem, lexicon)),
  );
}
