import { type QueryClient, queryOptions } from "@tanstack/react-query";
import { z } from "zod";
import { createRecordStore } from "@/storage/createRecordStore";
import { PLAN_IDS, type StoreEntitlement } from "./Billing";

const entitlementSchema = z.object({
  isPro: z.boolean(),
  plan: z.enum(PLAN_IDS).nullable(),
  expiresAt: z.iso.datetime({ offset: true }).nullable(),
  checkedAt: z.iso.datetime(),
});

export type Entitlement = z.infer<typeof entitlementSchema>;

const RECORD_ID = "current";
const store = createRecordStore("entitlement", entitlementSchema);

/** The cached entitlement. An absent or unreadable record is null until the next recheck replaces it. */
export const entitlementQuery = queryOptions({
  queryKey: ["entitlement"],
  queryFn: () => store.read(RECORD_ID).catch(() => null),
});

/** A Pro entitlement is active before `expiresAt`, or indefinitely when that is null. */
export function isEntitlementActive(
  entitlement: StoreEntitlement | null | undefined,
  now: Date,
): boolean {
  if (!entitlement?.isPro) return false;
  const { expiresAt } = entitlement;
  return expiresAt === null || now < new Date(expiresAt);
}

/** Caches the store's response. If the write fails, the value still applies until the app exits. */
export async function cacheEntitlement(
  queryClient: QueryClient,
  storeEntitlement: StoreEntitlement,
): Promise<void> {
  const entitlement = entitlementSchema.parse({
    ...storeEntitlement,
    checkedAt: new Date().toISOString(),
  });
  queryClient.setQueryData(entitlementQuery.queryKey, entitlement);
  await store.write(RECORD_ID, entitlement).catch(() => undefined);
}
