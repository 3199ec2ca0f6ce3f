import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { type Control, useForm } from 'react-hook-form';

import { useApi } from '@/api/accountScope';
import { getErrorMessage, hasErrorCode } from '@/api/errors';
import { reportSchema, type ReportValues } from '@/domain/boards/forms';
import { useApiMutation } from '@/hooks/common/useApiMutation';

export interface ReportForm {
  control: Control<ReportValues>;
  hasDetails: boolean;
  isSending: boolean;
  isSent: boolean;
  errorMessage: string | null;
  sendReport: () => void;
}

/** Reports and support requests have an hourly limit, which a moment's wait does not lift. */
export function getOperatorMailError(error: Error): string {
  return hasErrorCode(error, 'rate_limited')
    ? 'You’ve sent several of these in the last hour. Please try again later.'
    : getErrorMessage(error);
}

export function useReportForm(topicId: number, postNumber: number): ReportForm {
  const api = useApi();
  const [isSent, setIsSent] = useState(false);
  const { control, handleSubmit, formState } = useForm<ReportValues>({
    resolver: zodResolver(reportSchema),
    defaultValues: { details: '' },
  });
  const { submit, isPending, error } = useApiMutation({
    mutationFn: (values: ReportValues, idempotencyKey) =>
      api.POST('/reports', {
        params: { header: { 'Idempotency-Key': idempotencyKey } },
        body: { topicId, postNumber, ...values },
      }),
    onSuccess: () => setIsSent(true),
    onError: () => true,
  });

  return {
    control,
    hasDetails: formState.dirtyFields.details === true,
    isSending: isPending,
    isSent,
    errorMessage: error && getOperatorMailError(error),
    sendReport: () => void handleSubmit((values) => submit(values))(),
  };
}
