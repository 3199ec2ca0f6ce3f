import { z } from 'zod';

import { applyExpiry, type Entitlement } from '@/domain/subscription';
import type { Billing } from '@/services/billing';

import { createDeviceStore } from './createStore';

interface EntitlementState {
  entitlement: Entitlement | null;
  /** False from the installation until the first check has ended. */
  hasBeenChecked: boolean;
}

const entitlementSchema = z.object({
  adFree: z.boolean(),
  productId: z.string(),
  expiresAt: z.string().nullable(),
  inTrial: z.boolean(),
});

/** Belongs to the device's store account, so no Ravelry account or backup holds it. */
export const useEntitlementStore = createDeviceStore<EntitlementState>({
  name: 'entitlement',
  schema: z.object({ entitlement: entitlementSchema.nullable(), hasBeenChecked: z.boolean() }),
  initialState: { entitlement: null, hasBeenChecked: false },
});

/**
 * Ignores `expiresAt`, because the store may have renewed the subscription: only a finished check
 * turns ads on, so a subscriber never sees a banner flash.
 */
export function useShouldShowAds(): boolean {
  return useEntitlementStore((state) => state.hasBeenChecked && !state.entitlement?.adFree);
}

/** The number of results received from the app store, which identifies an outdated check. */
let resultCount = 0;

export function saveEntitlement(entitlement: Entitlement | null): void {
  resultCount += 1;
  useEntitlementStore.setState({ entitlement, hasBeenChecked: true });
}

export async function checkEntitlement(billing: Billing): Promise<void> {
  const resultCountAtStart = resultCount;
  try {
    const entitlement = await billing.getEntitlement();
    // A purchase or restore that ended in the meantime has the newer result.
    if (resultCount === resultCountAtStart) saveEntitlement(entitlement);
  } catch {
    useEntitlementStore.setState(({ entitlement }) => ({
      entitlement: applyExpiry(entitlement, new Date()),
      hasBeenChecked: true,
    }));
  }
}
