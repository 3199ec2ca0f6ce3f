import type { CrashReporter, FailedCall } from '@/services/crashReporter';

import { ApiError, hasErrorCode } from './errors';

/** Reports a failed call, unless it was cancelled, had no network or outlived its session. */
export function reportApiError(
  crashReporter: CrashReporter,
  call: Pick<FailedCall, 'method' | 'route'>,
  error: unknown,
): void {
  const isRoutine = hasErrorCode(error, 'cancelled', 'network_error', 'session_expired');
  if (isRoutine || !(error instanceof ApiError)) return;
  crashReporter.reportFailedCall({ ...call, status: error.status, code: error.code });
}
