import CircleAlertIcon from 'lucide-react-native/icons/circle-alert';
import CloudOffIcon from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';

import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  title?: string;
  message?: string;
  isOffline?: boolean;
  onRetry?: () => void;
  className?: string;
}

export function ErrorState({
  isOffline = false,
  title = isOffline ? 'Needs connection' : 'That didn’t load',
  message,
  onRetry,
  className,
}: ErrorStateProps): ReactElement {
  return (
    <EmptyState
      icon={isOffline ? CloudOffIcon : CircleAlertIcon}
      title={title}
      message={message}
      action={onRetry && { label: 'Retry', onPress: onRetry }}
      className={className}
    />
  );
}
