import { onlineManager } from '@tanstack/react-query';

import { ApiError } from '@/api/errors';

import { showErrorToast } from './showErrorToast';

/** Returns false, and tells the member, if a refetch would only wait for a network. */
export function ensureOnline(): boolean {
  if (!onlineManager.isOnline()) showErrorToast(new ApiError('network_error'));
  return onlineManager.isOnline();
}
