import Constants from 'expo-constants';
import { getDocumentAsync } from 'expo-document-picker';

import type { Services } from '@/services';
import type { Files } from '@/services/files';
import type { IncomingLinks } from '@/services/incomingLinks';
import { createLinkQueue } from '@/services/linkQueue';
import { createBrowser } from '@/services/native/browser';
import { haptics } from '@/services/native/haptics';
import { imageEditor } from '@/services/native/imageEditor';
import { keepAwake } from '@/services/native/keepAwake';
import { pickImage } from '@/services/native/pickImage';
import type { PickedDocument } from '@/services/pickers';
import type { SecureStore } from '@/services/secureStore';
import { DOCUMENT_MIME_TYPES, type DocumentKind, type Sharing } from '@/services/sharing';

import { fakeAds } from '../../fakes/ads';
import { createFakeBilling, type StoreAccount } from '../../fakes/billing';
import { INCOMING_LINK_EVENT, LAUNCH_LINK_PARAMETER, STORE_STATE_COOKIE } from '../controls';
import { openBlobStore } from './blobStore';
import { createCamera } from './camera';
import { DatePicker } from './DatePicker';
import { createFiles } from './files';
import { PdfView } from './PdfView';
import { createTransfers } from './transfers';

const COOKIE_MAX_AGE_SECONDS = 365 * 24 * 60 * 60;

const secureStore: SecureStore = {
  getItem: async (key) => localStorage.getItem(`secure:${key}`),
  setItem: async (key, value) => localStorage.setItem(`secure:${key}`, value),
  deleteItem: async (key) => localStorage.removeItem(`secure:${key}`),
};

const storeAccount: StoreAccount = {
  readState: () =>
    new URLSearchParams(document.cookie.replaceAll('; ', '&')).get(STORE_STATE_COOKIE),
  writeState(state) {
    document.cookie = `${STORE_STATE_COOKIE}=${state}; path=/; max-age=${COOKIE_MAX_AGE_SECONDS}`;
  },
};

/** The dev server inlines the URL. One static export serves many servers, so it asks its host. */
async function loadApiUrl(): Promise<string> {
  if (__DEV__ && process.env.EXPO_PUBLIC_API_URL) return process.env.EXPO_PUBLIC_API_URL;
  const config: { apiUrl: string } = await (await fetch('/preview-config.json')).json();
  return config.apiUrl;
}

function createIncomingLinks(): IncomingLinks {
  const queue = createLinkQueue();
  const launchLink = new URLSearchParams(location.search).get(LAUNCH_LINK_PARAMETER);
  if (launchLink) {
    queue.push(launchLink);
    // A reload stands in for a restart, which does not deliver the link again.
    history.replaceState(null, '', location.pathname);
  }
  addEventListener(INCOMING_LINK_EVENT, (event) => queue.push((event as CustomEvent).detail));
  return queue;
}

/** A shared file becomes a browser download, and shared text goes to the clipboard. */
function createSharing(files: Files): Sharing {
  return {
    async shareFile({ path, kind, title }) {
      const anchor = document.createElement('a');
      anchor.href = files.getUri(path);
      anchor.download = `${title}.${kind}`;
      anchor.click();
    },
    shareText: (text) => navigator.clipboard.writeText(text),
  };
}

async function pickDocument(kind: DocumentKind): Promise<PickedDocument | null> {
  const { assets } = await getDocumentAsync({ type: DOCUMENT_MIME_TYPES[kind], base64: false });
  const file = assets?.[0]?.file;
  if (!file) return null;
  const uri = URL.createObjectURL(file);
  return { uri, name: file.name, sizeBytes: file.size, readText: () => file.text() };
}

/** Reuses the native services whose libraries also run in a browser. */
export async function createPreviewServices(): Promise<Services> {
  const incomingLinks = createIncomingLinks();
  const [apiUrl, blobStore, camera] = await Promise.all([
    loadApiUrl(),
    openBlobStore(),
    createCamera(),
  ]);
  const files = createFiles(blobStore);

  return {
    apiUrl,
    appVersion: `${Constants.expoConfig?.version} (preview)`,
    ads: fakeAds,
    billing: createFakeBilling(storeAccount),
    browser: createBrowser(`${location.origin}/auth`),
    camera,
    crashReporter: {
      reportError: (error) => console.error(error),
      reportFailedCall: (call) => console.info('API call failed', call),
    },
    files,
    haptics,
    imageEditor,
    incomingLinks,
    keepAwake,
    pickers: { pickDocument, pickImage },
    secureStore,
    sharing: createSharing(files),
    transfers: createTransfers(blobStore),
    DatePicker,
    PdfView,
  };
}
