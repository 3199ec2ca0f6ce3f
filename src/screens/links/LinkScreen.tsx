import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';

import { useLinkDestination } from '@/api/links';
import { getLoadStatus } from '@/api/queryState';
import { Screen } from '@/components/common/Screen';
import { Skeleton } from '@/components/common/Skeleton';
import { StackHeader } from '@/components/common/StackHeader';
import { LinkFailure } from '@/components/links/LinkFailure';
import type { LinkTarget } from '@/domain/links';
import { useLinkRedirect } from '@/hooks/links/useLinkRedirect';
import type { RootScreenProps } from '@/navigation/types';

const MISSING_RECORD_MESSAGE = 'It may have been renamed, removed or made private on Ravelry.';

const TEXTS: Record<LinkTarget['kind'], { title: string; notFoundMessage: string }> = {
  pattern: { title: 'Pattern', notFoundMessage: MISSING_RECORD_MESSAGE },
  yarn: { title: 'Yarn', notFoundMessage: MISSING_RECORD_MESSAGE },
  project: { title: 'Project', notFoundMessage: MISSING_RECORD_MESSAGE },
  topic: { title: 'Topic', notFoundMessage: MISSING_RECORD_MESSAGE },
  stash: {
    title: 'Stash',
    notFoundMessage: 'This yarn isn’t in your stash. It may be used up, sold or removed.',
  },
  short: { title: 'Ravelry link', notFoundMessage: 'This short link doesn’t lead anywhere.' },
};

/** Shown while the server resolves a link, and then replaced by the link's own screen. */
export function LinkScreen({ route }: RootScreenProps<'Link'>): ReactElement {
  const { url, target } = route.params;
  const { title, notFoundMessage } = TEXTS[target.kind];
  const query = useLinkDestination(target);
  const status = getLoadStatus(query);
  useLinkRedirect(query.data, url);

  return (
    <Screen header={<StackHeader title={title} />}>
      <ScrollView contentContainerClassName="grow">
        {status === 'offline' || status === 'failed' ? (
          <LinkFailure query={query} url={url} notFoundMessage={notFoundMessage} />
        ) : (
          <Skeleton shape="detail" />
        )}
      </ScrollView>
    </Screen>
  );
}
