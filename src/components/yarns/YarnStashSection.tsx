import type { ReactElement } from 'react';

import { useStash } from '@/api/stash';
import { SectionTitle } from '@/components/common/SectionTitle';

import { StashRow } from './StashRow';

const MAX_ROW_COUNT = 5;

/** The member's own stash entries of a yarn, if there are any. */
export function YarnStashSection({ yarnId }: { yarnId: number }): ReactElement | null {
  const items = useStash().items?.filter((item) => item.yarnId === yarnId) ?? [];
  if (items.length === 0) return null;
  const isTruncated = items.length > MAX_ROW_COUNT;
  return (
    <>
      <SectionTitle
        title={
          isTruncated ? `In your stash · ${MAX_ROW_COUNT} of ${items.length}` : 'In your stash'
        }
      />
      {items.slice(0, MAX_ROW_COUNT).map((item) => (
        <StashRow key={item.id} {...item} />
      ))}
    </>
  );
}
