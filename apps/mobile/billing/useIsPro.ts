import { useQuery } from "@tanstack/react-query";
import { useCallback, useSyncExternalStore } from "react";
import { subscribeToDeadline } from "@/lib/subscribeToDeadline";
import { entitlementQuery, isEntitlementActive } from "./entitlement";

/** Returns true while the cached entitlement is active, and updates at `expiresAt`. */
export function useIsPro(): boolean {
  const { data: entitlement } = useQuery(entitlementQuery);
  const expiresAt = entitlement?.expiresAt;
  const subscribe = useCallback(
    (onChange: () => void) =>
      expiresAt
        ? subscribeToDeadline(() => Date.parse(expiresAt), onChange)
        : () => undefined,
    [expiresAt],
  );
  return useSyncExternalStore(subscribe, () =>
    isEntitlementActive(entitlement, new Date()),
  );
}
