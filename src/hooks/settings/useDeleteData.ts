import { useAccount, useApi } from '@/api/accountScope';
import { runWithUploadsPaused } from '@/api/photoUploadQueue';
import { useSessionManager } from '@/api/sessionContext';
import { showToast } from '@/components/common/showToast';
import { useApiMutation, type ApiMutation } from '@/hooks/common/useApiMutation';
import { useServices } from '@/services';
import { getAccountDirectory } from '@/storage/accountFiles';
import { eraseAccountStores } from '@/storage/createStore';
import { eraseQueryCache } from '@/storage/queryCacheStorage';

/** Changes the device only after the server has confirmed. The caller presents `error`. */
export function useDeleteData(): ApiMutation<void> {
  const api = useApi();
  const { userId } = useAccount();
  const { signOut } = useSessionManager();
  const { files } = useServices();

  async function deleteData(): Promise<void> {
    await api.DELETE('/account/data');
    // The files go first, because a member who is still signed in can retry a failure.
    await files.deleteTemporaryFiles();
    await files.deleteDirectory(getAccountDirectory(userId));
    await signOut().finally(() => {
      eraseAccountStores(userId);
      eraseQueryCache(userId);
    });
  }

  return useApiMutation({
    // An upload that reached the server after the deletion would be stored there.
    mutationFn: () => runWithUploadsPaused(deleteData),
    onSuccess: () => showToast({ message: 'Your data is deleted.', tone: 'success' }),
    onError: () => true,
  });
}
