import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import type { AdjacentPage } from '@/hooks/boards/usePostWindow';
import type { NextPageStatus } from '@/hooks/common/useNextPage';
import { MAX_BAR_FONT_SCALE } from '@/styles/layout';

const STATUS_MESSAGES: Partial<Record<NextPageStatus, string>> = {
  loading: 'Loading earlier posts…',
  offline: 'Connect to see earlier posts.',
  failed: 'Couldn’t load earlier posts.',
};

interface PageDividerProps {
  page: number;
  pageCount: number;
  /** Set on the first loaded page, whose divider reports the state of the page before it. */
  earlierPage?: AdjacentPage;
}

/**
 * Precedes a page's first post, with the same height in every state. It is not a list header:
 * a prepended post of estimated height would take a header's place and shift the posts under it.
 */
export function PageDivider({ page, pageCount, earlierPage }: PageDividerProps): ReactElement {
  const status = earlierPage?.status ?? 'none';
  return (
    <View className="-my-2.5 h-11 flex-row items-center justify-center">
      <AppText
        variant="caption"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        className="shrink"
      >
        {STATUS_MESSAGES[status] ?? `Page ${page} of ${pageCount}`}
      </AppText>
      {(status === 'offline' || status === 'failed') && (
        <Button label="Retry" variant="text" size="small" onPress={earlierPage?.loadPage} />
      )}
    </View>
  );
}
