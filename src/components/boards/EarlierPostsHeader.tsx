import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import type { AdjacentPage } from '@/hooks/boards/usePostWindow';
import type { NextPageStatus } from '@/hooks/common/useNextPage';
import { MAX_BAR_FONT_SCALE } from '@/styles/layout';

const MESSAGES: Record<NextPageStatus, string> = {
  none: 'Start of the topic',
  available: 'Earlier posts',
  loading: 'Loading earlier posts…',
  offline: 'Connect to see earlier posts.',
  failed: 'Couldn’t load earlier posts.',
};

/** Its height is the same in every state, so that a change never moves the posts under it. */
export function EarlierPostsHeader({ page }: { page: AdjacentPage }): ReactElement {
  const { status, loadPage } = page;
  return (
    <View className="h-12 flex-row items-center justify-center">
      <AppText
        variant="caption"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        className="shrink"
      >
        {MESSAGES[status]}
      </AppText>
      {status !== 'none' && status !== 'loading' && (
        <Button
          label={status === 'available' ? 'Load' : 'Retry'}
          variant="text"
          size="small"
          onPress={loadPage}
        />
      )}
    </View>
  );
}
