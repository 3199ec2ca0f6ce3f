import { useAccountScope } from '@/api/accountScope';
import { writeQueueOptimistically } from '@/api/queue';
import { moveEntry } from '@/domain/queue';
import { useApiMutation } from '@/hooks/common/useApiMutation';

interface QueueMove {
  entryId: number;
  /** Starts at 1. */
  position: number;
}

export function useMoveQueueEntry(onSettled?: () => void): (move: QueueMove) => void {
  const { api, queryClient } = useAccountScope();
  return useApiMutation({
    mutationFn: ({ entryId, position }: QueueMove) =>
      writeQueueOptimistically(
        queryClient,
        (entries) => moveEntry(entries, entryId, position),
        () =>
          api.PUT('/queue/{entryId}/position', {
            params: { path: { entryId } },
            body: { position },
          }),
      ),
    onSuccess: onSettled,
    onError: onSettled,
  }).submit;
}
