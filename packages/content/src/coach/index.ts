import messages from "../../data/coach/messages.json";

export { default as coachCues } from "../../data/coach/cues.json";
export { default as coachReference } from "../../data/coach/reference.json";
export { default as coachSynonyms } from "../../data/coach/synonyms.json";
export { default as coachTopicWords } from "../../data/coach/topic-words.json";
export { default as coachWordRules } from "../../data/coach/word-rules.json";
export { containsCalligraphyTerm } from "./containsCalligraphyTerm";
export { offlineAnswers } from "./offlineAnswers";
export type { OfflineAnswer } from "./schemas";
export { splitList } from "./splitList";
export { splitStems, splitWords, stemWord } from "./words";

export const coachMessages = messages;
export const systemInstruction = messages.systemInstruction;
