import { useNavigation } from '@react-navigation/native';
import ListOrderedIcon from 'lucide-react-native/icons/list-ordered';
import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { useQueue } from '@/api/queue';
import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { DataList } from '@/components/data/DataList';
import type { QueueEntry } from '@/domain/queue';
import { formatCount } from '@/domain/text';
import { useStashLimits } from '@/hooks/patterns/useStashLimits';

import { QueueEntryMenu } from './QueueEntryMenu';
import { QueueReorderList } from './QueueReorderList';
import { QueueRow } from './QueueRow';
import { RemoveEntryDialog } from './RemoveEntryDialog';

const getEntryId = (entry: QueueEntry): number => entry.id;

export function QueueList(): ReactElement {
  const navigation = useNavigation();
  const query = useQueue();
  const stash = useStashLimits();
  const [menuEntry, setMenuEntry] = useState<QueueEntry | null>(null);
  const [entryToRemove, setEntryToRemove] = useState<QueueEntry | null>(null);
  const [isReordering, setIsReordering] = useState(false);
  const entries = query.data ?? [];
  const { limits, searchLimits } = stash;
  const hasStash = stash.query.data !== undefined;
  const stashLimits = useMemo(
    () => (hasStash ? { limits, searchLimits } : null),
    [hasStash, limits, searchLimits],
  );

  const renderEntry = useCallback(
    (entry: QueueEntry, index: number) => (
      <QueueRow
        entry={entry}
        position={index + 1}
        stashLimits={stashLimits}
        onOpenMenu={setMenuEntry}
      />
    ),
    [stashLimits],
  );

  const header = (
    <View className="-mb-2 -mt-1.5 min-h-11 flex-row items-center justify-between">
      <AppText variant="caption" className="shrink">
        {formatCount(entries.length, 'planned project')}
      </AppText>
      {(entries.length > 1 || isReordering) && (
        <Button
          label={isReordering ? 'Done' : 'Reorder'}
          variant="text"
          size="small"
          onPress={() => setIsReordering(!isReordering)}
        />
      )}
    </View>
  );

  if (isReordering) {
    return (
      <>
        <View className="px-4 pt-3">{header}</View>
        <QueueReorderList entries={entries} />
      </>
    );
  }
  return (
    <>
      <DataList
        query={query}
        items={query.data}
        getKey={getEntryId}
        renderItem={renderEntry}
        onRefresh={() => Promise.all([query.refetch(), stash.query.refetch()])}
        header={entries.length > 0 && header}
        emptyState={
          <EmptyState
            icon={ListOrderedIcon}
            title="Your queue is empty"
            message="Queue the patterns you want to make next, and see which ones your stash covers."
            action={{
              label: 'Find a pattern',
              onPress: () => navigation.navigate('Tabs', { screen: 'Patterns' }),
            }}
          />
        }
      />
      {menuEntry && (
        <QueueEntryMenu
          entry={menuEntry}
          index={entries.findIndex(({ id }) => id === menuEntry.id)}
          entryCount={entries.length}
          onRemove={() => setEntryToRemove(menuEntry)}
          onClose={() => setMenuEntry(null)}
        />
      )}
      {entryToRemove && (
        <RemoveEntryDialog entry={entryToRemove} onClose={() => setEntryToRemove(null)} />
      )}
    </>
  );
}
