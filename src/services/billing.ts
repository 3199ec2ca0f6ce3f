/** The annual ad-free subscription. */
export interface Product {
  productId: string;
  /** The price per year as the store formats it, such as "$9.99". */
  displayPrice: string;
  /** 0 if the store offers this customer no free trial. */
  trialDays: number;
}

export interface Entitlement {
  adFree: boolean;
  productId: string;
  /** An ISO 8601 instant: the end of the trial or of the paid period. It is past once expired. */
  expiresAt: string | null;
  inTrial: boolean;
}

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
