import { StackActions, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import { useAccount } from '@/api/accountScope';
import { showToast } from '@/components/common/showToast';
import { getOpenableTarget, parseLink } from '@/domain/links';

import { useOpenInBrowser } from './useOpenInBrowser';

/**
 * Returns a function that opens a Ravelry link on its screen and any other web link in the in-app
 * browser, and refuses other schemes. Requires a signed-in member.
 */
export function useOpenLink(): (url: string) => void {
  const navigation = useNavigation();
  const { username } = useAccount();
  const openInBrowser = useOpenInBrowser();
  return useCallback(
    (url) => {
      const link = parseLink(url);
      const target = getOpenableTarget(link, username);
      if (link === null) {
        showToast({ message: 'Woolwren only opens web links.', tone: 'error' });
      } else if (target === null) {
        openInBrowser(link.url);
      } else if (target.kind === 'topic') {
        const { topicId, postNumber } = target;
        navigation.dispatch(StackActions.push('Topic', { topicId, postNumber }));
      } else {
        navigation.dispatch(StackActions.push('Link', { url: link.url, target }));
      }
    },
    [navigation, username, openInBrowser],
  );
}
