import { useCallback, useState } from "react";
import { useIsScreenVisible } from "@/lib/useIsScreenVisible";

export interface Demonstration {
  isPlaying: boolean;
  start: () => void;
  stop: () => void;
}

/** Playback state that stops when the screen loses focus or the app leaves the foreground. */
export function useDemonstration(): Demonstration {
  const [isPlaying, setIsPlaying] = useState(false);
  const isVisible = useIsScreenVisible();
  if (isPlaying && !isVisible) setIsPlaying(false);
  const start = useCallback(() => setIsPlaying(true), []);
  const stop = useCallback(() => setIsPlaying(false), []);
  return { isPlaying, start, stop };
}
