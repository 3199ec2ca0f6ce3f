import type { ReactElement } from 'react';

import { Card } from '@/components/common/Card';
import { SwitchRow } from '@/components/common/SwitchRow';
import type { PatternFilters } from '@/storage/patternSearchStore';

interface PersonalFilterCardProps {
  filters: PatternFilters;
  onChange: (changes: Partial<PatternFilters>) => void;
}

/** The filters that depend on the member's own stash and library. */
export function PersonalFilterCard({ filters, onChange }: PersonalFilterCardProps): ReactElement {
  return (
    <Card className="py-1">
      <SwitchRow
        title="Fits my stash"
        subtitle="You have enough of one yarn for every size"
        value={filters.isStashOnly}
        onValueChange={(isStashOnly) => onChange({ isStashOnly })}
      />
      {filters.isStashOnly && (
        <SwitchRow
          title="Smaller sizes too"
          subtitle="Enough for the smallest size will do"
          value={filters.includesSmallerSizes}
          onValueChange={(includesSmallerSizes) => onChange({ includesSmallerSizes })}
        />
      )}
      <SwitchRow
        title="In my library"
        subtitle="Patterns in your Ravelry library"
        value={filters.isInLibrary}
        onValueChange={(isInLibrary) => onChange({ isInLibrary })}
      />
    </Card>
  );
}
