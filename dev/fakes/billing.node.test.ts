import { createFakeBilling } from './billing';

function createAccount(state = null) {
  return {
    readState: () => state,
    writeState(nextState) {
      state = nextState;
    },
  };
}

test('a first purchase starts the trial', async () => {
  const actual = await createFakeBilling(createAccount()).purchase();

  expect(actual).toMatchObject({ entitlement: { adFree: true, inTrial: true } });
});

test('a new installation restores a purchase from the same store account', async () => {
  const account = createAccount();
  await createFakeBilling(account).purchase();

  expect(await createFakeBilling(account).restore()).toMatchObject({ adFree: true });
});

test('an expired subscription is not ad-free', async () => {
  const actual = await createFakeBilling(createAccount('expired')).getEntitlement();

  expect(actual).toMatchObject({ adFree: false });
});

test('a purchase after expiry has no second trial', async () => {
  const actual = await createFakeBilling(createAccount('expired')).purchase();

  expect(actual).toMatchObject({ entitlement: { adFree: true, inTrial: false } });
});

test('a refused purchase grants no entitlement', async () => {
  const billing = createFakeBilling(createAccount('refused'));

  expect(await billing.purchase()).toEqual({ outcome: 'refused' });
  expect(await billing.getEntitlement()).toBeNull();
});
