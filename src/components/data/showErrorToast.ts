import { getErrorMessage } from '@/api/errors';
import { showToast } from '@/components/common/showToast';

/** Returns a function that hides the toast. */
export function showErrorToast(error: unknown, onRetry?: () => void): () => void {
  return showToast({
    message: getErrorMessage(error),
    tone: 'error',
    action: onRetry && { label: 'Retry', onPress: onRetry },
  });
}
