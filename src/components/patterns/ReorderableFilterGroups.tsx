import type { ReactElement, ReactNode } from 'react';

import { AppText } from '@/components/common/AppText';
import { ReorderableList } from '@/components/common/ReorderableList';
import { FilterGroupCard } from '@/components/filters/FilterGroupCard';
import { type FilterGroup, type FilterSelection, moveItem } from '@/domain/filters';

interface ReorderableFilterGroupsProps {
  groups: FilterGroup[];
  selection: FilterSelection;
  onValuesChange: (groupKey: string, values: string[]) => void;
  onReorder: (groupKeys: string[]) => void;
  /** A card under the groups, which cannot be moved. */
  footer: ReactNode;
}

export function ReorderableFilterGroups({
  groups,
  selection,
  onValuesChange,
  onReorder,
  footer,
}: ReorderableFilterGroupsProps): ReactElement {
  const groupKeys = groups.map(({ key }) => key);
  return (
    <ReorderableList
      items={groups}
      getKey={({ key }) => key}
      getLabel={({ label }) => label}
      renderItem={(group, handle, isDragged) => (
        <FilterGroupCard
          group={group}
          selectedValues={selection[group.key] ?? []}
          onChange={(values) => onValuesChange(group.key, values)}
          className={isDragged ? 'border-accent' : undefined}
          action={handle}
        />
      )}
      onMove={(fromIndex, toIndex) => onReorder(moveItem(groupKeys, fromIndex, toIndex))}
      footer={
        <>
          {footer}
          <AppText variant="caption" className="text-center">
            Hold a handle and drag, or tap it, to put the filters you use most at the top.
          </AppText>
        </>
      }
    />
  );
}
