import { useEffect } from 'react';

import { useAccountScope } from '@/api/accountScope';
import { startPhotoUploadQueue } from '@/api/photoUploadQueue';
import { invalidateProjects } from '@/api/projects';
import { useLiveUpdates } from '@/hooks/common/useLiveUpdates';
import { useServices } from '@/services';

/** Runs the photo upload queue, and refetches the projects that change on another device. */
export function useProjectSync(): void {
  const services = useServices();
  const scope = useAccountScope();
  useEffect(() => startPhotoUploadQueue(services, scope), [services, scope]);
  useLiveUpdates('project', (projectId) => invalidateProjects(scope.queryClient, projectId));
}
