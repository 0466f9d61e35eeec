import { startOfTomorrow } from "date-fns/startOfTomorrow";
import { useSyncExternalStore } from "react";
import { getDayKey } from "./dayKey";
import { subscribeToDeadline } from "./subscribeToDeadline";

function subscribeToDayChange(onChange: () => void): () => void {
  return subscribeToDeadline(() => startOfTomorrow().getTime(), onChange);
}

/** Returns today's day key, and updates at local midnight and on foreground. */
export function useTodayKey(): string {
  return useSyncExternalStore(subscribeToDayChange, () =>
    getDayKey(new Date()),
  );
}
