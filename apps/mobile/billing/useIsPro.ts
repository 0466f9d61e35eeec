import { useQuery } from "@tanstack/react-query";
import { useCallback, useSyncExternalStore } from "react";
import { AppState } from "react-native";
import { entitlementQuery, isEntitlementActive } from "./entitlement";

/** setTimeout takes a signed 32-bit delay, about 24.8 days; a longer one fires at once. */
const MAX_TIMEOUT_MS = 2 ** 31 - 1;

function subscribeToExpiry(
  expiresAt: string,
  onChange: () => void,
): () => void {
  let timeout: ReturnType<typeof setTimeout> | undefined;
  // Timers stop in the background, so each foreground reschedules.
  const checkExpiry = (): void => {
    clearTimeout(timeout);
    const remainingMs = Date.parse(expiresAt) - Date.now();
    if (remainingMs > 0)
      timeout = setTimeout(checkExpiry, Math.min(remainingMs, MAX_TIMEOUT_MS));
    onChange();
  };
  checkExpiry();
  const subscription = AppState.addEventListener("change", checkExpiry);
  return () => {
    clearTimeout(timeout);
    subscription.remove();
  };
}

/** Returns true while the cached entitlement is active, and updates at `expiresAt`. */
export function useIsPro(): boolean {
  const { data: entitlement } = useQuery(entitlementQuery);
  const expiresAt = entitlement?.expiresAt;
  const subscribe = useCallback(
    (onChange: () => void) =>
      expiresAt ? subscribeToExpiry(expiresAt, onChange) : () => undefined,
    [expiresAt],
  );
  return useSyncExternalStore(subscribe, () =>
    isEntitlementActive(entitlement, new Date()),
  );
}
