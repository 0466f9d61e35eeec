import { useQuery } from "@tanstack/react-query";
import { format } from "date-fns/format";
import { entitlementQuery } from "./entitlement";
import { PLAN_LABELS } from "./planLabels";
import { useIsPro } from "./useIsPro";

/** Returns the active subscription's plan and date as one line, or null for a free user. */
export function useSubscriptionSummary(): string | null {
  const { data: entitlement } = useQuery(entitlementQuery);
  const isPro = useIsPro();
  if (!isPro || !entitlement) return null;
  const { plan, expiresAt } = entitlement;
  const planName = plan ? `${PLAN_LABELS[plan].name} plan` : "Subscribed";
  return expiresAt
    ? `${planName}, paid until ${format(new Date(expiresAt), "d MMM yyyy")}`
    : planName;
}
