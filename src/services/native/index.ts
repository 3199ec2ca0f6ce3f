import NetInfo from '@react-native-community/netinfo';
import { nativeApplicationVersion, nativeBuildVersion } from 'expo-application';

import type { Services } from '../services';
import { unavailableBilling } from './billing';
import { createBrowser } from './browser';
import { createCamera } from './camera';
import { createCrashReporter } from './crashReporter';
import { DatePicker } from './DatePicker';
import { downloadPdf } from './downloadPdf';
import { files } from './files';
import { haptics } from './haptics';
import { imageEditor } from './imageEditor';
import { createIncomingLinks, type NativeIncomingLinks } from './incomingLinks';
import { keepAwake } from './keepAwake';
import { PdfView } from './PdfView';
import { pickDocument } from './pickDocument';
import { pickImage } from './pickImage';
import { createSecureStore } from './secureStore';
import { sharing } from './sharing';
import { uploadFile } from './uploadFile';

/** The server's ALLOWED_RETURN_URIS must list it. */
const AUTH_RETURN_URI = 'woolwren://auth';

export interface NativeServices extends Services {
  incomingLinks: NativeIncomingLinks;
}

function readApiUrl(): string {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL;
  if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL was not set when the app was bundled');
  return apiUrl.replace(/\/+$/, '');
}

export function createNativeServices(): NativeServices {
  // By default NetInfo polls a Google server on iOS. The app reads only `isConnected`.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    // First, so that a failure in the rest of the startup is reported.
    crashReporter: createCrashReporter({ dsn: process.env.EXPO_PUBLIC_SENTRY_DSN }),
    apiUrl: readApiUrl(),
    appVersion: `${nativeApplicationVersion} (${nativeBuildVersion})`,
    ads: null,
    billing: unavailableBilling,
    browser: createBrowser(AUTH_RETURN_URI),
    camera: createCamera(),
    files,
    haptics,
    imageEditor,
    incomingLinks: createIncomingLinks(AUTH_RETURN_URI),
    keepAwake,
    pickers: { pickDocument, pickImage },
    secureStore: createSecureStore(),
    sharing,
    transfers: { downloadPdf, uploadFile },
    DatePicker,
    PdfView,
  };
}
