import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';

interface SubscriptionPanelProps {
  title: string;
  summary: string;
  terms?: string;
  badge?: ReactNode;
  notice?: ReactNode;
  /** Buttons. */
  children?: ReactNode;
}

/** The tinted card that every state of the subscription shares. */
export function SubscriptionPanel({
  title,
  summary,
  terms,
  badge,
  notice,
  children,
}: SubscriptionPanelProps): ReactElement {
  return (
    <View className="gap-3 rounded-card bg-primary-soft p-4">
      <View className="gap-1">
        <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
          <AppText role="heading" variant="heading">
            {title}
          </AppText>
          {badge}
        </View>
        <AppText variant="secondary" aria-live="polite">
          {summary}
        </AppText>
      </View>
      {children ? <View className="flex-row flex-wrap gap-2">{children}</View> : null}
      {notice}
      {terms ? <AppText variant="caption">{terms}</AppText> : null}
    </View>
  );
}
