import { useEffect } from 'react';

import { showToast } from '@/components/common/showToast';
import { findLink } from '@/domain/links';
import { useOpenLink } from '@/hooks/links/useOpenLink';
import { useServices } from '@/services';

/**
 * Opens the links that other apps send. The service queues them while nothing is subscribed, so
 * one received at launch or while signed out opens once this is mounted after sign-in.
 */
export function IncomingLinkListener(): null {
  const { incomingLinks } = useServices();
  const openLink = useOpenLink();
  useEffect(
    () =>
      incomingLinks.subscribe((text) => {
        const link = findLink(text);
        if (link) openLink(link.url);
        else showToast({ message: 'There’s no web link to open in that.', tone: 'error' });
      }),
    [incomingLinks, openLink],
  );
  return null;
}
