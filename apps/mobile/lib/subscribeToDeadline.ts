import { AppState } from "react-native";

/** setTimeout takes a signed 32-bit delay, about 24.8 days; a longer one fires at once. */
const MAX_TIMEOUT_MS = 2 ** 31 - 1;

/**
 * Calls `onChange` at the epoch time that `getDeadlineMs` returns. Timers stop in the
 * background and the time zone can change, so each app state change calls it and reschedules.
 */
export function subscribeToDeadline(
  getDeadlineMs: () => number,
  onChange: () => void,
): () => void {
  let timeout: ReturnType<typeof setTimeout> | undefined;
  const checkDeadline = (): void => {
    clearTimeout(timeout);
    const remainingMs = getDeadlineMs() - Date.now();
    if (remainingMs > 0)
      timeout = setTimeout(
        checkDeadline,
        Math.min(remainingMs, MAX_TIMEOUT_MS),
      );
    onChange();
  };
  checkDeadline();
  const subscription = AppState.addEventListener("change", checkDeadline);
  return () => {
    clearTimeout(timeout);
    subscription.remove();
  };
}
