import { Camera as ExpoCamera, CameraView } from 'expo-camera';
import { openSettings } from 'expo-linking';
import { useImperativeHandle, useRef, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Camera, CameraViewProps } from '../camera';

const styles = StyleSheet.create({ viewfinder: { flex: 1 } });

function Viewfinder({ facing, flash, onReady, onError, ref }: CameraViewProps): ReactElement {
  const cameraRef = useRef<CameraView>(null);

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      if (cameraRef.current === null) throw new Error('takePhoto was called after unmounting');
      const { uri, width, height } = await cameraRef.current.takePictureAsync();
      return { uri, width, height };
    },
  }));

  return (
    <CameraView
      ref={cameraRef}
      style={styles.viewfinder}
      mode="picture"
      facing={facing}
      flash={flash}
      responsiveOrientationWhenOrientationLocked
      onCameraReady={onReady}
      onMountError={({ message }) => onError(new Error(message))}
    />
  );
}

export function createCamera(): Camera {
  let isRequestRefused = false;

  return {
    // Android reports "denied" from the first prompt on: while that prompt is open, after an "Only
    // this time" grant has expired, and after a reinstall has restored the app's preferences.
    async getPermission() {
      const { status, canAskAgain } = await ExpoCamera.getCameraPermissionsAsync();
      return status === 'denied' && canAskAgain && !isRequestRefused ? 'undetermined' : status;
    },
    async requestPermission() {
      const { status } = await ExpoCamera.requestCameraPermissionsAsync();
      isRequestRefused = status === 'denied';
      return status;
    },
    openSettings,
    View: Viewfinder,
  };
}
