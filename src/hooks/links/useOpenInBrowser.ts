import { useCallback } from 'react';

import { showToast } from '@/components/common/showToast';
import { useServices } from '@/services';

/** Returns a function that opens an http or https URL in the in-app browser, even a Ravelry one. */
export function useOpenInBrowser(): (url: string) => void {
  const { browser, crashReporter } = useServices();
  return useCallback(
    (url) => {
      browser.openUrl(url).catch((error: unknown) => {
        crashReporter.reportError(error);
        showToast({ message: 'The browser couldn’t be opened.', tone: 'error' });
      });
    },
    [browser, crashReporter],
  );
}
