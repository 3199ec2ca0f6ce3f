import type { LucideIcon } from 'lucide-react-native';
import CircleAlertIcon from 'lucide-react-native/icons/circle-alert';
import InfoIcon from 'lucide-react-native/icons/info';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { MAX_BAR_FONT_SCALE } from '@/styles/layout';
import { mergeClassNames } from '@/styles/mergeClassNames';

import { AppText } from './AppText';
import { type BadgeTone, toneStyles } from './Badge';
import { Icon } from './Icon';
import { useAlertAnnouncement } from './useAlertAnnouncement';

interface NoticeProps {
  message: string;
  tone?: BadgeTone;
  icon?: LucideIcon;
  /** Limits the text size of a notice in a bar that cannot scroll. */
  isInBar?: boolean;
  className?: string;
  /** Actions shown under the message. */
  children?: ReactNode;
}

/** An inline message. The warning and danger tones are alerts for screen readers. */
export function Notice({
  message,
  tone = 'primary',
  icon,
  isInBar = false,
  className,
  children,
}: NoticeProps): ReactElement {
  const { className: toneClassName, color } = toneStyles[tone];
  const isAlert = tone === 'warning' || tone === 'danger';
  useAlertAnnouncement(isAlert ? message : null);
  return (
    <View
      className={mergeClassNames(
        'flex-row gap-2.5 rounded-field p-3',
        toneClassName,
        tone === 'primary' && 'bg-primary-soft',
        className,
      )}
    >
      <Icon icon={icon ?? (isAlert ? CircleAlertIcon : InfoIcon)} size={20} color={color} />
      <View className="flex-1 items-start gap-2">
        <AppText
          variant="secondary"
          color={color}
          role={isAlert ? 'alert' : undefined}
          aria-live="polite"
          maxFontSizeMultiplier={isInBar ? MAX_BAR_FONT_SCALE : undefined}
        >
          {message}
        </AppText>
        {children}
      </View>
    </View>
  );
}
