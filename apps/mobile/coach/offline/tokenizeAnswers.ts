import {
  type OfflineAnswer,
  offlineAnswers,
  splitWords,
  stemWord,
} from "@ductus/content";

export interface Tokens {
  words: string[];
  stems: string[];
}

/** An answer's texts, split once for both the vocabulary and the index. */
export interface TokenizedAnswer {
  answer: OfflineAnswer;
  keywords: Tokens[];
  /** The title and the sample questions. */
  questions: Tokens[];
  text: Tokens;
}

export function tokenizeText(text: string): Tokens {
  const words = splitWords(text);
  return { words, stems: words.map(stemWord) };
}

export function tokenizeAnswers(): TokenizedAnswer[] {
  return offlineAnswers.map((answer) => ({
    answer,
    keywords: answer.keywords.map(tokenizeText),
    questions: [answer.title, ...answer.questions].map(tokenizeText),
    text: tokenizeText(answer.text),
  }));
}
