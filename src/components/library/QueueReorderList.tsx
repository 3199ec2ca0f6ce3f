import { useState, type ReactElement } from 'react';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { Photo } from '@/components/common/Photo';
import { ReorderableList } from '@/components/common/ReorderableList';
import { getEntryName, moveEntry, type QueueEntry } from '@/domain/queue';
import { useMoveQueueEntry } from '@/hooks/library/useMoveQueueEntry';
import { mergeClassNames } from '@/styles/mergeClassNames';

function renderEntry(entry: QueueEntry, handle: ReactElement, isDragged: boolean): ReactElement {
  return (
    <Card
      className={mergeClassNames('flex-row items-center gap-3 p-2', isDragged && 'border-accent')}
    >
      <Photo uri={entry.thumbUrl} className="h-11 w-11" />
      <AppText variant="bodyStrong" numberOfLines={2} className="flex-1">
        {getEntryName(entry)}
      </AppText>
      {handle}
    </Card>
  );
}

/** The queue as compact rows, so that a drag can pass many of them. */
export function QueueReorderList({ entries }: { entries: QueueEntry[] }): ReactElement {
  // The query cache takes a move asynchronously, but a dropped row must stay put at once.
  const [pendingEntries, setPendingEntries] = useState<QueueEntry[] | null>(null);
  const submitMove = useMoveQueueEntry(() => setPendingEntries(null));
  const visibleEntries = pendingEntries ?? entries;

  function handleMove(fromIndex: number, toIndex: number): void {
    const entry = visibleEntries[fromIndex];
    if (!entry) return;
    const position = toIndex + 1;
    setPendingEntries(moveEntry(visibleEntries, entry.id, position));
    submitMove({ entryId: entry.id, position });
  }

  return (
    <ReorderableList
      items={visibleEntries}
      getKey={({ id }) => String(id)}
      getLabel={getEntryName}
      renderItem={renderEntry}
      onMove={handleMove}
      footer={
        <AppText variant="caption" className="text-center">
          Hold a handle and drag, or tap it.
        </AppText>
      }
    />
  );
}
