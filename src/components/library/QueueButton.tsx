import HourglassIcon from 'lucide-react-native/icons/hourglass';
import ListCheckIcon from 'lucide-react-native/icons/list-check';
import ListPlusIcon from 'lucide-react-native/icons/list-plus';
import { useState, type ReactElement } from 'react';

import { useQueue } from '@/api/queue';
import { IconButton } from '@/components/common/IconButton';
import { useAddToQueue } from '@/hooks/library/useAddToQueue';

import { RemoveEntryDialog } from './RemoveEntryDialog';

interface QueueButtonProps {
  patternId: number;
  variant?: 'round' | 'plain';
}

/** Adds the pattern to the queue, or removes it after a confirmation. */
export function QueueButton({ patternId, variant = 'plain' }: QueueButtonProps): ReactElement {
  const entry = useQueue({ isSilent: true }).data?.find(({ pattern }) => pattern?.id === patternId);
  const { submit, isPending } = useAddToQueue();
  const [isConfirming, setIsConfirming] = useState(false);

  if (!entry) {
    return (
      <IconButton
        icon={isPending ? HourglassIcon : ListPlusIcon}
        label="Add to queue"
        variant={variant}
        aria-busy={isPending}
        onPress={() => submit(patternId)}
      />
    );
  }
  return (
    <>
      <IconButton
        icon={ListCheckIcon}
        label="Remove from queue"
        variant={variant}
        color="accent"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && <RemoveEntryDialog entry={entry} onClose={() => setIsConfirming(false)} />}
    </>
  );
}
