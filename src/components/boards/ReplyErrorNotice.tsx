import type { ReactElement } from 'react';

import { getErrorMessage, hasErrorCode } from '@/api/errors';
import { Button } from '@/components/common/Button';
import { Notice } from '@/components/common/Notice';
import { useSignIn } from '@/hooks/signIn/useSignIn';

const SCOPE_MESSAGE =
  'Ravelry didn’t let Woolwren post for you. Allow posting, or join this board’s group on Ravelry, then send again. Your reply is saved.';

const UNKNOWN_OUTCOME_MESSAGE =
  'Ravelry didn’t confirm your reply. Retry looks for it first, and sends it only if it isn’t there.';

interface ReplyErrorNoticeProps {
  error: Error;
  onDismiss: () => void;
}

/** Shown in the reply box, because the keyboard would cover a toast. */
export function ReplyErrorNotice({ error, onDismiss }: ReplyErrorNoticeProps): ReactElement {
  const { isPending, notice, startSignIn } = useSignIn(onDismiss);
  if (hasErrorCode(error, 'scope_missing')) {
    return (
      <Notice tone="warning" message={notice?.message ?? SCOPE_MESSAGE} isInBar className="mt-3">
        <Button
          label="Allow posting"
          variant="surface"
          size="small"
          isLoading={isPending}
          onPress={() => void startSignIn()}
        />
      </Notice>
    );
  }
  const isUnknown = hasErrorCode(error, 'outcome_unknown');
  const message = isUnknown ? UNKNOWN_OUTCOME_MESSAGE : getErrorMessage(error);
  return <Notice tone="warning" message={message} isInBar className="mt-3" />;
}
