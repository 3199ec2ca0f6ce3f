import CircleAlertIcon from 'lucide-react-native/icons/circle-alert';
import CircleCheckIcon from 'lucide-react-native/icons/circle-check';
import InfoIcon from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import { MAX_BAR_FONT_SCALE, useHasLargeText } from '@/styles/layout';

import { AppText } from './AppText';
import { Icon } from './Icon';
import type { ToastOptions } from './showToast';
import { useToastClearanceStore } from './toastClearance';
import { Touchable } from './Touchable';

/** Clears the bottom action bar, and the tab bar with an ad above it. */
const BOTTOM_OFFSET = 124;
/** Clears an action bar whose buttons have wrapped onto two lines. */
const LARGE_TEXT_BOTTOM_OFFSET = 164;
const ANIMATION_DURATION_MS = 180;

const toneIcons = { info: InfoIcon, success: CircleCheckIcon, error: CircleAlertIcon };

function ToastCard({ message, tone = 'info', action }: ToastOptions): ReactElement {
  // The library reads `bottomOffset` only when a toast opens, and the screen can change after that.
  const clearance = useToastClearanceStore((state) => state.height);
  return (
    <View
      style={{ marginBottom: clearance }}
      className="min-h-[52px] w-[92%] max-w-[480px] flex-row items-center gap-2.5 rounded-card bg-inverse py-1 pl-4 pr-2"
    >
      <Icon icon={toneIcons[tone]} size={20} color="on-inverse" />
      <AppText
        variant="secondary"
        color="on-inverse"
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        className="flex-1 py-2"
      >
        {message}
      </AppText>
      {action && (
        <Touchable
          aria-label={action.label}
          className="min-h-11 min-w-11 items-center justify-center px-2"
          onPress={() => {
            Toast.hide();
            action.onPress();
          }}
        >
          <AppText
            variant="bodyStrong"
            color="inverse-accent"
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          >
            {action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const toastConfig: ToastConfig = {
  // The library keeps a hidden toast mounted off screen, where screen readers would still find it.
  app: ({ isVisible, props }: ToastConfigParams<ToastOptions>) =>
    isVisible && <ToastCard {...props} />,
};

/** Renders the toasts of `showToast`. Mount it once, after the navigator, inside `ThemeProvider`. */
export function ToastHost(): ReactElement {
  const { bottom } = useSafeAreaInsets();
  const barOffset = useHasLargeText() ? LARGE_TEXT_BOTTOM_OFFSET : BOTTOM_OFFSET;
  const duration = useReducedMotion() ? 0 : ANIMATION_DURATION_MS;
  return (
    <Toast
      config={toastConfig}
      type="app"
      position="bottom"
      bottomOffset={bottom + barOffset}
      animationConfig={{ type: 'timing', duration }}
    />
  );
}
