import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { usePatternSearch } from '@/api/patterns';
import { getLoadStatus } from '@/api/queryState';
import { Button } from '@/components/common/Button';
import { Notice } from '@/components/common/Notice';
import { Skeleton } from '@/components/common/Skeleton';
import { PatternItem } from '@/components/patterns/PatternItem';
import { getYardageLimits, type YarnSupply } from '@/domain/stashFit';
import { findIdeasBlocker } from '@/domain/yarns';
import { useOpenPattern } from '@/hooks/patterns/useOpenPattern';
import { useHasLargeText } from '@/styles/layout';
import { mergeClassNames } from '@/styles/mergeClassNames';

import { IDEAS_BLOCKER_TEXTS } from './ideasBlockerTexts';

const PREVIEW_PATTERN_COUNT = 6;

export function IdeasPreviewSkeleton(): ReactElement {
  return <Skeleton shape="grid" count={2} className="px-0 py-0" />;
}

function PatternStrip({ supply }: { supply: YarnSupply }): ReactElement {
  const query = usePatternSearch({ yardageLimits: getYardageLimits([supply]) });
  const openPattern = useOpenPattern();
  const hasLargeText = useHasLargeText();
  const status = getLoadStatus(query);
  const patterns = query.data?.pages[0]?.items.slice(0, PREVIEW_PATTERN_COUNT) ?? [];

  if (status === 'offline') return <Notice tone="neutral" message="Ideas need a connection." />;
  if (status === 'failed') {
    return (
      <Notice tone="warning" message="Ideas couldn’t be loaded.">
        <Button variant="surface" size="small" label="Retry" onPress={() => void query.refetch()} />
      </Notice>
    );
  }
  if (patterns.length === 0) {
    if (status === 'loading') return <IdeasPreviewSkeleton />;
    return <Notice tone="neutral" message="No popular pattern fits this weight and yardage." />;
  }
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      aria-busy={status === 'loading'}
      className={mergeClassNames('-mx-4', status === 'loading' ? 'opacity-50' : 'opacity-100')}
      contentContainerClassName="gap-3 px-4"
    >
      {patterns.map((pattern) => (
        <View key={pattern.id} className={hasLargeText ? 'w-64' : 'w-40'}>
          <PatternItem pattern={pattern} stashYards={null} layout="grid" onPress={openPattern} />
        </View>
      ))}
    </ScrollView>
  );
}

/** The first pattern ideas for `supply`, or the reason that there are none, without a request. */
export function IdeasPreview({ supply }: { supply: YarnSupply }): ReactElement {
  const blocker = findIdeasBlocker(supply);
  if (blocker === null) return <PatternStrip supply={supply} />;
  const { icon, message } = IDEAS_BLOCKER_TEXTS[blocker];
  return <Notice tone="neutral" icon={icon} message={message} />;
}
