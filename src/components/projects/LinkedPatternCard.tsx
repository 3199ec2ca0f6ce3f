import { useQuery } from '@tanstack/react-query';
import ChevronRightIcon from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useApi } from '@/api/accountScope';
import { getPatternQueryOptions } from '@/api/patterns';
import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { Photo } from '@/components/common/Photo';

interface LinkedPatternCardProps {
  patternId: number;
  patternName: string | undefined;
  onPress: () => void;
}

export function LinkedPatternCard({
  patternId,
  patternName,
  onPress,
}: LinkedPatternCardProps): ReactElement {
  const { data } = useQuery({
    ...getPatternQueryOptions(useApi(), patternId),
    meta: { isSilent: true },
  });
  const pattern = data?.summary;
  const name = patternName ?? pattern?.name ?? 'Linked pattern';
  return (
    <Card
      aria-label={`Pattern, ${name}`}
      onPress={onPress}
      className="flex-row items-center gap-3 p-2 pr-3"
    >
      <Photo uri={pattern?.thumbUrl} className="h-[52px] w-[52px]" />
      <View className="flex-1">
        <AppText variant="caption" numberOfLines={1}>
          {pattern?.designerName ? `Pattern by ${pattern.designerName}` : 'Pattern'}
        </AppText>
        <AppText variant="bodyStrong" numberOfLines={2}>
          {name}
        </AppText>
      </View>
      <Icon icon={ChevronRightIcon} size={20} />
    </Card>
  );
}
