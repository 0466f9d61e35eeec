import arabic from "../../data/letters/arabic.json";
import copperplate from "../../data/letters/copperplate.json";
import eastAsian from "../../data/letters/east-asian.json";
import foundational from "../../data/letters/foundational.json";
import gothic from "../../data/letters/gothic.json";
import italic from "../../data/letters/italic.json";
import modernBrush from "../../data/letters/modern-brush.json";
import modernPointed from "../../data/letters/modern-pointed.json";
import spencerian from "../../data/letters/spencerian.json";
import uncial from "../../data/letters/uncial.json";
import { findStroke } from "./hands";
import type { Hand, Letter, LetterPart } from "./schemas";

/** A letter part with its catalog stroke's path and overrides filled in. */
export type ResolvedLetterPart = LetterPart & { guidePath: string };

export const letters: readonly Letter[] = (
  [
    copperplate,
    spencerian,
    italic,
    foundational,
    gothic,
    uncial,
    modernPointed,
    modernBrush,
    eastAsian,
    arabic,
  ] as Letter[][]
).flat();

const lettersById = new Map(letters.map((letter) => [letter.id, letter]));

export function findLetter(letterId: string): Letter | undefined {
  return lettersById.get(letterId);
}

export function getHandLetters(handId: string): Letter[] {
  return letters.filter((letter) => letter.handId === handId);
}

/** Returns the letters that have `strokeId` among their parts. */
export function getStrokeLetters(strokeId: string): Letter[] {
  return letters.filter((letter) =>
    letter.parts.some((part) => part.strokeId === strokeId),
  );
}

/** A part with its own `guidePath` inherits nothing; its `strokeId` only names the drill. */
export function resolveLetterParts(letter: Letter): ResolvedLetterPart[] {
  return letter.parts.map((part) => {
    if (part.guidePath !== undefined)
      return { ...part, guidePath: part.guidePath };
    const stroke = findStroke(part.strokeId ?? "");
    if (!stroke)
      throw new Error(
        `Unknown strokeId "${part.strokeId}" in letter "${letter.id}"`,
      );
    const { guidePath, pressureProfile, nibAngleDeg, slantDeg } = stroke;
    return { guidePath, pressureProfile, nibAngleDeg, slantDeg, ...part };
  });
}

/** Returns the parts of `graphemes`, set side by side in the hand's direction. */
export function resolveWordParts(
  hand: Hand,
  graphemes: readonly string[],
): ResolvedLetterPart[] {
  const handLetters = getHandLetters(hand.id);
  let originX = 0;
  return (hand.isRightToLeft ? [...graphemes].reverse() : graphemes).flatMap(
    (grapheme) => {
      const letter = handLetters.find(
        (candidate) => candidate.grapheme === grapheme,
      );
      if (!letter)
        throw new Error(`Hand "${hand.id}" has no grapheme "${grapheme}"`);
      const parts = resolveLetterParts(letter).map(
        (part): ResolvedLetterPart => {
          const [offsetX, offsetY] = part.offset ?? [0, 0];
          return { ...part, offset: [originX + offsetX, offsetY] };
        },
      );
      originX += letter.advance;
      return parts;
    },
  );
}
