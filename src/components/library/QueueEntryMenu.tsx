import TrashIcon from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';

import { getMoveOptions, getTargetIndex } from '@/components/common/moveOptions';
import { OptionMenu } from '@/components/common/OptionMenu';
import { getEntryName, type QueueEntry } from '@/domain/queue';
import { useMoveQueueEntry } from '@/hooks/library/useMoveQueueEntry';

interface QueueEntryMenuProps {
  entry: QueueEntry;
  index: number;
  entryCount: number;
  onRemove: () => void;
  onClose: () => void;
}

export function QueueEntryMenu({
  entry,
  index,
  entryCount,
  onRemove,
  onClose,
}: QueueEntryMenuProps): ReactElement {
  const moveEntry = useMoveQueueEntry();
  return (
    <OptionMenu
      isVisible
      title={getEntryName(entry)}
      options={[
        ...getMoveOptions(index, entryCount),
        { value: 'remove', label: 'Remove from queue', icon: TrashIcon, isDestructive: true },
      ]}
      onSelect={(action) => {
        if (action === 'remove') onRemove();
        else
          moveEntry({ entryId: entry.id, position: getTargetIndex(action, index, entryCount) + 1 });
      }}
      onClose={onClose}
    />
  );
}
