import ArrowDownIcon from 'lucide-react-native/icons/arrow-down';
import ArrowDownToLineIcon from 'lucide-react-native/icons/arrow-down-to-line';
import ArrowUpIcon from 'lucide-react-native/icons/arrow-up';
import ArrowUpToLineIcon from 'lucide-react-native/icons/arrow-up-to-line';
import TrashIcon from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';

import { OptionMenu } from '@/components/common/OptionMenu';
import { getEntryName, type QueueEntry } from '@/domain/queue';
import { useMoveQueueEntry } from '@/hooks/library/useMoveQueueEntry';

interface QueueEntryMenuProps {
  entry: QueueEntry;
  /** Starts at 1. */
  position: number;
  entryCount: number;
  onRemove: () => void;
  onClose: () => void;
}

export function QueueEntryMenu({
  entry,
  position,
  entryCount,
  onRemove,
  onClose,
}: QueueEntryMenuProps): ReactElement {
  const moveEntry = useMoveQueueEntry();
  const targetPositions = { top: 1, up: position - 1, down: position + 1, bottom: entryCount };
  const isFirst = position === 1;
  const isLast = position === entryCount;
  return (
    <OptionMenu
      isVisible
      title={getEntryName(entry)}
      options={[
        { value: 'top', label: 'Move to top', icon: ArrowUpToLineIcon, disabled: isFirst },
        { value: 'up', label: 'Move up', icon: ArrowUpIcon, disabled: isFirst },
        { value: 'down', label: 'Move down', icon: ArrowDownIcon, disabled: isLast },
        { value: 'bottom', label: 'Move to bottom', icon: ArrowDownToLineIcon, disabled: isLast },
        { value: 'remove', label: 'Remove from queue', icon: TrashIcon, isDestructive: true },
      ]}
      onSelect={(action) => {
        if (action === 'remove') onRemove();
        else moveEntry({ entryId: entry.id, position: targetPositions[action] });
      }}
      onClose={onClose}
    />
  );
}
