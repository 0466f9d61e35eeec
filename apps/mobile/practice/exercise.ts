import {
  findLetter,
  findStroke,
  getHandOf,
  type Hand,
  type Letter,
  type ResolvedLetterPart,
  resolveLetterParts,
  resolveWordParts,
  type Stroke,
} from "@ductus/content";
import { type GuideGeometry, sampleGuide } from "@ductus/stroke-engine";

/** Anything drawn in ink: a stroke, a letter or a word. `id` keys the geometry caches. */
export interface Figure {
  id: string;
  hand: Hand;
  parts: ResolvedLetterPart[];
}

/** A figure that can be traced and scored. */
export interface Exercise extends Figure {
  kind: "stroke" | "letter";
  name: string;
}

export function getStrokeExercise(stroke: Stroke): Exercise {
  const { id, name, guidePath, pressureProfile, nibAngleDeg, slantDeg } =
    stroke;
  const part = {
    strokeId: id,
    guidePath,
    pressureProfile,
    nibAngleDeg,
    slantDeg,
  };
  return { kind: "stroke", id, name, hand: getHandOf(stroke), parts: [part] };
}

export function getLetterExercise(letter: Letter): Exercise {
  // The name comes first, so that an Arabic grapheme does not reorder the line.
  const name = letter.name
    ? `${letter.name} ${letter.grapheme}`
    : `Letter ${letter.grapheme}`;
  return {
    kind: "letter",
    id: letter.id,
    name,
    hand: getHandOf(letter),
    parts: resolveLetterParts(letter),
  };
}

export function findExercise(exerciseId: string): Exercise | undefined {
  const stroke = findStroke(exerciseId);
  if (stroke) return getStrokeExercise(stroke);
  const letter = findLetter(exerciseId);
  return letter && getLetterExercise(letter);
}

export function getWordFigure(
  hand: Hand,
  graphemes: readonly string[],
): Figure {
  return {
    id: `${hand.id}/${graphemes.join("")}`,
    hand,
    parts: resolveWordParts(hand, graphemes),
  };
}

const guideCache = new Map<string, GuideGeometry[]>();

/** Returns one guide per part, at one point per unit. Each figure is sampled once. */
export function getFigureGuides(figure: Figure): GuideGeometry[] {
  const guides =
    guideCache.get(figure.id) ??
    figure.parts.map((part) => sampleGuide(part, figure.hand));
  guideCache.set(figure.id, guides);
  return guides;
}
