import {
  findHand,
  getHandLetters,
  getHandStrokes,
  type Hand,
} from "@ductus/content";
import {
  type Exercise,
  findExercise,
  getLetterExercise,
  getStrokeExercise,
} from "@/practice/exercise";

/** What a sheet's rows hold. */
export interface SheetSubject {
  /** Unique in the catalog, and safe in a file name. */
  id: string;
  hand: Hand;
  /** The name of the choice on screen. */
  label: string;
  /** The name on the sheet. */
  title: string;
  /** Several exercises take one row each. A single exercise fills the page. */
  exercises: Exercise[];
}

function createSubject(
  hand: Hand,
  label: string,
  exercises: Exercise[],
): SheetSubject {
  const id = `${hand.id}-${label.toLowerCase().replaceAll(" ", "-")}`;
  return { id, hand, label, title: label, exercises };
}

function createLinesSubject(hand: Hand): SheetSubject {
  return { ...createSubject(hand, "Lines only", []), title: "Guidelines" };
}

export function getHandSubjects(hand: Hand): SheetSubject[] {
  const strokes = getHandStrokes(hand.id).map(getStrokeExercise);
  const letters = getHandLetters(hand.id).map(getLetterExercise);
  const lettersLabel = hand.gridType === "square" ? "Characters" : "Alphabet";
  return [
    createSubject(hand, "Strokes", strokes),
    createSubject(hand, lettersLabel, letters),
    createLinesSubject(hand),
  ];
}

function getExerciseSubjects(exercise: Exercise): SheetSubject[] {
  const { id, hand, name } = exercise;
  return [
    { id, hand, label: name, title: name, exercises: [exercise] },
    createLinesSubject(hand),
  ];
}

/** Returns the choices for the ids in a link, or undefined when the id is unknown or absent. */
export function findSubjects(ids: {
  handId?: string;
  exerciseId?: string;
}): SheetSubject[] | undefined {
  if (ids.exerciseId !== undefined) {
    const exercise = findExercise(ids.exerciseId);
    return exercise && getExerciseSubjects(exercise);
  }
  const hand = findHand(ids.handId ?? "");
  return hand && getHandSubjects(hand);
}
