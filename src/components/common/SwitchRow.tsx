import type { LucideIcon } from 'lucide-react-native';
import CheckIcon from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { mergeClassNames } from '@/styles/mergeClassNames';

import { Icon } from './Icon';
import { ListRow } from './ListRow';

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  icon?: LucideIcon;
  value: boolean;
  onValueChange: (value: boolean) => void;
  disabled?: boolean;
}

/** The whole row is the switch, so it has one label and one large target. */
export function SwitchRow({ value, onValueChange, ...rowProps }: SwitchRowProps): ReactElement {
  return (
    <ListRow
      role="switch"
      aria-checked={value}
      onPress={() => onValueChange(!value)}
      trailing={
        <View
          className={mergeClassNames(
            'h-8 w-[52px] justify-center rounded-full px-1',
            value ? 'items-end bg-accent' : 'items-start bg-border-strong',
          )}
        >
          <View className="h-6 w-6 items-center justify-center rounded-full bg-surface">
            {value && <Icon icon={CheckIcon} size={14} color="accent" strokeWidth={3} />}
          </View>
        </View>
      }
      {...rowProps}
    />
  );
}
