import { useQueryClient } from "@tanstack/react-query";
import { useEffect } from "react";
import { AppState } from "react-native";
import { useServices } from "@/services/ServicesContext";
import { cacheEntitlement, entitlementQuery } from "./entitlement";

/** Rechecks the entitlement on launch and on each foreground. Nothing waits for the result. */
export function useEntitlementRefresh(): void {
  const { billing } = useServices();
  const queryClient = useQueryClient();

  useEffect(() => {
    let latestRequestId = 0;
    const recheckEntitlement = async (): Promise<void> => {
      const requestId = ++latestRequestId;
      try {
        const cached = await queryClient.ensureQueryData(entitlementQuery);
        const response = await billing.getEntitlement();
        // A purchase, a restore or a later recheck supersedes this response.
        const isStale =
          requestId !== latestRequestId ||
          queryClient.getQueryData(entitlementQuery.queryKey) !== cached;
        if (!isStale) await cacheEntitlement(queryClient, response);
      } catch {
        // The cached entitlement applies until its `expiresAt`.
      }
    };
    recheckEntitlement();
    const subscription = AppState.addEventListener("change", (status) => {
      if (status === "active") recheckEntitlement();
    });
    return () => subscription.remove();
  }, [billing, queryClient]);
}
