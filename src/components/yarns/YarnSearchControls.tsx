import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useYarnFilterGroups } from '@/api/yarns';
import { SearchField } from '@/components/common/SearchField';
import { FilterChipRow } from '@/components/filters/FilterChipRow';
import { createCompanyGroup } from '@/domain/yarns';
import type { SearchInput } from '@/hooks/filters/useSearchInput';
import { updateYarnsTab, useYarnsTabStore } from '@/storage/yarnsTabStore';

export function YarnSearchControls({ fieldProps }: Pick<SearchInput, 'fieldProps'>): ReactElement {
  const navigation = useNavigation();
  const groups = useYarnFilterGroups().data?.groups ?? [];
  const { selection, companies } = useYarnsTabStore();
  return (
    <>
      <SearchField label="Search yarns" {...fieldProps} />
      <FilterChipRow
        groups={[...groups, createCompanyGroup(companies)]}
        selection={selection}
        onChange={(nextSelection) => updateYarnsTab({ selection: nextSelection })}
        onOpenFilters={() => navigation.navigate('YarnFilters')}
      />
    </>
  );
}
