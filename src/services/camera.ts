import type { ComponentType, Ref } from 'react';

import type { LocalImage } from './imageEditor';

/** "undetermined" means that `requestPermission` is the next step, and "denied" the settings. */
export type CameraPermission = 'granted' | 'denied' | 'undetermined';

export interface CameraViewHandle {
  /** Call only after `onReady`. */
  takePhoto(): Promise<LocalImage>;
}

/** A viewfinder without controls that fills its parent. Mount it only with permission granted. */
export interface CameraViewProps {
  facing: 'back' | 'front';
  flash: 'off' | 'on' | 'auto';
  onReady: () => void;
  /** The camera could not start. */
  onError: (error: Error) => void;
  ref?: Ref<CameraViewHandle>;
}

export interface Camera {
  /** Never prompts. Call it again when the app returns from the system settings. */
  getPermission(): Promise<CameraPermission>;
  /** Prompts if the system still allows it. */
  requestPermission(): Promise<CameraPermission>;
  /** Opens this app's page in the system settings. */
  openSettings(): Promise<void>;
  View: ComponentType<CameraViewProps>;
}
