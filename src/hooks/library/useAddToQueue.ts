import { useRef } from 'react';

import { useAccountScope } from '@/api/accountScope';
import { getData } from '@/api/client';
import { hasErrorCode } from '@/api/errors';
import { cacheQueueEntry } from '@/api/queue';
import { showToast } from '@/components/common/showToast';
import { useApiMutation, type ApiMutation } from '@/hooks/common/useApiMutation';
import { useServices } from '@/services';

/** `submit` takes a pattern id. */
export function useAddToQueue(): ApiMutation<number> {
  const { api, queryClient } = useAccountScope();
  const { haptics } = useServices();
  // Only the member repeats a write after `outcome_unknown`, so that repeat may resend it.
  const isOutcomeUnknown = useRef(false);

  return useApiMutation({
    mutationFn: (patternId: number, idempotencyKey) => {
      const query = { resend: isOutcomeUnknown.current };
      isOutcomeUnknown.current = false;
      const header = { 'Idempotency-Key': idempotencyKey };
      return getData(api.POST('/queue', { body: { patternId }, params: { header, query } }));
    },
    onSuccess: (entry) => {
      cacheQueueEntry(queryClient, entry);
      haptics.play('success');
      showToast({ message: 'Added to your queue', tone: 'success' });
    },
    onError: (error) => {
      isOutcomeUnknown.current = hasErrorCode(error, 'outcome_unknown');
    },
  });
}
