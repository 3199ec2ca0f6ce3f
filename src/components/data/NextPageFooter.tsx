import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { LoadingIndicator } from '@/components/common/LoadingIndicator';
import type { NextPage } from '@/hooks/common/useNextPage';

import { ensureOnline } from './ensureOnline';

const FAILURE_MESSAGES = { offline: 'Connect to see more.', failed: 'Couldn’t load more.' };

export function NextPageFooter({
  nextPage,
}: {
  nextPage: Pick<NextPage, 'status' | 'loadPage'>;
}): ReactElement | null {
  const { status, loadPage } = nextPage;
  if (status === 'none') return null;
  if (status === 'loading') return <LoadingIndicator label="Loading more…" />;
  return (
    <View className="items-center gap-2 p-3">
      {status !== 'available' && <AppText variant="secondary">{FAILURE_MESSAGES[status]}</AppText>}
      <Button
        variant="secondary"
        size="small"
        label={status === 'available' ? 'Load more' : 'Retry'}
        onPress={() => ensureOnline() && loadPage()}
      />
    </View>
  );
}
