import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useServices } from '@/services';
import type { CameraPermission } from '@/services/camera';

interface CameraPermissionState {
  /** Null until it is known. */
  permission: CameraPermission | null;
  requestPermission: () => void;
  openSettings: () => void;
}

/** Reads the permission without prompting, and again when the app returns from the settings. */
export function useCameraPermission(): CameraPermissionState {
  const { camera } = useServices();
  const [permission, setPermission] = useState<CameraPermission | null>(null);

  useEffect(() => {
    const readPermission = (): void => void camera.getPermission().then(setPermission);
    readPermission();
    const subscription = AppState.addEventListener('change', readPermission);
    return () => subscription.remove();
  }, [camera]);

  return {
    permission,
    requestPermission: () => void camera.requestPermission().then(setPermission),
    openSettings: () =>
      void camera
        .openSettings()
        .then(() => camera.getPermission())
        .then(setPermission),
  };
}
