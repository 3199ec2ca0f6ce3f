import type { ReactElement } from 'react';

import { getErrorMessage } from '@/api/errors';
import { getLoadStatus, type QueryState } from '@/api/queryState';
import { ErrorState } from '@/components/common/ErrorState';
import { Skeleton, type SkeletonShape } from '@/components/common/Skeleton';

import { ensureOnline } from './ensureOnline';

interface QueryFallbackProps {
  query: QueryState;
  skeleton: SkeletonShape | ReactElement;
  className?: string;
}

/** What a query without data shows: a skeleton, the offline state, or its error with Retry. */
export function QueryFallback({ query, skeleton, className }: QueryFallbackProps): ReactElement {
  const status = getLoadStatus(query);
  if (status === 'offline' || status === 'failed') {
    const isOffline = status === 'offline';
    return (
      <ErrorState
        isOffline={isOffline}
        message={
          isOffline
            ? 'This isn’t saved on your phone yet. It will load when you’re back online.'
            : getErrorMessage(query.error)
        }
        onRetry={() => ensureOnline() && void query.refetch()}
        className={className}
      />
    );
  }
  return typeof skeleton === 'string' ? (
    <Skeleton shape={skeleton} className={className} />
  ) : (
    skeleton
  );
}
