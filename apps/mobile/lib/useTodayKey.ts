import { startOfTomorrow } from "date-fns/startOfTomorrow";
import { useSyncExternalStore } from "react";
import { AppState } from "react-native";
import { getDayKey } from "./dayKey";

function subscribeToDayChange(onChange: () => void): () => void {
  let timeout: ReturnType<typeof setTimeout>;
  // Timers stop in the background and the time zone can change, so each foreground reschedules.
  const refreshDay = (): void => {
    clearTimeout(timeout);
    timeout = setTimeout(refreshDay, startOfTomorrow().getTime() - Date.now());
    onChange();
  };
  refreshDay();
  const subscription = AppState.addEventListener("change", refreshDay);
  return () => {
    clearTimeout(timeout);
    subscription.remove();
  };
}

/** Returns today's day key, and updates at local midnight and on foreground. */
export function useTodayKey(): string {
  return useSyncExternalStore(subscribeToDayChange, () =>
    getDayKey(new Date()),
  );
}
