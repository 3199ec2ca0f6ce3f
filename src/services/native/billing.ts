import type { Billing } from '../billing';

/** The billing of a build without a store. docs/phone-builds.md explains how to connect one. */
export const unavailableBilling: Billing = {
  getProduct: async () => null,
  purchase: async () => ({ outcome: 'unavailable' }),
  restore: async () => null,
  getEntitlement: async () => null,
};
