import { useNavigation } from '@react-navigation/native';
import ArrowDownUpIcon from 'lucide-react-native/icons/arrow-down-up';
import LayoutGridIcon from 'lucide-react-native/icons/layout-grid';
import ListIcon from 'lucide-react-native/icons/list';
import { type ReactElement, useState } from 'react';

import { Chip } from '@/components/common/Chip';
import { IconButton } from '@/components/common/IconButton';
import { OptionMenu } from '@/components/common/OptionMenu';
import { SearchField } from '@/components/common/SearchField';
import { FilterChipRow } from '@/components/filters/FilterChipRow';
import { MainTabHeader } from '@/components/navigation/MainTabHeader';
import type { SearchInput } from '@/hooks/filters/useSearchInput';
import { useOrderedFilterGroups } from '@/hooks/patterns/useOrderedFilterGroups';
import { updatePatternSearch, usePatternSearchStore } from '@/storage/patternSearchStore';

import { SORT_OPTIONS } from './sortOptions';

export function PatternSearchHeader({ fieldProps }: Pick<SearchInput, 'fieldProps'>): ReactElement {
  const navigation = useNavigation();
  const { groups } = useOrderedFilterGroups();
  const { selection, isStashOnly, includesSmallerSizes, isInLibrary, sort, layout } =
    usePatternSearchStore();
  const [isSortMenuVisible, setIsSortMenuVisible] = useState(false);
  const isGrid = layout === 'grid';

  const libraryChip = (
    <Chip
      label="In my library"
      isSelected={isInLibrary}
      onPress={() => updatePatternSearch({ isInLibrary: !isInLibrary })}
    />
  );
  const actions = (
    <>
      <IconButton icon={ArrowDownUpIcon} label="Sort" onPress={() => setIsSortMenuVisible(true)} />
      <IconButton
        icon={isGrid ? ListIcon : LayoutGridIcon}
        label={isGrid ? 'Show as list' : 'Show as grid'}
        onPress={() => updatePatternSearch({ layout: isGrid ? 'list' : 'grid' })}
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
          onChange={(nextSelection) => updatePatternSearch({ selection: nextSelection })}
          onOpenFilters={() => navigation.navigate('PatternFilters')}
          otherFilterCount={Number(isStashOnly) + Number(isInLibrary)}
          lastChip={!isInLibrary && libraryChip}
        >
          <Chip
            label="Fits my stash"
            isSelected={isStashOnly}
            onPress={() => updatePatternSearch({ isStashOnly: !isStashOnly })}
          />
          {isStashOnly && (
            <Chip
              label="Smaller sizes too"
              isSelected={includesSmallerSizes}
              onPress={() => updatePatternSearch({ includesSmallerSizes: !includesSmallerSizes })}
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
        onSelect={(nextSort) => updatePatternSearch({ sort: nextSort })}
        onClose={() => setIsSortMenuVisible(false)}
      />
    </>
  );
}
