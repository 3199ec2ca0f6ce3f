import type { ReactElement } from 'react';

import { getErrorMessage } from '@/api/errors';
import { getLoadStatus, type QueryState } from '@/api/queryState';
import { Button } from '@/components/common/Button';
import { Notice } from '@/components/common/Notice';
import { Skeleton } from '@/components/common/Skeleton';

/** Stands in for the sections that need the full record, under a list row's facts. */
export function RecordFallback({ query }: { query: QueryState }): ReactElement {
  const status = getLoadStatus(query);
  if (status === 'offline') {
    return <Notice tone="neutral" message="More details will load when you’re back online." />;
  }
  if (status === 'failed') {
    return (
      <Notice tone="warning" message={getErrorMessage(query.error)}>
        <Button variant="surface" size="small" label="Retry" onPress={() => void query.refetch()} />
      </Notice>
    );
  }
  return <Skeleton shape="text" count={1} className="px-0 py-0" />;
}
