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

export const camera: Camera = {
  getPermission: async () => (await ExpoCamera.getCameraPermissionsAsync()).status,
  requestPermission: async () => (await ExpoCamera.requestCameraPermissionsAsync()).status,
  openSettings,
  View: Viewfinder,
};
