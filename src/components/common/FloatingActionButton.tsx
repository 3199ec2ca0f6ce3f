import type { LucideIcon } from 'lucide-react-native';
import PlusIcon from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from './Icon';
import { useToastClearance } from './toastClearance';
import { Touchable } from './Touchable';

const HEIGHT_WITH_MARGIN = 80;

interface FloatingActionButtonProps {
  label: string;
  onPress: () => void;
  icon?: LucideIcon;
}

/** Floats at the bottom right of its parent. Pad the list with `FLOATING_BUTTON_CLEARANCE`. */
export function FloatingActionButton({
  label,
  onPress,
  icon = PlusIcon,
}: FloatingActionButtonProps): ReactElement {
  useToastClearance(HEIGHT_WITH_MARGIN);
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      className="absolute bottom-4 right-4 h-16 w-16 items-center justify-center rounded-full bg-primary"
      style={styles.shadow}
    >
      <Icon icon={icon} size={28} color="on-primary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({ shadow: { boxShadow: '0 4px 12px rgba(0, 0, 0, 0.22)' } });
