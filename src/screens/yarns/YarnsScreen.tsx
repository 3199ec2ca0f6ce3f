import type { ReactElement } from 'react';

import { Screen } from '@/components/common/Screen';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { MainTabHeader } from '@/components/navigation/MainTabHeader';
import { StashControls } from '@/components/yarns/StashControls';
import { StashList } from '@/components/yarns/StashList';
import { YarnSearchBody } from '@/components/yarns/YarnSearchBody';
import { YarnSearchControls } from '@/components/yarns/YarnSearchControls';
import { YarnSortButton } from '@/components/yarns/YarnSortButton';
import { useSearchInput } from '@/hooks/filters/useSearchInput';
import { useStashList } from '@/hooks/yarns/useStashList';
import { rememberYarnSearch, updateYarnsTab, useYarnsTabStore } from '@/storage/yarnsTabStore';

const SEGMENTS = [
  { value: 'search', label: 'Search' },
  { value: 'stash', label: 'My stash' },
] as const;

export function YarnsScreen(): ReactElement {
  const segment = useYarnsTabStore((state) => state.segment);
  const stash = useStashList();
  const searchInput = useSearchInput(rememberYarnSearch);
  const isStash = segment === 'stash';

  return (
    <Screen
      header={
        <MainTabHeader title="Yarns" actions={<YarnSortButton />}>
          <SegmentedControl
            label="Yarns"
            options={SEGMENTS}
            value={segment}
            onChange={(nextSegment) => updateYarnsTab({ segment: nextSegment })}
          />
          {isStash ? (
            <StashControls {...stash} />
          ) : (
            <YarnSearchControls fieldProps={searchInput.fieldProps} />
          )}
        </MainTabHeader>
      }
    >
      {isStash ? <StashList {...stash} /> : <YarnSearchBody {...searchInput} />}
    </Screen>
  );
}
