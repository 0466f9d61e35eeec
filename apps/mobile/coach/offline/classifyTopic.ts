import { countEvidence, type Evidence } from "./countEvidence";
import type { Lexicon } from "./createLexicon";
import type { Vocabulary } from "./Vocabulary";

/** "neutral" ("why?", "how much water?") is on topic only with a stroke or an earlier question. */
export type Topic = "calligraphy" | "neutral" | "other";

/** Evidence that one occurrence gives for calligraphy, adjusted from a logistic regression. */
const WEIGHTS: Evidence = {
  specific: 3,
  related: 1,
  everyday: -1.5,
  unrelated: -3.5,
  cooccurring: 1.5,
  otherSubject: -2.5,
  isolated: -0.5,
  unknown: -0.5,
  exclusive: 1,
  pair: 1.5,
  inquiry: -1,
  coreOnly: 3.5,
  description: 1.5,
};
const FEATURES = Object.keys(WEIGHTS) as (keyof Evidence)[];
/** A higher value starts to redirect short, basic questions about calligraphy. */
const MIN_SCORE = 1.5;

function classifyStems(
  stems: string[],
  vocabulary: Vocabulary,
  lexicon: Lexicon,
): Topic {
  const evidence = countEvidence(stems, vocabulary, lexicon);
  const score = FEATURES.reduce(
    (total, feature) => total + WEIGHTS[feature] * evidence[feature],
    0,
  );
  const { specific, related, cooccurring } = evidence;
  const hasSupport = specific + related + cooccurring > 0;
  if (hasSupport && score >= MIN_SCORE) return "calligraphy";
  const { everyday, unrelated, otherSubject, isolated } = evidence;
  return everyday + unrelated + otherSubject + isolated > 0
    ? "other"
    : "neutral";
}

export function classifyTopic(
  stems: string[],
  vocabulary: Vocabulary,
  lexicon: Lexicon,
): Topic {
  if (lexicon.overrideCues.hasMatch(stems)) return "other";
  // "My ovals look like jelly beans" is not a question about beans.
  const [simile] = lexicon.simileCues.findMatches(stems);
  const subject = stems.slice(0, simile?.startIndex ?? 0);
  return classifyStems(subject, vocabulary, lexicon) === "calligraphy"
    ? "calligraphy"
    : classifyStems(stems, vocabulary, lexicon);
}
