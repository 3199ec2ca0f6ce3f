import { useRef, useState } from 'react';

import { signIn, type ConsentFailure } from '@/api/consent';
import { ApiError, getErrorMessage, isConnectionError } from '@/api/errors';
import { useSessionManager, useSessionStatus } from '@/api/sessionContext';
import { useServices } from '@/services';

interface SignInNotice {
  message: string;
  tone: 'primary' | 'warning' | 'danger';
}

const FAILURE_NOTICES: Record<ConsentFailure, SignInNotice> = {
  cancelled: {
    message: 'The sign-in page was closed before you finished. Try again when you’re ready.',
    tone: 'warning',
  },
  denied: {
    message:
      'You didn’t allow access. Woolwren needs it to show your patterns, stash and projects.',
    tone: 'warning',
  },
  invalidScope: {
    message: 'Ravelry refused the permissions that Woolwren asked for. Please try again later.',
    tone: 'danger',
  },
  incomplete: {
    message: 'Ravelry didn’t finish signing you in. Please try again.',
    tone: 'danger',
  },
};

const OFFLINE_MESSAGE = 'Needs connection. Check that you’re online and try again.';

const EXPIRED_NOTICE: SignInNotice = {
  message: 'Your Ravelry sign-in has expired. Sign in again to pick up where you left off.',
  tone: 'primary',
};

export interface SignInState {
  isPending: boolean;
  notice: SignInNotice | null;
  startSignIn: () => Promise<void>;
}

export function useSignIn(onSignedIn?: () => void): SignInState {
  const services = useServices();
  const sessionManager = useSessionManager();
  const isExpired = useSessionStatus() === 'expired';
  const isStarted = useRef(false);
  const [isPending, setIsPending] = useState(false);
  const [failureNotice, setFailureNotice] = useState<SignInNotice | null>(null);

  async function startSignIn(): Promise<void> {
    if (isStarted.current) return;
    isStarted.current = true;
    setIsPending(true);
    setFailureNotice(null);
    try {
      const outcome = await signIn(services, sessionManager);
      if (outcome === 'approved') onSignedIn?.();
      else setFailureNotice(FAILURE_NOTICES[outcome]);
    } catch (error) {
      if (!(error instanceof ApiError)) services.crashReporter.reportError(error);
      const message = isConnectionError(error) ? OFFLINE_MESSAGE : getErrorMessage(error);
      setFailureNotice({ message, tone: 'danger' });
    }
    isStarted.current = false;
    setIsPending(false);
  }

  return { isPending, notice: failureNotice ?? (isExpired ? EXPIRED_NOTICE : null), startSignIn };
}
