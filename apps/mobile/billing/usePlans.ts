import { type UseQueryResult, useQuery } from "@tanstack/react-query";
import { useServices } from "@/services/ServicesContext";
import type { Plan } from "./Billing";

/** Loads the store's plans. They are discarded on unmount, so that an old price is never offered. */
export function usePlans(): UseQueryResult<Plan[]> {
  const { billing } = useServices();
  return useQuery({
    queryKey: ["plans"],
    queryFn: () => billing.getPlans(),
    gcTime: 0,
  });
}
