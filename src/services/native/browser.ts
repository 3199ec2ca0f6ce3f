import * as WebBrowser from 'expo-web-browser';
import { Platform } from 'react-native';

import type { Browser } from '../browser';

/** Without an explicit package, Android would route a Ravelry URL back to this app. */
async function findBrowserPackage(): Promise<string | undefined> {
  if (Platform.OS !== 'android') return undefined;
  const browsers = await WebBrowser.getCustomTabsSupportingBrowsersAsync();
  return browsers.preferredBrowserPackage ?? browsers.browserPackages[0];
}

export function createBrowser(authReturnUri: string): Browser {
  return {
    authReturnUri,
    async openAuthSession(consentUrl) {
      const result = await WebBrowser.openAuthSessionAsync(consentUrl, authReturnUri);
      return result.type === 'success'
        ? { outcome: 'returned', url: result.url }
        : { outcome: 'cancelled' };
    },
    async openUrl(url) {
      await WebBrowser.openBrowserAsync(url, { browserPackage: await findBrowserPackage() });
    },
  };
}
