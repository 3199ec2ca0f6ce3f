import type { Entitlement, Product } from '@/domain/subscription';

export type PurchaseResult =
  | { outcome: 'purchased'; entitlement: Entitlement }
  | { outcome: 'cancelled' | 'refused' | 'unavailable' };

/** The app store's billing. Every method rejects if the store cannot be reached. */
export interface Billing {
  /** Null if this build has no store. */
  getProduct(): Promise<Product | null>;
  purchase(): Promise<PurchaseResult>;
  /** Synchronizes with the store account. Null if it never bought the subscription. */
  restore(): Promise<Entitlement | null>;
  /** Null if the store account never bought the subscription. */
  getEntitlement(): Promise<Entitlement | null>;
}
