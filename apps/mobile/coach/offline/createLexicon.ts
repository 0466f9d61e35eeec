import {
  coachCues,
  coachReference,
  coachSynonyms,
  coachTopicWords,
  coachWordRules,
  hands,
  type Stroke,
  splitStems,
  strokes,
} from "@ductus/content";
import { PhraseTable } from "./PhraseTable";

const TOPIC_CLASSES = ["specific", "related", "everyday", "unrelated"] as const;

export type TopicClass = (typeof TOPIC_CLASSES)[number];

/** The coach's word lists, compiled for matching against stems. */
export interface Lexicon {
  stopStems: Set<string>;
  /** Values are indexes of synonym groups. */
  synonyms: PhraseTable<number>;
  topicWords: PhraseTable<TopicClass>;
  /** Words that are as common in other subjects as in calligraphy. */
  neutralStems: Set<string>;
  /** Values are the names of the other subjects that use a word. */
  otherSubjects: PhraseTable<string>;
  /** Words that questions about any subject use: "what", "is". */
  inquiryStems: Set<string>;
  /** Words that suggest a learner describing a result: "look", "keep". */
  descriptionStems: Set<string>;
  /** Values are hand ids. */
  handNames: PhraseTable<string>;
  /** Values are the ids of the hands that a name or a tool implies. */
  handCues: PhraseTable<string[]>;
  strokeNames: PhraseTable<Stroke>;
  /** Values are fact ids. */
  factCues: PhraseTable<string>;
  referenceFiller: Set<string>;
  complaintCues: PhraseTable<true>;
  overrideCues: PhraseTable<true>;
  simileCues: PhraseTable<true>;
  followUpCues: PhraseTable<true>;
  retryCues: PhraseTable<true>;
  thanksCues: PhraseTable<true>;
}

export function createLexicon(): Lexicon {
  const handNames: [string, string][] = [
    ...hands.map((hand): [string, string] => [hand.name, hand.id]),
    ...Object.entries(coachCues.handNames).map(
      ([handId, names]): [string, string] => [names, handId],
    ),
  ];
  return {
    stopStems: new Set(splitStems(coachWordRules.stopWords)),
    synonyms: new PhraseTable(
      coachSynonyms.map((group, index) => [group, index]),
    ),
    topicWords: new PhraseTable(
      TOPIC_CLASSES.map((topicClass) => [
        Object.values(coachTopicWords[topicClass]).join(", "),
        topicClass,
      ]),
    ),
    neutralStems: new Set(splitStems(coachTopicWords.neutral)),
    otherSubjects: new PhraseTable(
      Object.entries(coachTopicWords.otherSubjects).map(([name, words]) => [
        words,
        name,
      ]),
    ),
    inquiryStems: new Set(splitStems(coachTopicWords.inquiry)),
    descriptionStems: new Set(splitStems(coachTopicWords.description)),
    handNames: new PhraseTable(handNames),
    handCues: new PhraseTable([
      ...handNames.map(([names, id]): [string, string[]] => [names, [id]]),
      ...coachCues.tools.map((tool): [string, string[]] => [
        tool.phrases,
        tool.handIds,
      ]),
    ]),
    // The end of an id is a short name: "kashida" for "Naskh kashida".
    strokeNames: new PhraseTable(
      strokes.map((stroke) => [
        `${stroke.name}, ${stroke.id.slice(stroke.handId.length)}`,
        stroke,
      ]),
    ),
    factCues: new PhraseTable(
      coachReference.facts.map((fact) => [fact.cues, fact.id]),
    ),
    referenceFiller: new Set(splitStems(coachReference.filler)),
    complaintCues: new PhraseTable([[coachReference.complaintCues, true]]),
    overrideCues: new PhraseTable([[coachTopicWords.override, true]]),
    simileCues: new PhraseTable([[coachTopicWords.simile, true]]),
    followUpCues: new PhraseTable([[coachCues.followUp, true]]),
    retryCues: new PhraseTable([[coachCues.retry, true]]),
    thanksCues: new PhraseTable([[coachCues.thanks, true]]),
  };
}
