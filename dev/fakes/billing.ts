import { addDays } from 'date-fns/addDays';

import type { Entitlement, Product } from '@/domain/subscription';
import type { Billing } from '@/services/billing';

/** "absent" behaves like the production build, which has no store. */
export const STORE_STATES = [
  'new',
  'trial',
  'active',
  'expired',
  'refused',
  'unreachable',
  'absent',
] as const;

export type StoreState = (typeof STORE_STATES)[number];

/** The customer's store account. It must outlive the app's own storage, as a real one does. */
export interface StoreAccount {
  readState(): string | null;
  writeState(state: StoreState): void;
}

const PRODUCT: Product = { productId: 'ad_free_annual', displayPrice: '$9.99', trialDays: 7 };

const REMAINING_DAYS: Partial<Record<StoreState, number>> = {
  trial: PRODUCT.trialDays,
  active: 365,
  expired: -3,
};

function buildEntitlement(state: StoreState): Entitlement {
  const remainingDays = REMAINING_DAYS[state] ?? 0;
  return {
    adFree: remainingDays > 0,
    productId: PRODUCT.productId,
    expiresAt: addDays(new Date(), remainingDays).toISOString(),
    inTrial: state === 'trial',
  };
}

export function createFakeBilling(account: StoreAccount): Billing {
  function fetchState(): StoreState {
    const storedState = account.readState();
    const state = STORE_STATES.find((candidate) => candidate === storedState) ?? 'new';
    if (state === 'unreachable') throw new Error('The fake store is in the state "unreachable"');
    return state;
  }

  async function getEntitlement(): Promise<Entitlement | null> {
    const state = fetchState();
    return state in REMAINING_DAYS ? buildEntitlement(state) : null;
  }

  return {
    async getProduct() {
      const state = fetchState();
      if (state === 'absent') return null;
      const isTrialUsed = state in REMAINING_DAYS;
      return isTrialUsed ? { ...PRODUCT, trialDays: 0 } : PRODUCT;
    },
    async purchase() {
      const state = fetchState();
      if (state === 'absent') return { outcome: 'unavailable' };
      if (state === 'refused') return { outcome: 'refused' };
      const purchasedState = state === 'new' || state === 'trial' ? 'trial' : 'active';
      account.writeState(purchasedState);
      return { outcome: 'purchased', entitlement: buildEntitlement(purchasedState) };
    },
    restore: getEntitlement,
    getEntitlement,
  };
}
