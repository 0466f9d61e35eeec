import { useMemo } from "react";
import {
  Gesture,
  type GestureTouchEvent,
  type PanGesture,
  type PanGestureHandlerEventPayload,
  PointerType,
} from "react-native-gesture-handler";
import { scheduleOnRN } from "react-native-worklets";
import type {
  PointerPosition,
  PointerTracker,
} from "@/practice/PointerTracker";

type TouchHandler = (touches: PointerPosition[], t: number) => void;

/**
 * Forwards a canvas's input to `tracker` on the JS thread. Positions come from the
 * touch events, because a pan's own position is the centroid of all pointers.
 */
export function usePenGesture(tracker: PointerTracker): PanGesture {
  return useMemo(() => {
    const setTool = (isStylus: boolean, pressure: number | null): void =>
      tracker.setTool(isStylus, pressure);
    const removeAllPointers = (): void => tracker.removeAllPointers();
    const interruptStroke = (): void => tracker.interruptStroke();
    const addPointers: TouchHandler = (touches, t) => {
      for (const touch of touches) tracker.addPointer(touch, t);
    };
    const movePointers: TouchHandler = (touches, t) => {
      for (const touch of touches) tracker.movePointer(touch, t);
    };
    const removePointers: TouchHandler = (touches) => {
      for (const touch of touches) tracker.removePointer(touch.id);
    };

    const forwardTool = (
      event: PanGestureHandlerEventPayload & { pointerType: PointerType },
    ): void => {
      "worklet";
      // `stylusData` is undefined for a finger, whatever its type says. On Android,
      // `pointerType` is stale for a pen that lands after a hand.
      const isStylus =
        event.pointerType === PointerType.STYLUS || Boolean(event.stylusData);
      scheduleOnRN(setTool, isStylus, event.stylusData?.pressure ?? null);
    };
    // Events have no timestamp, so the UI thread adds one before any queueing delay.
    const createForwarder =
      (handler: TouchHandler) =>
      (event: GestureTouchEvent): void => {
        "worklet";
        scheduleOnRN(handler, event.changedTouches, performance.now());
      };

    return Gesture.Pan()
      .withTestId("pen")
      .minDistance(0)
      .onBegin(forwardTool)
      .onUpdate(forwardTool)
      .onTouchesDown(createForwarder(addPointers))
      .onTouchesMove(createForwarder(movePointers))
      .onTouchesUp(createForwarder(removePointers))
      .onTouchesCancelled(createForwarder(interruptStroke))
      .onFinalize(() => {
        "worklet";
        scheduleOnRN(removeAllPointers);
      });
  }, [tracker]);
}
