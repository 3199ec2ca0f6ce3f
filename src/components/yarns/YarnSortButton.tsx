import ArrowDownUpIcon from 'lucide-react-native/icons/arrow-down-up';
import { type ReactElement, useState } from 'react';

import type { Schemas } from '@/api/client';
import { IconButton } from '@/components/common/IconButton';
import { type MenuOption, OptionMenu } from '@/components/common/OptionMenu';
import type { StashSort } from '@/domain/stashList';
import { updateYarnsTab, useYarnsTabStore } from '@/storage/yarnsTabStore';

const STASH_OPTIONS: MenuOption<StashSort>[] = [
  { value: 'newest', label: 'Recently added' },
  { value: 'name', label: 'Yarn name' },
  { value: 'colorway', label: 'Colorway' },
  { value: 'mostYardage', label: 'Most yardage' },
  { value: 'leastYardage', label: 'Least yardage' },
];

const SEARCH_OPTIONS: MenuOption<Schemas['YarnSort']>[] = [
  { value: 'best', label: 'Best match' },
  { value: 'mostProjects', label: 'Most projects' },
  { value: 'rating', label: 'Highest rated' },
];

/** Sorts the list of the selected segment. */
export function YarnSortButton(): ReactElement {
  const { segment, stashSort, searchSort } = useYarnsTabStore();
  const [isVisible, setIsVisible] = useState(false);
  const menuProps = { isVisible, title: 'Sort by', onClose: () => setIsVisible(false) };
  return (
    <>
      <IconButton icon={ArrowDownUpIcon} label="Sort" onPress={() => setIsVisible(true)} />
      {segment === 'stash' ? (
        <OptionMenu
          {...menuProps}
          options={STASH_OPTIONS}
          selectedValue={stashSort}
          onSelect={(sort) => updateYarnsTab({ stashSort: sort })}
        />
      ) : (
        <OptionMenu
          {...menuProps}
          options={SEARCH_OPTIONS}
          selectedValue={searchSort}
          onSelect={(sort) => updateYarnsTab({ searchSort: sort })}
        />
      )}
    </>
  );
}
