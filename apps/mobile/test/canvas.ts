import type { Point } from "@ductus/stroke-engine";
import { act, fireEvent, screen } from "expo-router/testing-library";
import { PointerType } from "react-native-gesture-handler";
import { getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import { advanceTime, renderApp } from "./renderApp";

const SAMPLE_INTERVAL_MS = 16;

interface DrawOptions {
  /** A stylus's pressure at each sample. Omit for a finger. */
  getPressure?: (index: number) => number;
  /** Leaves the pointer down. */
  isHeld?: boolean;
}

type GestureHandlers = Record<string, (event: object) => void>;

export async function setCanvasSize(
  width: number,
  height: number,
): Promise<void> {
  fireEvent(screen.getByTestId("canvas-frame"), "layout", {
    nativeEvent: { layout: { width, height } },
  });
  await advanceTime();
}

export async function openCanvas(
  exerciseId: string,
): ReturnType<typeof renderApp> {
  const app = await renderApp(`/practice/${exerciseId}`);
  await setCanvasSize(390, 480);
  return app;
}

/** Returns the points of the dashed guide that is on screen. */
export function getGuidePoints(): Point[] {
  const pairs: string[] = screen
    .getByTestId("dashed-guide")
    .props.d.slice(1)
    .split("L");
  return pairs
    .map((pair) => pair.split(" ").map(Number))
    .map(([x, y]) => ({ x, y }));
}

/** Sends the canvas's gesture the events of one pointer, in the order that a phone does. */
export async function drawStroke(
  points: readonly Point[],
  { getPressure, isHeld }: DrawOptions = {},
): Promise<void> {
  const handlers = (
    getByGestureTestId("pen") as unknown as { handlers: GestureHandlers }
  ).handlers;
  const createPanEvent = (index: number): object =>
    getPressure
      ? {
          pointerType: PointerType.STYLUS,
          stylusData: { pressure: getPressure(index) },
        }
      : { pointerType: PointerType.TOUCH };
  const createTouchEvent = (point: Point): object => ({
    changedTouches: [{ id: 0, ...point }],
  });

  await act(async () => {
    handlers.onBegin(createPanEvent(0));
    handlers.onTouchesDown(createTouchEvent(points[0]));
    for (let index = 1; index < points.length; index++) {
      await jest.advanceTimersByTimeAsync(SAMPLE_INTERVAL_MS);
      handlers.onTouchesMove(createTouchEvent(points[index]));
      handlers.onUpdate(createPanEvent(index));
    }
    if (isHeld) return;
    handlers.onTouchesUp(createTouchEvent(points[points.length - 1]));
    handlers.onFinalize({});
  });
  await advanceTime();
}

export function getInkPaths(): string[] {
  return screen.queryAllByTestId("ink-stroke").map((path) => path.props.d);
}
