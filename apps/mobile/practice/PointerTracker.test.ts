import { PointerTracker } from "./PointerTracker";

const PEN = 1;
const PALM = 2;

function createTracker({ acceptsFinger = true } = {}) {
  const strokes = [];
  const listener = {
    acceptsTool: (isStylus) => isStylus || acceptsFinger,
    onStrokeRejected: jest.fn(),
    onSample: jest.fn(),
    onStrokeDiscarded: jest.fn(),
    onStrokeEnd: (samples) => strokes.push(samples.map(({ x, y }) => [x, y])),
  };
  const tracker = new PointerTracker(listener);
  return {
    tracker,
    listener,
    strokes,
    down: (id, x, y) => tracker.addPointer({ id, x, y }, 0),
    move: (id, x, y) => tracker.movePointer({ id, x, y }, 0),
    up: (id) => tracker.removePointer(id),
  };
}

test("a second touch during a stroke does not draw", () => {
  const { down, move, up, strokes } = createTracker();
  down(PEN, 0, 0);
  move(PEN, 0, 20);
  down(PALM, 200, 200);
  move(PALM, 230, 230);
  move(PEN, 0, 40);
  up(PEN);
  up(PALM);
  expect(strokes).toEqual([
    [
      [0, 0],
      [0, 20],
      [0, 40],
    ],
  ]);
});

test("a palm that rests first gives way to the pointer that moves", () => {
  const { down, move, up, strokes } = createTracker();
  down(PALM, 200, 200);
  move(PALM, 202, 203);
  down(PEN, 0, 0);
  move(PEN, 0, 20);
  up(PEN);
  up(PALM);
  expect(strokes).toEqual([
    [
      [0, 0],
      [0, 20],
    ],
  ]);
});

test("a palm left down after a stroke never draws", () => {
  const { down, move, up, strokes } = createTracker();
  down(PALM, 200, 200);
  down(PEN, 0, 0);
  move(PEN, 0, 20);
  up(PEN);
  move(PALM, 260, 260);
  up(PALM);
  expect(strokes).toHaveLength(1);
});

test("a pen can tap a dot while a known palm rests", () => {
  const { down, move, up, strokes } = createTracker();
  down(PALM, 200, 200);
  down(PEN, 0, 0);
  move(PEN, 0, 20);
  up(PEN);
  down(PEN, 5, 5);
  up(PEN);
  expect(strokes[1]).toEqual([[5, 5]]);
});

test("a pen that looks like a finger beside a palm still draws", () => {
  const { down, move, up, strokes } = createTracker({ acceptsFinger: false });
  down(PALM, 200, 200);
  down(PEN, 0, 0);
  move(PEN, 0, 20);
  up(PEN);
  expect(strokes).toHaveLength(1);
});

test("a rejected finger that moves 3 pt leaves no mark and raises no message", () => {
  const { down, move, up, listener } = createTracker({ acceptsFinger: false });
  down(PALM, 0, 0);
  move(PALM, 3, 0);
  up(PALM);
  expect(listener.onSample).not.toHaveBeenCalled();
  expect(listener.onStrokeRejected).not.toHaveBeenCalled();
});

test("a rejected finger's deliberate stroke is reported once", () => {
  const { down, move, listener } = createTracker({ acceptsFinger: false });
  down(PALM, 0, 0);
  move(PALM, 50, 0);
  move(PALM, 90, 0);
  expect(listener.onStrokeRejected).toHaveBeenCalledTimes(1);
});

test("a pointer that lands again without lifting starts a second stroke", () => {
  const { down, move, up, strokes } = createTracker();
  down(PEN, 0, 0);
  move(PEN, 0, 20);
  down(PEN, 100, 0);
  move(PEN, 100, 20);
  up(PEN);
  expect(strokes).toEqual([
    [
      [0, 0],
      [0, 20],
    ],
    [
      [100, 0],
      [100, 20],
    ],
  ]);
});

test("a lone tap is a stroke of one sample", () => {
  const { down, up, strokes } = createTracker();
  down(PEN, 7, 8);
  up(PEN);
  expect(strokes).toEqual([[[7, 8]]]);
});

test("a new touch does not inherit the last stylus reading", () => {
  const { tracker, down, up, listener } = createTracker();
  tracker.setTool(true, 0.8);
  tracker.removeAllPointers();
  down(PEN, 0, 0);
  up(PEN);
  expect(listener.onSample).toHaveBeenCalledWith(
    expect.objectContaining({ pressure: null }),
  );
});

test("a cancelled stroke ends as interrupted", () => {
  const { tracker, down, move, listener } = createTracker();
  const onStrokeEnd = jest.spyOn(listener, "onStrokeEnd");
  down(PEN, 0, 0);
  move(PEN, 20, 0);
  tracker.interruptStroke();
  expect(onStrokeEnd.mock.calls).toEqual([[expect.any(Array), true]]);
});

test("a cancelled palm leaves no dot", () => {
  const { tracker, down, move, strokes } = createTracker();
  down(PALM, 0, 0);
  move(PALM, 2, 0);
  tracker.interruptStroke();
  expect(strokes).toEqual([]);
});
