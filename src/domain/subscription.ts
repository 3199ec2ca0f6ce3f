import { addDays } from 'date-fns/addDays';

import { formatCalendarDate, toCalendarDate } from './dates';
import { formatCount } from './text';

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

export interface SubscriptionText {
  title: string;
  summary: string;
  terms: string;
}

const CANCELLATION_TERMS = 'Cancel any time in your app store account.';

function formatDate(date: Date | string, now: Date): string {
  return formatCalendarDate(toCalendarDate(new Date(date)), now);
}

/** For when the store is unreachable: an entitlement stays valid only until `expiresAt`. */
export function applyExpiry(entitlement: Entitlement | null, now: Date): Entitlement | null {
  if (!entitlement?.expiresAt || new Date(entitlement.expiresAt) > now) return entitlement;
  return { ...entitlement, adFree: false, inTrial: false };
}

/** `endedEntitlement` is null for a customer who never subscribed. */
export function describeOffer(
  { displayPrice, trialDays }: Product,
  endedEntitlement: Entitlement | null,
  now: Date,
): SubscriptionText {
  const hasTrial = trialDays > 0;
  const price = hasTrial
    ? `${formatCount(trialDays, 'day')} free, then ${displayPrice} a year.`
    : `${displayPrice} a year.`;
  const firstBilling = hasTrial ? `on ${formatDate(addDays(now, trialDays), now)}` : 'today';
  const terms = `First payment ${firstBilling}, then it renews every year. ${CANCELLATION_TERMS}`;
  if (!endedEntitlement) return { title: 'Go ad-free', summary: price, terms };

  // A refunded subscription ends before its `expiresAt`.
  const { expiresAt } = endedEntitlement;
  const ending =
    expiresAt && new Date(expiresAt) <= now
      ? `ended on ${formatDate(expiresAt, now)}`
      : 'has ended';
  return {
    title: 'Go ad-free again',
    summary: `Your subscription ${ending}. Renew for ${price}`,
    terms,
  };
}

/** `product` is absent while the store is unreachable. */
export function describeSubscription(
  { inTrial, expiresAt }: Entitlement,
  product: Product | null | undefined,
  now: Date,
): SubscriptionText {
  const period = inTrial ? 'Your free trial' : 'Your subscription';
  const summary = expiresAt
    ? `${period} runs until ${formatDate(expiresAt, now)}.`
    : `${period} is active.`;
  const price = product ? ` of ${product.displayPrice}` : '';
  const payment = `${inTrial ? 'First' : 'Next'} payment${price}`;
  const billingDate = expiresAt ? `on ${formatDate(expiresAt, now)}` : 'when it ends';
  return {
    title: 'You’re ad-free',
    summary,
    terms: `${payment} ${billingDate}, then every year, unless you cancel in your app store account.`,
  };
}
