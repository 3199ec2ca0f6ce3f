import ArrowDownUpIcon from 'lucide-react-native/icons/arrow-down-up';
import SearchIcon from 'lucide-react-native/icons/search';
import { useState, type ReactElement } from 'react';

import { Chip } from '@/components/common/Chip';
import { ChipRow } from '@/components/common/ChipRow';
import { IconButton } from '@/components/common/IconButton';
import { OptionMenu, type MenuOption } from '@/components/common/OptionMenu';
import { SearchField } from '@/components/common/SearchField';
import { PROJECT_STATUS_OPTIONS, type ProjectSort } from '@/domain/projects';
import type { ProjectList } from '@/hooks/projects/useProjectList';
import { setProjectSort } from '@/storage/projectListStore';

const SORT_OPTIONS: MenuOption<ProjectSort>[] = [
  { value: 'active', label: 'Active first' },
  { value: 'updated', label: 'Recently updated' },
  { value: 'started', label: 'Recently started' },
  { value: 'progress', label: 'Most complete' },
  { value: 'name', label: 'Name' },
];

const STATUS_FILTERS = [{ value: null, label: 'All' }, ...PROJECT_STATUS_OPTIONS];

/** The header's search and sort buttons. */
export function ProjectListActions({ list }: { list: ProjectList }): ReactElement {
  const [isSortMenuVisible, setIsSortMenuVisible] = useState(false);
  const isSearching = list.searchText !== null;
  return (
    <>
      <IconButton
        icon={SearchIcon}
        variant={isSearching ? 'tinted' : 'plain'}
        label={isSearching ? 'Close search' : 'Search projects'}
        onPress={() => list.setSearchText(isSearching ? null : '')}
      />
      <IconButton
        icon={ArrowDownUpIcon}
        label="Sort projects"
        onPress={() => setIsSortMenuVisible(true)}
      />
      <OptionMenu
        isVisible={isSortMenuVisible}
        title="Sort projects"
        options={SORT_OPTIONS}
        selectedValue={list.sort}
        onSelect={setProjectSort}
        onClose={() => setIsSortMenuVisible(false)}
      />
    </>
  );
}

export function ProjectListFilters({ list }: { list: ProjectList }): ReactElement {
  return (
    <>
      {list.searchText !== null && (
        <SearchField
          label="Search your projects"
          value={list.searchText}
          onChangeText={list.setSearchText}
          autoFocus
        />
      )}
      <ChipRow>
        {STATUS_FILTERS.map(({ value, label }) => (
          <Chip
            key={label}
            role="radio"
            label={label}
            isSelected={list.status === value}
            onPress={() => list.setStatus(value)}
          />
        ))}
      </ChipRow>
    </>
  );
}
