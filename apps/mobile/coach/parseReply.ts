export interface ReplyLine {
  /** The line's index in the reply, which identifies it. */
  index: number;
  /** Null for a paragraph. */
  stepNumber: string | null;
  text: string;
}

/** "1. Text" or "1) Text". The space keeps "1.5 mm" a paragraph. */
const STEP_PATTERN = /^(\d{1,2})[.)]\s+(.+)$/;

/** Splits a reply into paragraphs and numbered steps, dropping blank lines. */
export function parseReply(reply: string): ReplyLine[] {
  return reply
    .split("\n")
    .map((line) => line.trim())
    .filter((line) => line !== "")
    .map((line, index) => {
      const [, stepNumber = null, text = line] = STEP_PATTERN.exec(line) ?? [];
      return { index, stepNumber, text };
    });
}
