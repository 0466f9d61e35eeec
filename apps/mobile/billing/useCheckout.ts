import {
  useMutation,
  useMutationState,
  useQueryClient,
} from "@tanstack/react-query";
import { useServices } from "@/services/ServicesContext";
import type { PlanId } from "./Billing";
import {
  type CheckoutResult,
  purchasePlan,
  restorePurchases,
} from "./checkout";

/** The plan to purchase, or a restore. */
type CheckoutRequest = PlanId | "restore";

export interface Checkout {
  /** Does nothing while a request from any screen is pending. */
  submitRequest(request: CheckoutRequest): void;
  pendingRequest: CheckoutRequest | undefined;
  /** The result of this screen's latest request, once it has finished. */
  result: CheckoutResult | undefined;
}

const mutationKey = ["checkout"];

/** `onResult` is skipped when the screen has closed; the entitlement is cached regardless. */
export function useCheckout(
  onResult: (result: CheckoutResult) => void,
): Checkout {
  const { billing } = useServices();
  const queryClient = useQueryClient();
  const { mutate, data: result } = useMutation({
    mutationKey,
    mutationFn: (request: CheckoutRequest) =>
      request === "restore"
        ? restorePurchases(billing, queryClient)
        : purchasePlan(billing, queryClient, request),
  });
  const [pendingRequest] = useMutationState({
    filters: { mutationKey, status: "pending" },
    select: (mutation) => mutation.state.variables as CheckoutRequest,
  });
  const submitRequest = (request: CheckoutRequest): void => {
    // `pendingRequest` lags one render behind a double tap.
    if (queryClient.isMutating({ mutationKey }) === 0)
      mutate(request, { onSuccess: onResult });
  };
  return { submitRequest, pendingRequest, result };
}
