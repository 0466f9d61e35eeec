import {
  appendInkSample,
  createInkState,
  getInkPath,
  type InkState,
  isPressureConstant,
  type Nib,
} from "@ductus/stroke-engine";
import { useLayoutEffect, useRef, useState } from "react";
import type { PanGesture } from "react-native-gesture-handler";
import { type SharedValue, useSharedValue } from "react-native-reanimated";
import { PointerTracker } from "@/practice/PointerTracker";
import type { FinishedStroke } from "@/practice/usePracticeSession";
import { usePenGesture } from "./usePenGesture";

interface InkInputOptions {
  nib: Nib;
  /** When this changes, the stroke in progress ends under the options that it began with. */
  interruptionKey?: string;
  acceptsTool: (isStylus: boolean) => boolean;
  onStrokeRejected?: () => void;
  onStrokeStart?: () => void;
  onStrokeEnd: (stroke: FinishedStroke) => void;
}

export interface InkInput {
  gesture: PanGesture;
  /** The settled chunks of the stroke in progress, or null between strokes. */
  chunks: readonly string[] | null;
  /** The ink after `chunks`. It reaches its Path without a React render. */
  tailPath: SharedValue<string>;
}

/** Turns pointer input into live ink. React renders once a chunk, not once a sample. */
export function useInkInput(options: InkInputOptions): InkInput {
  const [chunks, setChunks] = useState<readonly string[] | null>(null);
  const tailPath = useSharedValue("");
  const live = useRef({
    options,
    ink: null as InkState | null,
    renderedChunkCount: 0,
    isSensorConstant: false,
  }).current;

  const [tracker] = useState(() => {
    const resetInk = (): void => {
      live.ink = null;
      live.renderedChunkCount = 0;
      setChunks(null);
    };
    return new PointerTracker({
      acceptsTool: (isStylus) => live.options.acceptsTool(isStylus),
      onStrokeRejected: () => live.options.onStrokeRejected?.(),
      onStrokeDiscarded: resetInk,
      onSample: (sample) => {
        const previousChunkCount = live.ink?.chunks.length;
        if (live.ink === null) live.options.onStrokeStart?.();
        live.ink ??= createInkState(live.options.nib);
        const ink = appendInkSample(
          live.ink,
          live.isSensorConstant ? { ...sample, pressure: null } : sample,
        );
        if (ink.chunks.length !== previousChunkCount)
          setChunks([...ink.chunks]);
        tailPath.value =
          ink.chunks.slice(live.renderedChunkCount).join("") + ink.tailPath;
      },
      onStrokeEnd: (samples, isInterrupted) => {
        const path = live.ink ? getInkPath(live.ink) : "";
        live.isSensorConstant = isPressureConstant(samples);
        resetInk();
        live.options.onStrokeEnd({
          path,
          samples,
          isInterrupted,
        });
      },
    });
  });

  useLayoutEffect(() => {
    if (options.interruptionKey !== live.options.interruptionKey) {
      tracker.interruptStroke();
    }
    live.options = options;
    // The tail keeps each piece until React has drawn it, so that the ink never blinks.
    live.renderedChunkCount = chunks?.length ?? 0;
    if (live.ink === null) tailPath.value = "";
  });

  return { gesture: usePenGesture(tracker), chunks, tailPath };
}
