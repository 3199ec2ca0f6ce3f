import { useImperativeHandle, type ReactElement } from 'react';

import type { Camera, CameraPermission, CameraViewProps } from '@/services/camera';
import type { LocalImage } from '@/services/imageEditor';

import { CAMERA_PERMISSION_KEY } from '../controls';

/** Larger than the upload limit, like a phone camera's photo, so that downscaling runs. */
const PHOTO_SIZE = { width: 2400, height: 3200 };

/** Loads the picture at startup, so that the camera also works after the page goes offline. */
export async function createCamera(): Promise<Camera> {
  const picture = await (await fetch('/camera.jpg')).blob();
  const pictureUrl = URL.createObjectURL(picture);

  async function takePhoto(): Promise<LocalImage> {
    const { width, height } = PHOTO_SIZE;
    const bitmap = await createImageBitmap(picture);
    const drawnWidth = (bitmap.width * height) / bitmap.height;
    const canvas = new OffscreenCanvas(width, height);
    canvas.getContext('2d')?.drawImage(bitmap, (width - drawnWidth) / 2, 0, drawnWidth, height);
    const photo = await canvas.convertToBlob({ type: 'image/jpeg' });
    return { uri: URL.createObjectURL(photo), width, height };
  }

  function Viewfinder({ onReady, ref }: CameraViewProps): ReactElement {
    useImperativeHandle(ref, () => ({ takePhoto }));
    return (
      <img
        src={pictureUrl}
        alt=""
        onLoad={() => onReady()}
        style={{ flex: '1 1 0', minHeight: 0, width: '100%', objectFit: 'cover' }}
      />
    );
  }

  async function getPermission(): Promise<CameraPermission> {
    return localStorage.getItem(CAMERA_PERMISSION_KEY) === 'denied' ? 'denied' : 'granted';
  }

  return {
    getPermission,
    requestPermission: getPermission,
    // Stands in for a member who grants the permission in the system settings.
    openSettings: async () => localStorage.removeItem(CAMERA_PERMISSION_KEY),
    View: Viewfinder,
  };
}
