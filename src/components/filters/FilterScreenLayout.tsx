import type { ReactElement, ReactNode } from 'react';

import type { Schemas } from '@/api/client';
import type { QueryState } from '@/api/queryState';
import { BottomActionBar } from '@/components/common/BottomActionBar';
import { Screen } from '@/components/common/Screen';
import { StackHeader } from '@/components/common/StackHeader';
import { ConnectionBanner } from '@/components/data/ConnectionBanner';
import { DataDetail } from '@/components/data/DataDetail';
import type { FilterGroup } from '@/domain/filters';

import { FilterActions } from './FilterActions';

interface FilterScreenLayoutProps {
  query: QueryState<Schemas['FilterGroupList']>;
  headerAction?: ReactNode;
  onClear: () => void;
  onApply: () => void;
  /** Returns the scrolling body. */
  children: (groups: FilterGroup[]) => ReactNode;
}

/** The frame of a Filters screen, with the loading, offline and error states of its groups. */
export function FilterScreenLayout({
  query,
  headerAction,
  onClear,
  onApply,
  children,
}: FilterScreenLayoutProps): ReactElement {
  return (
    <Screen
      header={
        <StackHeader title="Filters" isModal actions={headerAction} banner={<ConnectionBanner />} />
      }
      footer={
        <BottomActionBar>
          <FilterActions onClear={onClear} onConfirm={onApply} />
        </BottomActionBar>
      }
    >
      <DataDetail query={query} skeleton="text">
        {({ groups }) => children(groups)}
      </DataDetail>
    </Screen>
  );
}
