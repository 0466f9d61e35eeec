import { getInkBounds, sampleGuide } from "@ductus/stroke-engine";
import { getHandStrokes, hands, strokes } from "./hands";
import { handSchema, strokeSchema } from "./schemas";

function measureVerticalTravel(stroke, hand) {
  const { points } = sampleGuide(stroke, hand);
  let rise = 0;
  let fall = 0;
  for (let index = 1; index < points.length; index++) {
    const deltaY = points[index].y - points[index - 1].y;
    if (deltaY < 0) rise -= deltaY;
    else fall += deltaY;
  }
  return { rise, fall };
}

test("the catalog has ten hands", () => {
  expect(hands).toHaveLength(10);
});

test("the catalog has at least 100 strokes", () => {
  expect(strokes.length).toBeGreaterThanOrEqual(100);
});

test.each(["id", "character", "useWhere", "avoid"])(
  "no two strokes share their %s",
  (field) => {
    const values = strokes.map((stroke) => stroke[field]);
    expect(
      values.filter((value, index) => values.indexOf(value) !== index),
    ).toEqual([]);
  },
);

describe.each(hands.map((hand) => [hand.id, hand]))("%s", (_, hand) => {
  const handStrokes = getHandStrokes(hand.id);

  test("matches the hand schema", () => {
    expect(handSchema.parse(hand)).toEqual(hand);
  });

  test("has at least 8 strokes", () => {
    expect(handStrokes.length).toBeGreaterThanOrEqual(8);
  });

  test("has a nib angle exactly when its tool has an edge", () => {
    expect(hand.nibAngleDeg !== null).toBe(
      ["broadEdge", "reed"].includes(hand.tool),
    );
  });

  for (const stroke of handStrokes) {
    describe(stroke.id, () => {
      test("matches the stroke schema", () => {
        expect(strokeSchema.parse(stroke)).toEqual(stroke);
      });

      test("has an id that starts with its hand's", () => {
        expect(stroke.id.startsWith(`${hand.id}-`)).toBe(true);
      });

      test("starts at its startPoint", () => {
        const [start] = sampleGuide({ ...stroke, slantDeg: 90 }, hand).points;
        expect(start.x).toBeCloseTo(stroke.startPoint.x);
        expect(-start.y).toBeCloseTo(stroke.startPoint.y);
      });

      test("moves in its direction", () => {
        const { rise, fall } = measureVerticalTravel(stroke, hand);
        const isLevel = rise + fall < 0.1;
        const riseShare = isLevel ? 0.5 : rise / (rise + fall);
        const expectedDirection =
          riseShare > 0.85 ? "up" : riseShare < 0.15 ? "down" : "mixed";
        expect(stroke.direction).toBe(expectedDirection);
      });

      test("fits its grid", () => {
        const bounds = getInkBounds([sampleGuide(stroke, hand)]);
        expect(-bounds.minY).toBeLessThanOrEqual(
          1 + hand.ascenderHeight + hand.nibWidth,
        );
        expect(bounds.maxY).toBeLessThanOrEqual(
          hand.descenderDepth + hand.nibWidth,
        );
      });
    });
  }
});
