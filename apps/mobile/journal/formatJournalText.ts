import { formatCount } from "@/lib/formatCount";
import {
  describeUnreadableNotes,
  getHandName,
  getStrokeName,
} from "./describeNote";
import { formatFullDay } from "./formatDay";
import type { Journal } from "./Journal";
import { type JournalNote, MAX_RATING } from "./JournalNote";

/** Without it, some viewers read UTF-8 as a legacy encoding. */
const BYTE_ORDER_MARK = "\ufeff";

function formatNote(note: JournalNote): string {
  const lines = [
    `${getStrokeName(note.strokeId)} (${getHandName(note.handId)})`,
  ];
  if (note.rating !== null)
    lines.push(`How it went: ${note.rating} of ${MAX_RATING}`);
  return [...lines, note.focusText].join("\n");
}

/** Returns every note as plain text, under one heading a day. */
export function formatJournalText(
  { notes, unreadableCount }: Journal,
  todayKey: string,
): string {
  const paragraphs = [
    `Ductus journal\n${formatCount(notes.length, "note")}, exported ${formatFullDay(todayKey)}`,
  ];
  if (unreadableCount > 0)
    paragraphs.push(`Left out: ${describeUnreadableNotes(unreadableCount)}`);
  notes.forEach((note, index) => {
    if (note.practiceDate !== notes[index - 1]?.practiceDate) {
      const heading = formatFullDay(note.practiceDate);
      paragraphs.push(`\n${heading}\n${"=".repeat(heading.length)}`);
    }
    paragraphs.push(formatNote(note));
  });
  return `${BYTE_ORDER_MARK}${paragraphs.join("\n\n")}\n`;
}
