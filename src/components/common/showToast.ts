import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

const MESSAGE_DURATION_MS = 4000;
const ACTION_DURATION_MS = 8000;

export interface ToastOptions {
  message: string;
  tone?: 'info' | 'success' | 'error';
  action?: { label: string; onPress: () => void };
}

let latestToast: ToastOptions | undefined;

/**
 * Shows a toast in `ToastHost`, replacing the current one, and announces it to screen readers.
 * Returns a function that hides it, unless another toast has replaced it.
 */
export function showToast(options: ToastOptions): () => void {
  latestToast = options;
  Toast.show({
    type: 'app',
    props: options,
    visibilityTime: options.action ? ACTION_DURATION_MS : MESSAGE_DURATION_MS,
  });
  AccessibilityInfo.announceForAccessibility(options.message);
  return () => {
    if (latestToast === options) Toast.hide();
  };
}
