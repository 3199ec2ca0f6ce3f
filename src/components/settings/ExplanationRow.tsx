import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';

interface ExplanationRowProps {
  icon: LucideIcon;
  title: string;
  text: string;
}

export function ExplanationRow({ icon, title, text }: ExplanationRowProps): ReactElement {
  return (
    <View className="flex-row gap-3">
      <View className="h-10 w-10 items-center justify-center rounded-full bg-primary-soft">
        <Icon icon={icon} size={20} color="on-tint" />
      </View>
      <View className="flex-1 gap-0.5">
        <AppText className="font-semibold">{title}</AppText>
        <AppText variant="secondary">{text}</AppText>
      </View>
    </View>
  );
}
