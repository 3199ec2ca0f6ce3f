import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { type Control, useForm } from 'react-hook-form';

import { useApi } from '@/api/accountScope';
import { supportSchema, type SupportValues } from '@/domain/boards/forms';
import { useApiMutation } from '@/hooks/common/useApiMutation';
import { type DiscardGuard, useDiscardGuard } from '@/hooks/common/useDiscardGuard';
import { useServices } from '@/services';

import { getOperatorMailError } from './useReportForm';

export interface SupportForm {
  control: Control<SupportValues>;
  guard: DiscardGuard;
  isSending: boolean;
  sentValues: SupportValues | null;
  errorMessage: string | null;
  sendMessage: () => void;
}

export function useSupportForm(): SupportForm {
  const api = useApi();
  const { appVersion } = useServices();
  const [sentValues, setSentValues] = useState<SupportValues | null>(null);
  const { control, handleSubmit, formState } = useForm<SupportValues>({
    resolver: zodResolver(supportSchema),
    defaultValues: { message: '', email: '' },
  });
  const guard = useDiscardGuard(formState.isDirty && sentValues === null);
  const { submit, isPending, error } = useApiMutation({
    mutationFn: ({ message, email }: SupportValues, idempotencyKey) =>
      api.POST('/support-requests', {
        params: { header: { 'Idempotency-Key': idempotencyKey } },
        body: { message, email: email || undefined, appVersion },
      }),
    onSuccess: (_response, values) => setSentValues(values),
    onError: () => true,
  });

  return {
    control,
    guard,
    isSending: isPending,
    sentValues,
    errorMessage: error && getOperatorMailError(error),
    sendMessage: () => void handleSubmit((values) => submit(values))(),
  };
}
