import type { Services } from '@/services';
import type { Billing } from '@/services/billing';
import { createLinkQueue, type LinkQueue } from '@/services/linkQueue';
import type { SecureStore } from '@/services/secureStore';

import { createFakeBilling, type StoreState } from '../../dev/fakes/billing';
import { createMemoryFiles } from './memoryFiles';
import { TEST_PHOTO, TestCameraView, TestDatePicker, TestPdfView } from './views';

export { fakeAds } from '../../dev/fakes/ads';
export { TEST_PHOTO } from './views';

export interface TestServices extends Services {
  incomingLinks: LinkQueue;
}

export function createTestBilling(initialState: StoreState = 'new'): Billing {
  let state = initialState;
  return createFakeBilling({
    readState: () => state,
    writeState(nextState) {
      state = nextState;
    },
  });
}

function createMemorySecureStore(): SecureStore {
  const items = new Map<string, string>();
  return {
    getItem: async (key) => items.get(key) ?? null,
    async setItem(key, value) {
      items.set(key, value);
    },
    async deleteItem(key) {
      items.delete(key);
    },
  };
}

/** Stores are in memory. Every other method is a `jest.fn` that a test can stub or inspect. */
export function createTestServices(overrides: Partial<TestServices> = {}): TestServices {
  const files = overrides.files ?? createMemoryFiles();

  return {
    apiUrl: 'http://api.test',
    appVersion: '1.0.0 (1)',
    ads: null,
    billing: createTestBilling(),
    browser: {
      authReturnUri: 'woolwren://auth',
      openAuthSession: jest.fn(async () => ({ outcome: 'cancelled' })),
      openUrl: jest.fn(async () => {}),
    },
    camera: {
      getPermission: jest.fn(async () => 'granted'),
      requestPermission: jest.fn(async () => 'granted'),
      openSettings: jest.fn(async () => {}),
      View: TestCameraView,
    },
    crashReporter: { reportError: jest.fn(), reportFailedCall: jest.fn() },
    files,
    haptics: { play: jest.fn() },
    imageEditor: {
      renderJpeg: jest.fn(async (_image, { crop }) => ({
        uri: 'file:///cache/edited.jpg',
        width: crop.width,
        height: crop.height,
      })),
    },
    incomingLinks: createLinkQueue(),
    keepAwake: { acquire: jest.fn(() => jest.fn()) },
    pickers: {
      pickDocument: jest.fn(async () => null),
      pickImage: jest.fn(async () => TEST_PHOTO),
    },
    secureStore: createMemorySecureStore(),
    sharing: { shareFile: jest.fn(async () => {}), shareText: jest.fn(async () => {}) },
    transfers: {
      downloadPdf: jest.fn(async ({ path }) => {
        const content = '%PDF-1.7\n%%EOF';
        await files.writeText(path, content);
        return { outcome: 'saved', sizeBytes: content.length };
      }),
      uploadFile: jest.fn(async () => ({ outcome: 'networkError' })),
    },
    DatePicker: TestDatePicker,
    PdfView: TestPdfView,
    ...overrides,
  };
}
