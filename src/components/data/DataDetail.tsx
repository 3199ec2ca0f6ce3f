import type { ReactElement, ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { hasErrorCode } from '@/api/errors';
import type { QueryState } from '@/api/queryState';
import { ErrorState } from '@/components/common/ErrorState';
import { Screen } from '@/components/common/Screen';
import type { SkeletonShape } from '@/components/common/Skeleton';
import { StackHeader } from '@/components/common/StackHeader';

import { ConnectionBanner } from './ConnectionBanner';
import { QueryFallback } from './QueryFallback';

interface DataDetailProps<Data> {
  query: QueryState<Data>;
  /** If set, `children` renders a whole screen, and the other states get a header with this title. */
  screenTitle?: string;
  skeleton?: SkeletonShape | ReactElement;
  children: (data: Data) => ReactNode;
}

/** Renders `children` whenever the query has data, cached or placeholder, and else its state. */
export function DataDetail<Data>({
  query,
  screenTitle,
  skeleton = 'detail',
  children,
}: DataDetailProps<Data>): ReactNode {
  const isDeleted = hasErrorCode(query.error, 'not_found');
  if (query.data !== undefined && !isDeleted) return children(query.data);

  const fallback = (
    <ScrollView contentContainerClassName="grow">
      {isDeleted ? (
        <ErrorState title="Not found" message="This was removed from Ravelry, or it’s private." />
      ) : (
        <QueryFallback query={query} skeleton={skeleton} />
      )}
    </ScrollView>
  );
  if (screenTitle === undefined) return fallback;
  return (
    <Screen header={<StackHeader title={screenTitle} banner={<ConnectionBanner />} />}>
      {fallback}
    </Screen>
  );
}
