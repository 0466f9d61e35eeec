import { addMonths } from "date-fns/addMonths";
import {
  type Billing,
  FREE_ENTITLEMENT,
  type Plan,
  type PlanId,
  type PurchaseResult,
  type StoreEntitlement,
} from "@/billing/Billing";

export const FAKE_PLANS: Plan[] = [
  { id: "monthly", price: "4,49 €", renewalText: "Renews every month." },
  { id: "yearly", price: "29,99 €", renewalText: "Renews every year." },
];

export const REFUSAL_MESSAGE = "Your card was declined.";

export function createProEntitlement(
  plan: PlanId = "monthly",
  expiresAt = addMonths(new Date(), plan === "yearly" ? 12 : 1),
): StoreEntitlement {
  return { isPro: true, plan, expiresAt: expiresAt.toISOString() };
}

/** An in-memory store. A test can change any public field between calls. */
export class FakeBilling implements Billing {
  purchaseBehavior: "succeed" | "cancel" | "refuse" = "succeed";
  /** Delays each response. Its content is fixed when the call is made. */
  delayMs = 0;
  /** Makes every call reject. */
  isOffline = false;
  entitlement = FREE_ENTITLEMENT;
  readonly requestedPlanIds: PlanId[] = [];

  constructor(fields: Partial<FakeBilling> = {}) {
    Object.assign(this, fields);
  }

  getPlans(): Promise<Plan[]> {
    return this.sendResponse(FAKE_PLANS);
  }

  async purchase(plan: PlanId): Promise<PurchaseResult> {
    this.requestedPlanIds.push(plan);
    const behavior = await this.sendResponse(this.purchaseBehavior);
    if (behavior === "cancel") return { status: "cancelled" };
    if (behavior === "refuse")
      return { status: "error", message: REFUSAL_MESSAGE };
    this.entitlement = createProEntitlement(plan);
    return { status: "success" };
  }

  restore(): Promise<StoreEntitlement> {
    return this.sendResponse(this.entitlement);
  }

  getEntitlement(): Promise<StoreEntitlement> {
    return this.sendResponse(this.entitlement);
  }

  private async sendResponse<Value>(value: Value): Promise<Value> {
    if (this.isOffline) throw new Error("FakeBilling.isOffline is true");
    if (this.delayMs > 0)
      await new Promise((resolve) => setTimeout(resolve, this.delayMs));
    return value;
  }
}
