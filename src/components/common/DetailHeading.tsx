import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';

interface DetailHeadingProps {
  name: string;
  description: string | null;
  /** Badges. */
  children?: ReactNode;
}

export function DetailHeading({ name, description, children }: DetailHeadingProps): ReactElement {
  return (
    <View className="-mt-1">
      <AppText role="heading" variant="title">
        {name}
      </AppText>
      {description ? <AppText variant="secondary">{description}</AppText> : null}
      {children ? <View className="mt-2.5 flex-row flex-wrap gap-1.5">{children}</View> : null}
    </View>
  );
}
