import { getDistance, getInkBounds, sampleGuide } from "@ductus/stroke-engine";
import { findStroke, getHandStrokes, hands } from "./hands";
import {
  getHandLetters,
  getStrokeLetters,
  letters,
  resolveLetterParts,
  resolveWordParts,
} from "./letters";
import { letterSchema } from "./schemas";

const getGraphemes = (handId) =>
  getHandLetters(handId).map((letter) => letter.grapheme);

test("no letter shares an id with another letter or a stroke", () => {
  const ids = letters.map((letter) => letter.id);
  expect(
    ids.filter((id, index) => ids.indexOf(id) !== index || findStroke(id)),
  ).toEqual([]);
});

test.each(
  hands.filter((hand) => hand.gridType === "ruled").map((hand) => hand.id),
)("%s has a to z in order", (handId) => {
  expect(getGraphemes(handId).join("").toLowerCase()).toBe(
    "abcdefghijklmnopqrstuvwxyz",
  );
});

test("east-asian has at least 12 characters", () => {
  expect(getGraphemes("east-asian").length).toBeGreaterThanOrEqual(12);
});

test("east-asian has the character of the Eight Principles", () => {
  expect(getGraphemes("east-asian")).toContain("永");
});

test("arabic has the 28 isolated letters in order", () => {
  expect(getGraphemes("arabic").join("")).toBe("ابتثجحخدذرزسشصضطظعغفقكلمنهوي");
});

describe.each(hands.map((hand) => [hand.id, hand]))("%s", (_, hand) => {
  test("has letters for its specimen", () => {
    expect(resolveWordParts(hand, hand.specimen).length).toBeGreaterThan(0);
  });

  test("lists among a stroke's letterforms only letters that use the stroke", () => {
    const mismatches = getHandStrokes(hand.id).flatMap((stroke) => {
      const built = getStrokeLetters(stroke.id).map(
        (letter) => letter.grapheme,
      );
      return stroke.letterforms
        .filter(
          (form) =>
            getGraphemes(hand.id).includes(form) && !built.includes(form),
        )
        .map((form) => `${stroke.id}: ${form}`);
    });
    expect(mismatches).toEqual([]);
  });

  for (const letter of getHandLetters(hand.id)) {
    describe(letter.id, () => {
      const sampleParts = () =>
        resolveLetterParts(letter).map((part) => sampleGuide(part, hand));

      test("matches the letter schema", () => {
        expect(letterSchema.parse(letter)).toEqual(letter);
      });

      test("uses only its own hand's strokes", () => {
        const foreignParts = letter.parts.filter(
          (part) =>
            part.strokeId && findStroke(part.strokeId)?.handId !== hand.id,
        );
        expect(foreignParts).toEqual([]);
      });

      test("fits its grid", () => {
        const bounds = getInkBounds(sampleParts());
        expect(-bounds.minY).toBeLessThanOrEqual(
          1 + hand.ascenderHeight + hand.nibWidth,
        );
        expect(bounds.maxY).toBeLessThanOrEqual(
          hand.descenderDepth + hand.nibWidth,
        );
      });

      test("starts each joined part where the previous part ends", () => {
        const guides = sampleParts();
        const gaps = guides
          .map((guide, index) =>
            letter.parts[index].joinsPrevious
              ? getDistance(guides[index - 1].points.at(-1), guide.points[0])
              : 0,
          )
          .filter((gap) => gap > 0.08);
        expect(gaps).toEqual([]);
      });
    });
  }
});
