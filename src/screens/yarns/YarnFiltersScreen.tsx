import { type ReactElement, useState } from 'react';

import { useYarnFilterGroups } from '@/api/yarns';
import { ScreenScrollView } from '@/components/common/ScreenScrollView';
import { FilterGroupCard } from '@/components/filters/FilterGroupCard';
import { FilterScreenLayout } from '@/components/filters/FilterScreenLayout';
import { CompanySheet } from '@/components/yarns/CompanySheet';
import { COMPANY_GROUP_KEY } from '@/domain/yarns';
import { useYarnFilterDraft } from '@/hooks/yarns/useYarnFilterDraft';

export function YarnFiltersScreen(): ReactElement {
  const query = useYarnFilterGroups();
  const draft = useYarnFilterDraft();
  const [isCompanySheetVisible, setIsCompanySheetVisible] = useState(false);

  return (
    <>
      <FilterScreenLayout
        query={query}
        onClear={draft.clearSelection}
        onApply={draft.applySelection}
      >
        {(groups) => (
          <ScreenScrollView>
            {[...groups, draft.companyGroup].map((group) => (
              <FilterGroupCard
                key={group.key}
                group={group}
                selectedValues={draft.selection[group.key] ?? []}
                onChange={(values) => draft.setValues(group.key, values)}
                onMorePress={
                  group.key === COMPANY_GROUP_KEY ? () => setIsCompanySheetVisible(true) : undefined
                }
              />
            ))}
          </ScreenScrollView>
        )}
      </FilterScreenLayout>
      {isCompanySheetVisible && (
        <CompanySheet
          initialCompanies={draft.selectedCompanies}
          onConfirm={draft.setCompanies}
          onClose={() => setIsCompanySheetVisible(false)}
        />
      )}
    </>
  );
}
