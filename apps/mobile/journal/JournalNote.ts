import { z } from "zod";

/** In code points, so that an emoji or a rare Chinese character counts once. */
export const MAX_FOCUS_TEXT_LENGTH = 2000;
export const MAX_RATING = 5;

// Matches any character other than whitespace and the zero-width and direction marks.
const VISIBLE_CHARACTER = /[^\s\u200b-\u200f\u2060]/;

export function isBlankText(text: string): boolean {
  return !VISIBLE_CHARACTER.test(text);
}

/** Returns the count of code points that would be stored for `text`. */
export function getFocusTextLength(text: string): number {
  return [...text.trim()].length;
}

export function isValidFocusText(text: string): boolean {
  // A string has at most `length` code points, so most texts need no count.
  const isWithinLimit =
    text.length <= MAX_FOCUS_TEXT_LENGTH ||
    getFocusTextLength(text) <= MAX_FOCUS_TEXT_LENGTH;
  return isWithinLimit && !isBlankText(text);
}

export const journalNoteSchema = z.object({
  id: z.uuid(),
  // Not checked against the catalog: a note outlives a stroke that a release removes.
  strokeId: z.string().min(1),
  handId: z.string().min(1),
  focusText: z
    .string()
    .refine(
      isValidFocusText,
      `focusText must be non-blank and at most ${MAX_FOCUS_TEXT_LENGTH} code points`,
    ),
  rating: z.int().min(1).max(MAX_RATING).nullable(),
  /** The device-local day that the note is about. */
  practiceDate: z.iso.date(),
  createdAt: z.iso.datetime(),
  updatedAt: z.iso.datetime(),
});

export type JournalNote = z.infer<typeof journalNoteSchema>;
