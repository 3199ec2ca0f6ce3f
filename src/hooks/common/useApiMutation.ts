import { onlineManager, useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useRef } from 'react';

import { ApiError, hasErrorCode, isConnectionError, isServerError } from '@/api/errors';
import { showErrorToast } from '@/components/data/showErrorToast';

interface ApiMutationOptions<Variables, Result> {
  /** `variables` must be JSON data. Send `idempotencyKey` as the `Idempotency-Key` header. */
  mutationFn: (variables: Variables, idempotencyKey: string) => Promise<Result>;
  onSuccess?: (result: Result, variables: Variables) => unknown;
  /** Return true if the screen presents the error itself; otherwise a toast does. */
  onError?: (error: Error, variables: Variables) => boolean | void;
}

export interface ApiMutation<Variables> {
  submit: (variables: Variables) => void;
  isPending: boolean;
  error: Error | null;
  reset: () => void;
}

interface Submission<Variables> {
  variables: Variables;
  fingerprint: string;
  idempotencyKey: string;
}

/** True if the server may have received the write, or may accept the same write later. */
function isRepeatable(error: Error): boolean {
  return (
    isServerError(error) ||
    isConnectionError(error) ||
    hasErrorCode(error, 'outcome_unknown', 'request_in_progress', 'session_expired')
  );
}

/**
 * A write that takes effect once. The automatic retry, the toast's Retry and a resubmission of the
 * same variables share one idempotency key until the write succeeds or is refused. A double tap is
 * ignored. Offline, the write fails at once and is not queued.
 */
export function useApiMutation<Variables = void, Result = unknown>({
  mutationFn,
  onSuccess,
  onError,
}: ApiMutationOptions<Variables, Result>): ApiMutation<Variables> {
  const pendingFingerprints = useRef(new Set<string>());
  const failedSubmission = useRef<Submission<Variables> | null>(null);

  const { mutate, isPending, error, reset } = useMutation<Result, Error, Submission<Variables>>({
    mutationFn: async ({ variables, idempotencyKey }) => {
      if (!onlineManager.isOnline()) throw new ApiError('network_error');
      return mutationFn(variables, idempotencyKey);
    },
    onSuccess: (result, { variables }) => onSuccess?.(result, variables),
    onError: handleError,
    onSettled: (_result, _error, { fingerprint }) => {
      pendingFingerprints.current.delete(fingerprint);
    },
  });

  function handleError(submissionError: Error, submission: Submission<Variables>): void {
    const canRepeat = isRepeatable(submissionError);
    if (canRepeat) failedSubmission.current = submission;
    const isPresented = onError?.(submissionError, submission.variables) === true;
    if (isPresented || hasErrorCode(submissionError, 'session_expired')) return;

    const retry = (): void => {
      if (failedSubmission.current === submission) submit(submission.variables);
    };
    showErrorToast(submissionError, canRepeat ? retry : undefined);
  }

  function submit(variables: Variables): void {
    const fingerprint = JSON.stringify([variables]);
    if (pendingFingerprints.current.has(fingerprint)) return;
    pendingFingerprints.current.add(fingerprint);

    const failed = failedSubmission.current;
    failedSubmission.current = null;
    const idempotencyKey =
      failed?.fingerprint === fingerprint ? failed.idempotencyKey : randomUUID();
    mutate({ variables, fingerprint, idempotencyKey });
  }

  return { submit, isPending, error, reset };
}
