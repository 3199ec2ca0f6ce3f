import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { Entitlement, Product } from '@/domain/subscription';
import { useServices } from '@/services';
import type { Billing, PurchaseResult } from '@/services/billing';
import { saveEntitlement, useEntitlementStore } from '@/storage/entitlementStore';

type BillingAction = 'purchase' | 'restore';

export type BillingOutcome =
  PurchaseResult['outcome'] | 'restored' | 'nothingToRestore' | 'unreachable';

export interface Subscription {
  entitlement: Entitlement | null;
  productQuery: UseQueryResult<Product | null>;
  pendingAction: BillingAction | null;
  /** The outcome of the last action on this screen. */
  outcome: BillingOutcome | undefined;
  startAction: (action: BillingAction) => void;
}

async function purchaseSubscription(billing: Billing): Promise<BillingOutcome> {
  const result = await billing.purchase();
  if (result.outcome === 'purchased') saveEntitlement(result.entitlement);
  return result.outcome;
}

async function restoreSubscription(billing: Billing): Promise<BillingOutcome> {
  const entitlement = await billing.restore();
  saveEntitlement(entitlement);
  return entitlement?.adFree ? 'restored' : 'nothingToRestore';
}

export function useSubscription(): Subscription {
  const { billing } = useServices();
  const entitlement = useEntitlementStore((state) => state.entitlement);
  const productQuery = useQuery({
    // The customer's eligibility for a trial changes with the entitlement.
    queryKey: ['billingProduct', entitlement !== null],
    queryFn: () => billing.getProduct(),
    networkMode: 'always',
    refetchOnReconnect: true,
    meta: { persistence: 'none' },
  });
  const { mutate, isPending, isError, variables, data } = useMutation({
    mutationFn: (action: BillingAction) =>
      action === 'purchase' ? purchaseSubscription(billing) : restoreSubscription(billing),
  });

  return {
    entitlement,
    productQuery,
    pendingAction: isPending ? variables : null,
    outcome: isError ? 'unreachable' : data,
    startAction: mutate,
  };
}
