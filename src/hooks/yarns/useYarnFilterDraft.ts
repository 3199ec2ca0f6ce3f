import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { useYarnCompanies } from '@/api/yarns';
import { removeDuplicates } from '@/domain/collections';
import {
  type FilterGroup,
  type FilterOption,
  type FilterSelection,
  setGroupValues,
} from '@/domain/filters';
import { COMPANY_GROUP_KEY, createCompanyGroup, MAX_COMPANY_COUNT } from '@/domain/yarns';
import { updateYarnsTab, useYarnsTabStore } from '@/storage/yarnsTabStore';

const FEATURED_COMPANY_COUNT = 4;

interface YarnFilterDraft {
  selection: FilterSelection;
  companyGroup: FilterGroup;
  selectedCompanies: FilterOption[];
  setValues: (groupKey: string, values: string[]) => void;
  setCompanies: (companies: FilterOption[]) => void;
  clearSelection: () => void;
  applySelection: () => void;
}

/** The selection on the Filters screen, which takes effect only when it is applied. */
export function useYarnFilterDraft(): YarnFilterDraft {
  const navigation = useNavigation();
  const saved = useYarnsTabStore();
  const [selection, setSelection] = useState<FilterSelection>(saved.selection);
  const [chosenCompanies, setChosenCompanies] = useState<FilterOption[]>(saved.companies);
  const featuredCompanies = useYarnCompanies('').data?.items.slice(0, FEATURED_COMPANY_COUNT) ?? [];

  const companies = removeDuplicates<FilterOption>(
    [...featuredCompanies, ...chosenCompanies],
    ({ value }) => value,
  );
  const selectedCompanies = companies.filter(({ value }) =>
    selection[COMPANY_GROUP_KEY]?.includes(value),
  );

  function setValues(groupKey: string, values: string[]): void {
    if (groupKey === COMPANY_GROUP_KEY && values.length > MAX_COMPANY_COUNT) return;
    setSelection(setGroupValues(selection, groupKey, values));
  }

  return {
    selection,
    companyGroup: createCompanyGroup(companies),
    selectedCompanies,
    setValues,
    setCompanies: (nextCompanies) => {
      setChosenCompanies(nextCompanies);
      setValues(
        COMPANY_GROUP_KEY,
        nextCompanies.map(({ value }) => value),
      );
    },
    clearSelection: () => setSelection({}),
    applySelection: () => {
      updateYarnsTab({ selection, companies: selectedCompanies });
      navigation.goBack();
    },
  };
}
