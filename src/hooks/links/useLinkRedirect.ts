import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import type { LinkDestination } from '@/api/links';
import type { RootNavigation } from '@/navigation/types';

import { useOpenInBrowser } from './useOpenInBrowser';

/** Replaces the current screen with `destination` once it is known. `url` is for the browser. */
export function useLinkRedirect(destination: LinkDestination | undefined, url: string): void {
  const navigation = useNavigation<RootNavigation>();
  const openInBrowser = useOpenInBrowser();
  // `replace` acts on the top of the stack, which a second link may have taken.
  const isFocused = useIsFocused();

  useEffect(() => {
    if (!destination || !isFocused) return;
    switch (destination.kind) {
      case 'pattern':
        return navigation.replace('PatternDetail', { patternId: destination.id });
      case 'yarn':
        return navigation.replace('YarnDetail', { yarnId: destination.id });
      case 'stash':
        return navigation.replace('StashDetail', { stashEntryId: destination.id });
      case 'project':
        return navigation.replace('ProjectDetail', {
          projectId: destination.id,
          ownerUsername: destination.ownerUsername,
        });
      case 'topic':
        return navigation.replace('Topic', {
          topicId: destination.topicId,
          postNumber: destination.postNumber,
        });
      case 'browser':
        navigation.goBack();
        return openInBrowser(url);
    }
  }, [destination, isFocused, navigation, openInBrowser, url]);
}
