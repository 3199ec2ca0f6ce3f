import { applyExpiry, describeOffer, describeSubscription } from './subscription';

const NOW = new Date(2027, 2, 10, 12);
const PRODUCT = { productId: 'ad_free_annual', displayPrice: '$9.99', trialDays: 7 };

function createEntitlement(expiryDate, overrides = {}) {
  const expiresAt = expiryDate?.toISOString() ?? null;
  return { adFree: true, productId: PRODUCT.productId, expiresAt, inTrial: false, ...overrides };
}

describe('applyExpiry', () => {
  it.each([
    ['in the future', new Date(NOW.getTime() + 1), true],
    ['now', NOW, false],
    ['null', null, true],
  ])('with expiresAt %s sets adFree correctly', (_title, expiryDate, expected) => {
    expect(applyExpiry(createEntitlement(expiryDate), NOW).adFree).toBe(expected);
  });
});

describe('describeOffer', () => {
  it('states the trial length and the price', () => {
    expect(describeOffer(PRODUCT, null, NOW).summary).toBe('7 days free, then $9.99 a year.');
  });

  it('puts the first payment at the end of the trial', () => {
    expect(describeOffer(PRODUCT, null, NOW).terms).toContain('First payment on Mar 17');
  });

  it('puts the first payment today without a trial', () => {
    const actual = describeOffer({ ...PRODUCT, trialDays: 0 }, null, NOW).terms;

    expect(actual).toContain('First payment today');
  });

  it('states when the previous subscription ended', () => {
    const ended = createEntitlement(new Date(2027, 2, 7, 12), { adFree: false });

    expect(describeOffer(PRODUCT, ended, NOW).summary).toContain('ended on Mar 7');
  });

  it('states no end date for a subscription that was revoked early', () => {
    const revoked = createEntitlement(new Date(2027, 8, 1), { adFree: false });

    expect(describeOffer(PRODUCT, revoked, NOW).summary).toContain('Your subscription has ended.');
  });
});

describe('describeSubscription', () => {
  it('states the first payment during a trial', () => {
    const trial = createEntitlement(new Date(2027, 2, 17, 12), { inTrial: true });

    const actual = describeSubscription(trial, PRODUCT, NOW).terms;

    expect(actual).toContain('First payment of $9.99 on Mar 17');
  });

  it('omits the price without a product', () => {
    const active = createEntitlement(new Date(2028, 2, 9, 12));

    const actual = describeSubscription(active, undefined, NOW).terms;

    expect(actual).toContain('Next payment on Mar 9, 2028');
  });
});
