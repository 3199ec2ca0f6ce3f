import { renderApp, WREN } from '../../../test/app';

import { act, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { createTopicStub, TOPIC_ID } from '../../../test/boards/topicStub';
import { createSavedPdf } from '../../../test/fixtures/library';
import { createTestBilling, fakeAds } from '../../../test/services';

import { unavailableBilling } from '@/services/native/billing';
import { checkEntitlement, saveEntitlement, useEntitlementStore } from '@/storage/entitlementStore';
import { recordPdf } from '@/storage/pdfStore';

const DAY_MS = 86_400_000;

function storeEntitlement(remainingDays) {
  const expiresAt = new Date(Date.now() + remainingDays * DAY_MS).toISOString();
  saveEntitlement({ adFree: true, productId: 'ad_free_annual', expiresAt, inTrial: false });
}

/** `getEntitlement` stays pending until the test calls `resolveCheck`. */
function createSlowBilling(storeState) {
  let resolveCheck;
  const check = new Promise((resolve) => (resolveCheck = resolve));
  const billing = { ...createTestBilling(storeState), getEntitlement: () => check };
  return { billing, resolveCheck };
}

function launchApp(billing, options = {}) {
  return renderApp({ services: { billing, ads: fakeAds }, ...options });
}

function openSettings(billing) {
  return launchApp(billing, { route: ['Settings'] });
}

async function pressButton(app, name) {
  await app.user.press(await screen.findByRole('button', { name }));
}

function queryBanner() {
  return screen.queryByText('Advertisement', { includeHiddenElements: true });
}

describe('the banner', () => {
  it('appears for a customer without a subscription', async () => {
    await launchApp(createTestBilling('new'));

    expect(await screen.findByText('Advertisement')).toBeVisible();
  });

  it('is absent until the first check after an installation ends', async () => {
    await launchApp(createSlowBilling('active').billing);

    expect(queryBanner()).toBeNull();
  });

  it('is on the first render after an earlier check found no subscription', async () => {
    await launchApp(createSlowBilling('new').billing, { prepare: () => saveEntitlement(null) });

    expect(queryBanner()).toBeVisible();
  });

  it('is absent while a lapsed entitlement awaits its renewal check', async () => {
    await launchApp(createSlowBilling('active').billing, { prepare: () => storeEntitlement(-1) });

    expect(queryBanner()).toBeNull();
  });

  it('is absent with a valid entitlement and an unreachable store', async () => {
    await launchApp(createTestBilling('unreachable'), { prepare: () => storeEntitlement(1) });

    expect(queryBanner()).toBeNull();
  });

  it('appears with a lapsed entitlement and an unreachable store', async () => {
    await launchApp(createTestBilling('unreachable'), { prepare: () => storeEntitlement(-1) });

    expect(await screen.findByText('Advertisement')).toBeVisible();
  });

  it('appears when the launch check finds that the subscription has ended', async () => {
    await launchApp(createTestBilling('expired'), { prepare: () => storeEntitlement(100) });

    expect(await screen.findByText('Advertisement')).toBeVisible();
  });

  it('disappears when the app returns to the foreground after a purchase elsewhere', async () => {
    jest.mocked(AppState.addEventListener).mockClear();
    const billing = createTestBilling('new');
    await launchApp(billing);
    await screen.findByText('Advertisement');
    await billing.purchase();

    for (const status of ['background', 'active']) {
      await act(async () => {
        AppState.addEventListener.mock.calls.forEach(([, listener]) => listener(status));
      });
    }

    await waitFor(() => expect(queryBanner()).toBeNull());
  });
});

describe('on a stack screen, the banner', () => {
  const pdf = createSavedPdf();

  async function storePdf({ files }) {
    await files.writeText(pdf.path, '%PDF');
    recordPdf(WREN.userId, pdf);
  }

  async function openScreen(...route) {
    const api = createTopicStub().handlers;
    const app = await launchApp(createTestBilling('new'), { api, prepare: storePdf });
    await screen.findByText('Advertisement');
    await app.navigate(...route);
  }

  it.each([
    ['Board', { boardId: 301 }],
    ['Bundle', { bundleId: 'xmas' }],
    ['Downloads', undefined],
    ['ProjectGallery', { patternId: 101 }],
  ])('is under the list of %s', async (routeName, params) => {
    await openScreen(routeName, params);

    expect(screen.getByText('Advertisement')).toBeVisible();
  });

  it('is absent from a topic', async () => {
    await openScreen('Topic', { topicId: TOPIC_ID });

    await screen.findByText('Lovely stripes.');
    expect(screen.queryByText('Advertisement')).toBeNull();
  });

  it('is absent from the PDF viewer', async () => {
    await openScreen('PdfViewer', { fileId: pdf.id });

    await screen.findByRole('heading', { name: pdf.title });
    expect(screen.queryByText('Advertisement')).toBeNull();
  });
});

it('keeps the result of a check that overlaps a failed one', async () => {
  const { billing, resolveCheck } = createSlowBilling('active');
  const check = checkEntitlement(billing);
  await checkEntitlement(createTestBilling('unreachable'));

  resolveCheck(await createTestBilling('active').getEntitlement());
  await check;

  expect(useEntitlementStore.getState().entitlement).toMatchObject({ adFree: true });
});

describe('the subscription card', () => {
  it.each([
    ['new', '7 days free, then $9.99 a year.'],
    ['trial', /^Your free trial runs until/],
    ['active', /^Next payment of \$9\.99 on/],
    ['expired', /^Your subscription ended on .+ Renew for \$9\.99 a year\.$/],
    ['unreachable', /^The price didn’t load/],
  ])('describes the store state "%s"', async (storeState, expected) => {
    await openSettings(createTestBilling(storeState));

    expect(await screen.findByText(expected)).toBeVisible();
  });

  it('offers no purchase in a build without a store', async () => {
    await openSettings(unavailableBilling);

    expect(await screen.findByText(/not available in this build/)).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Subscribe' })).toBeNull();
  });

  it('removes the banner after a purchase', async () => {
    const app = await openSettings(createTestBilling('new'));

    await pressButton(app, 'Subscribe');

    await screen.findByText('Free trial');
    expect(queryBanner()).toBeNull();
  });

  it('keeps a purchase when an older check ends after it', async () => {
    const { billing, resolveCheck } = createSlowBilling('new');
    const app = await openSettings(billing);
    await pressButton(app, 'Subscribe');
    await screen.findByText('Free trial');

    await act(async () => resolveCheck(null));

    expect(useEntitlementStore.getState().entitlement).toMatchObject({ adFree: true });
  });

  it('explains a refused purchase', async () => {
    const app = await openSettings(createTestBilling('refused'));

    await pressButton(app, 'Subscribe');

    expect(await screen.findByRole('alert')).toHaveTextContent(/declined the purchase/);
  });

  it('restores a subscription that the launch check did not find', async () => {
    const billing = { ...createTestBilling('active'), getEntitlement: async () => null };
    const app = await openSettings(billing);

    await pressButton(app, 'Restore');

    await screen.findByText('Your subscription is restored.');
    expect(queryBanner()).toBeNull();
  });

  it('says so when there is nothing to restore', async () => {
    const app = await openSettings(createTestBilling('new'));

    await pressButton(app, 'Restore');

    expect(await screen.findByRole('alert')).toHaveTextContent(/no active subscription/);
  });

  it('keeps a valid entitlement when Restore cannot reach the store', async () => {
    const options = { route: ['Settings'], prepare: () => storeEntitlement(1) };
    const app = await launchApp(createTestBilling('unreachable'), options);

    await pressButton(app, 'Restore');

    await screen.findByText(/didn’t answer/);
    expect(screen.getByText('Active')).toBeVisible();
  });

  it('loads the offer on Retry', async () => {
    const billing = createTestBilling('new');
    jest.spyOn(billing, 'getProduct').mockRejectedValueOnce(new Error('timeout'));
    const app = await openSettings(billing);

    await pressButton(app, 'Retry');

    expect(await screen.findByRole('button', { name: 'Subscribe' })).toBeVisible();
  });
});
