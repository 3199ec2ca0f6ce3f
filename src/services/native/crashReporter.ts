import * as Sentry from '@sentry/react-native';

import type { CrashReporter } from '../crashReporter';

/** Hermes messages that hold only identifiers. Any other message may quote a token or user text. */
const SAFE_MESSAGE_PATTERNS = [
  /^Cannot (read|set) property '\w+' of (null|undefined)$/,
  /^Property '\w+' doesn't exist$/,
  /^(undefined|null) is not a function$/,
];

function scrubException(exception: Sentry.Exception): Sentry.Exception {
  const isSafe = SAFE_MESSAGE_PATTERNS.some((pattern) => pattern.test(exception.value ?? ''));
  // The stack parser mistakes a URL in a multi-line message for a frame without a line number.
  const frames = exception.stacktrace?.frames?.filter((frame) => frame.lineno !== undefined);
  return { ...exception, value: isSafe ? exception.value : '[redacted]', stacktrace: { frames } };
}

function scrubEvent(event: Sentry.ErrorEvent): Sentry.ErrorEvent {
  return {
    ...event,
    breadcrumbs: undefined,
    extra: undefined,
    request: undefined,
    user: undefined,
    exception: event.exception && { values: event.exception.values?.map(scrubException) },
  };
}

/** Without `options.dsn` the SDK is never started, and its capture functions do nothing. */
export function createCrashReporter(
  options: Pick<Sentry.ReactNativeOptions, 'dsn' | 'transport'>,
): CrashReporter {
  if (options.dsn) {
    Sentry.init({
      ...options,
      sendDefaultPii: false,
      // Breadcrumbs record URLs and console output. Native crashes bypass `beforeSend`, but the
      // native SDKs honor this limit.
      maxBreadcrumbs: 0,
      beforeSend: scrubEvent,
    });
  }

  return {
    reportError(error) {
      Sentry.captureException(error);
    },
    reportFailedCall({ method, route, status, code }) {
      Sentry.captureEvent({
        level: 'warning',
        message: `${method} ${route} failed with ${code}`,
        fingerprint: [method, route, code],
        tags: { route, code, status: status ?? 'none' },
      });
    },
  };
}
