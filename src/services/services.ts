import type { ComponentType } from 'react';

import type { AdProvider } from './ads';
import type { Billing } from './billing';
import type { Browser } from './browser';
import type { Camera } from './camera';
import type { CrashReporter } from './crashReporter';
import type { DatePickerProps } from './datePicker';
import type { Files } from './files';
import type { Haptics } from './haptics';
import type { ImageEditor } from './imageEditor';
import type { IncomingLinks } from './incomingLinks';
import type { KeepAwake } from './keepAwake';
import type { PdfViewProps } from './pdfView';
import type { Pickers } from './pickers';
import type { SecureStore } from './secureStore';
import type { Sharing } from './sharing';
import type { Transfers } from './transfers';

/** The device capabilities that an entry point passes to the app. */
export interface Services {
  /** The server's base URL, without a trailing slash. */
  apiUrl: string;
  /** The version and build number, such as "1.0.0 (12)". */
  appVersion: string;
  /** Null if the build has no ad vendor. */
  ads: AdProvider | null;
  billing: Billing;
  browser: Browser;
  camera: Camera;
  crashReporter: CrashReporter;
  files: Files;
  haptics: Haptics;
  imageEditor: ImageEditor;
  incomingLinks: IncomingLinks;
  keepAwake: KeepAwake;
  pickers: Pickers;
  secureStore: SecureStore;
  sharing: Sharing;
  transfers: Transfers;
  DatePicker: ComponentType<DatePickerProps>;
  PdfView: ComponentType<PdfViewProps>;
}
