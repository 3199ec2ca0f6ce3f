import { useNavigation } from '@react-navigation/native';
import ArrowDownUpIcon from 'lucide-react-native/icons/arrow-down-up';
import LayoutGridIcon from 'lucide-react-native/icons/layout-grid';
import ListIcon from 'lucide-react-native/icons/list';
import { type ReactElement, useState } from 'react';
import { Keyboard } from 'react-native';

import { Chip } from '@/components/common/Chip';
import { IconButton } from '@/components/common/IconButton';
import { OptionMenu } from '@/components/common/OptionMenu';
import { SearchField } from '@/components/common/SearchField';
import { FilterChipRow } from '@/components/filters/FilterChipRow';
import { MainTabHeader } from '@/components/navigation/MainTabHeader';
import type { SearchInput } from '@/hooks/filters/useSearchInput';
import { useOrderedFilterGroups } from '@/hooks/patterns/useOrderedFilterGroups';
import {
  type PatternSearchState,
  updatePatternSearch,
  usePatternSearchOptions,
} from '@/storage/patternSearchStore';

import { SORT_OPTIONS } from './sortOptions';

/** Closes the keyboard, which would hide the changed results. */
function applyChanges(changes: Partial<PatternSearchState>): void {
  Keyboard.dismiss();
  updatePatternSearch(changes);
}

export function PatternSearchHeader({ fieldProps }: Pick<SearchInput, 'fieldProps'>): ReactElement {
  const navigation = useNavigation();
  const { groups } = useOrderedFilterGroups();
  const { selection, isStashOnly, includesSmallerSizes, isInLibrary, sort, layout } =
    usePatternSearchOptions();
  const [isSortMenuVisible, setIsSortMenuVisible] = useState(false);
  const isGrid = layout === 'grid';

  const libraryChip = (
    <Chip
      label="In my library"
      isSelected={isInLibrary}
      onPress={() => applyChanges({ isInLibrary: !isInLibrary })}
    />
  );
  const actions = (
    <>
      <IconButton icon={ArrowDownUpIcon} label="Sort" onPress={() => setIsSortMenuVisible(true)} />
      <IconButton
        icon={isGrid ? ListIcon : LayoutGridIcon}
        label={isGrid ? 'Show as list' : 'Show as grid'}
        onPress={() => applyChanges({ layout: isGrid ? 'list' : 'grid' })}
      />
    </>
  );

  return (
    <>
      <MainTabHeader title="Patterns" actions={actions}>
        <SearchField
          label="Search patterns"
          placeholder="Search, or paste a Ravelry link"
          {...fieldProps}
        />
        <FilterChipRow
          groups={groups}
          selection={selection}
          onChange={(nextSelection) => applyChanges({ selection: nextSelection })}
          onOpenFilters={() => navigation.navigate('PatternFilters')}
          otherFilterCount={Number(isStashOnly) + Number(isInLibrary)}
          lastChip={!isInLibrary && libraryChip}
        >
          <Chip
            label="Fits my stash"
            isSelected={isStashOnly}
            onPress={() => applyChanges({ isStashOnly: !isStashOnly })}
          />
          {isStashOnly && (
            <Chip
              label="Smaller sizes too"
              isSelected={includesSmallerSizes}
              onPress={() => applyChanges({ includesSmallerSizes: !includesSmallerSizes })}
            />
          )}
          {isInLibrary && libraryChip}
        </FilterChipRow>
      </MainTabHeader>
      <OptionMenu
        isVisible={isSortMenuVisible}
        title="Sort by"
        options={SORT_OPTIONS}
        selectedValue={sort}
        onSelect={(nextSort) => applyChanges({ sort: nextSort })}
        onClose={() => setIsSortMenuVisible(false)}
      />
    </>
  );
}
