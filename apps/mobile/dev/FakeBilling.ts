import { addMonths } from "date-fns/addMonths";
import { z } from "zod";
import {
  type Billing,
  FREE_ENTITLEMENT,
  PLAN_IDS,
  type Plan,
  type PlanId,
  type PurchaseResult,
  type StoreEntitlement,
} from "../billing/Billing";
import { createRecordStore } from "../storage/createRecordStore";

const PLANS = [
  { id: "monthly", amount: 3.99, period: "month" },
  { id: "yearly", amount: 24.99, period: "year" },
] as const;

const PURCHASE_ID = "latest";
const purchaseStore = createRecordStore(
  "fake-billing",
  z.object({
    plan: z.enum(PLAN_IDS),
    expiresAt: z.iso.datetime(),
  }),
);

/** A sandbox store that charges nothing. Its purchase survives a reload. */
export class FakeBilling implements Billing {
  async getPlans(): Promise<Plan[]> {
    const currencyFormat = new Intl.NumberFormat(undefined, {
      style: "currency",
      currency: "GBP",
    });
    return PLANS.map(({ id, amount, period }) => ({
      id,
      price: currencyFormat.format(amount),
      renewalText: `Renews every ${period} until you cancel.`,
    }));
  }

  async purchase(plan: PlanId): Promise<PurchaseResult> {
    const expiresAt = addMonths(
      new Date(),
      plan === "yearly" ? 12 : 1,
    ).toISOString();
    await purchaseStore.write(PURCHASE_ID, { plan, expiresAt });
    return { status: "success" };
  }

  restore(): Promise<StoreEntitlement> {
    return this.getEntitlement();
  }

  async getEntitlement(): Promise<StoreEntitlement> {
    const purchase = await purchaseStore.read(PURCHASE_ID);
    const isActive =
      purchase !== null && new Date(purchase.expiresAt) > new Date();
    return isActive ? { isPro: true, ...purchase } : FREE_ENTITLEMENT;
  }
}
