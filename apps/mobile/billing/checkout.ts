import type { QueryClient } from "@tanstack/react-query";
import type { Billing, PlanId, StoreEntitlement } from "./Billing";
import { cacheEntitlement, isEntitlementActive } from "./entitlement";

export type CheckoutResult =
  | { status: "success" }
  | { status: "cancelled" }
  | { status: "error" | "notFound"; message: string };

const STORE_ERROR: CheckoutResult = {
  status: "error",
  message: "The store did not answer. Check your connection and try again.",
};
const UNCONFIRMED_PURCHASE: CheckoutResult = {
  status: "error",
  message:
    "The store took your order but has not confirmed Pro yet. Don’t buy again: tap Restore in a moment.",
};
const NO_PURCHASE: CheckoutResult = {
  status: "notFound",
  message: "There is no active subscription to restore.",
};

/** Caches the response and resolves to whether it grants Pro. */
async function applyEntitlement(
  queryClient: QueryClient,
  response: Promise<StoreEntitlement>,
): Promise<boolean> {
  const entitlement = await response;
  await cacheEntitlement(queryClient, entitlement);
  return isEntitlementActive(entitlement, new Date());
}

/** Never rejects. Success means that an active entitlement is cached. */
export async function purchasePlan(
  billing: Billing,
  queryClient: QueryClient,
  planId: PlanId,
): Promise<CheckoutResult> {
  const result = await billing.purchase(planId).catch(() => STORE_ERROR);
  if (result.status !== "success") return result;
  return applyEntitlement(queryClient, billing.getEntitlement()).then(
    (isPro) => (isPro ? result : UNCONFIRMED_PURCHASE),
    () => UNCONFIRMED_PURCHASE,
  );
}

/** Never rejects. Success means that an active entitlement is cached. */
export function restorePurchases(
  billing: Billing,
  queryClient: QueryClient,
): Promise<CheckoutResult> {
  return applyEntitlement(queryClient, billing.restore()).then(
    (isPro) => (isPro ? { status: "success" } : NO_PURCHASE),
    () => STORE_ERROR,
  );
}
