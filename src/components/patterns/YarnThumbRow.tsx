import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Photo } from '@/components/common/Photo';
import { Touchable } from '@/components/common/Touchable';

const ROW_CLASS_NAME = 'flex-row items-center gap-3';

interface YarnThumbRowProps {
  name: string;
  description: string;
  thumbUrl: string | null;
  /** Defaults to the name and the description. */
  accessibleName?: string;
  badge?: ReactNode;
  onPress?: () => void;
  /** Shown under the description. */
  children?: ReactNode;
}

/** A suggested yarn or a stash entry in the Yarn needed panel. */
export function YarnThumbRow({
  name,
  description,
  thumbUrl,
  accessibleName = `${name}, ${description}`,
  badge,
  onPress,
  children,
}: YarnThumbRowProps): ReactElement {
  const content = (
    <>
      <Photo uri={thumbUrl} className="h-14 w-14" />
      <View className="flex-1 gap-0.5">
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <AppText variant="bodyStrong" numberOfLines={2} className="shrink">
            {name}
          </AppText>
          {badge}
        </View>
        <AppText variant="caption">{description}</AppText>
        {children}
      </View>
    </>
  );
  if (!onPress) return <View className={ROW_CLASS_NAME}>{content}</View>;
  return (
    <Touchable aria-label={accessibleName} onPress={onPress} className={ROW_CLASS_NAME}>
      {content}
    </Touchable>
  );
}
