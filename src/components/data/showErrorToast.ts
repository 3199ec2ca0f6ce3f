import { getErrorMessage } from '@/api/errors';
import { showToast } from '@/components/common/showToast';

export function showErrorToast(error: unknown, onRetry?: () => void): void {
  showToast({
    message: getErrorMessage(error),
    tone: 'error',
    action: onRetry && { label: 'Retry', onPress: onRetry },
  });
}
