import arabic from "../../data/hands/arabic.json";
import copperplate from "../../data/hands/copperplate.json";
import eastAsian from "../../data/hands/east-asian.json";
import foundational from "../../data/hands/foundational.json";
import gothic from "../../data/hands/gothic.json";
import italic from "../../data/hands/italic.json";
import modernBrush from "../../data/hands/modern-brush.json";
import modernPointed from "../../data/hands/modern-pointed.json";
import spencerian from "../../data/hands/spencerian.json";
import uncial from "../../data/hands/uncial.json";
import type { Hand, Stroke } from "./schemas";

// Tests validate the JSON against the schemas, so that launch does not have to.
const handFiles = [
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
] as { hand: Hand; strokes: Stroke[] }[];

export const hands: readonly Hand[] = handFiles.map((file) => file.hand);

/** Every stroke, grouped by hand and in teaching order. */
export const strokes: readonly Stroke[] = handFiles.flatMap(
  (file) => file.strokes,
);

const handsById = new Map(hands.map((hand) => [hand.id, hand]));
const strokesById = new Map(strokes.map((stroke) => [stroke.id, stroke]));

export function findHand(handId: string): Hand | undefined {
  return handsById.get(handId);
}

export function findStroke(strokeId: string): Stroke | undefined {
  return strokesById.get(strokeId);
}

/** Returns the hand of a catalog record. Use `findHand` for an id from a link or from storage. */
export function getHandOf({ handId }: { handId: string }): Hand {
  const hand = handsById.get(handId);
  if (!hand) throw new Error(`Unknown handId "${handId}"`);
  return hand;
}

export function getHandStrokes(handId: string): Stroke[] {
  return strokes.filter((stroke) => stroke.handId === handId);
}
