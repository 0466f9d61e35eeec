export const PLAN_IDS = ["monthly", "yearly"] as const;

export type PlanId = (typeof PLAN_IDS)[number];

export interface Plan {
  id: PlanId;
  /** Localized by the store. */
  price: string;
  renewalText: string;
}

export type PurchaseResult =
  | { status: "success" }
  | { status: "cancelled" }
  | { status: "error"; message: string };

export interface StoreEntitlement {
  isPro: boolean;
  plan: PlanId | null;
  /** An ISO 8601 timestamp. */
  expiresAt: string | null;
}

export interface Billing {
  /** Resolves to no plans when there is no store. */
  getPlans(): Promise<Plan[]>;
  purchase(plan: PlanId): Promise<PurchaseResult>;
  restore(): Promise<StoreEntitlement>;
  getEntitlement(): Promise<StoreEntitlement>;
}

export const FREE_ENTITLEMENT: StoreEntitlement = {
  isPro: false,
  plan: null,
  expiresAt: null,
};
