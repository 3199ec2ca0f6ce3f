import CircleAlertIcon from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { useAlertAnnouncement } from './useAlertAnnouncement';

export function FieldError({ message }: { message: string }): ReactElement {
  useAlertAnnouncement(message);
  return (
    <View className="flex-row gap-1.5 px-1">
      <Icon icon={CircleAlertIcon} size={18} color="danger" />
      <AppText
        role="alert"
        aria-live="polite"
        variant="caption"
        color="danger"
        className="flex-1 font-semibold"
      >
        {message}
      </AppText>
    </View>
  );
}
