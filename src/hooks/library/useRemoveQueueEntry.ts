import { useAccountScope } from '@/api/accountScope';
import { writeQueueOptimistically } from '@/api/queue';
import { useApiMutation } from '@/hooks/common/useApiMutation';

/** Returns a function that removes an entry. The write finishes even if the screen closes. */
export function useRemoveQueueEntry(): (entryId: number) => void {
  const { api, queryClient } = useAccountScope();
  return useApiMutation({
    mutationFn: (entryId: number) =>
      writeQueueOptimistically(
        queryClient,
        (entries) => entries.filter(({ id }) => id !== entryId),
        () => api.DELETE('/queue/{entryId}', { params: { path: { entryId } } }),
      ),
  }).submit;
}
