import { type Billing, FREE_ENTITLEMENT } from "./Billing";

/** Billing for a build with no store: nothing is for sale and nothing was bought. */
export const storelessBilling: Billing = {
  getPlans: async () => [],
  purchase: async () => ({
    status: "error",
    message: "Subscriptions are not available in this version.",
  }),
  restore: async () => FREE_ENTITLEMENT,
  getEntitlement: async () => FREE_ENTITLEMENT,
};
