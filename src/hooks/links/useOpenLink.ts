import { useCallback } from 'react';

import { useServices } from '@/services';

const WEB_URL_PATTERN = /^https?:\/\//i;

/** Returns a function that opens a web link in the in-app browser and ignores other schemes. */
export function useOpenLink(): (url: string) => void {
  const { browser, crashReporter } = useServices();
  return useCallback(
    (url) => {
      if (WEB_URL_PATTERN.test(url)) browser.openUrl(url).catch(crashReporter.reportError);
    },
    [browser, crashReporter],
  );
}
