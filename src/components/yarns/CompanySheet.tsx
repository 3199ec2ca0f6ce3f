import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { getLoadStatus } from '@/api/queryState';
import { useYarnCompanies } from '@/api/yarns';
import { AppText } from '@/components/common/AppText';
import { BottomSheet } from '@/components/common/BottomSheet';
import { LoadingIndicator } from '@/components/common/LoadingIndicator';
import { Notice } from '@/components/common/Notice';
import { SearchField } from '@/components/common/SearchField';
import { QueryFallback } from '@/components/data/QueryFallback';
import { FilterActions } from '@/components/filters/FilterActions';
import { OptionChips } from '@/components/filters/OptionChips';
import { removeDuplicates } from '@/domain/collections';
import type { FilterOption } from '@/domain/filters';
import { MAX_QUERY_LENGTH } from '@/domain/search';
import { MAX_COMPANY_COUNT } from '@/domain/yarns';
import { useSearchInput } from '@/hooks/filters/useSearchInput';

interface CompanySheetProps {
  initialCompanies: FilterOption[];
  onConfirm: (companies: FilterOption[]) => void;
  onClose: () => void;
}

/** Searches every yarn company. Mount it to show it. */
export function CompanySheet({
  initialCompanies,
  onConfirm,
  onClose,
}: CompanySheetProps): ReactElement {
  const input = useSearchInput();
  const query = useYarnCompanies(input.query);
  const [companies, setCompanies] = useState(initialCompanies);
  const isReady = getLoadStatus(query) === 'ready';
  const matches = query.data?.items ?? [];
  const options = removeDuplicates<FilterOption>([...matches, ...companies], ({ value }) => value);

  function selectValues(values: string[]): void {
    if (values.length > MAX_COMPANY_COUNT) return;
    setCompanies(options.filter(({ value }) => values.includes(value)));
  }

  function confirmCompanies(): void {
    onClose();
    onConfirm(companies);
  }

  return (
    <BottomSheet
      isVisible
      title="Company"
      onClose={onClose}
      actions={
        <FilterActions
          confirmLabel="Done"
          onClear={() => setCompanies([])}
          onConfirm={confirmCompanies}
        />
      }
    >
      <SearchField label="Search companies" maxLength={MAX_QUERY_LENGTH} {...input.fieldProps} />
      {companies.length >= MAX_COMPANY_COUNT && (
        <Notice message={`You can pick up to ${MAX_COMPANY_COUNT}.`} />
      )}
      <View className="min-h-64 gap-3">
        <OptionChips
          options={options}
          selectedValues={companies.map(({ value }) => value)}
          onChange={selectValues}
        />
        {!isReady && (
          <QueryFallback query={query} skeleton={<LoadingIndicator label="Searching…" />} />
        )}
        {isReady && matches.length === 0 && (
          <AppText variant="secondary" className="text-center">
            No companies match. Check the spelling.
          </AppText>
        )}
      </View>
    </BottomSheet>
  );
}
