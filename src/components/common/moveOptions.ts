import ArrowDownIcon from 'lucide-react-native/icons/arrow-down';
import ArrowDownToLineIcon from 'lucide-react-native/icons/arrow-down-to-line';
import ArrowUpIcon from 'lucide-react-native/icons/arrow-up';
import ArrowUpToLineIcon from 'lucide-react-native/icons/arrow-up-to-line';

import type { MenuOption } from './OptionMenu';

export type Move = 'top' | 'up' | 'down' | 'bottom';

/** The menu alternative to dragging the item at `index`. */
export function getMoveOptions(index: number, itemCount: number): MenuOption<Move>[] {
  const isFirst = index === 0;
  const isLast = index === itemCount - 1;
  return [
    { value: 'top', label: 'Move to top', icon: ArrowUpToLineIcon, disabled: isFirst },
    { value: 'up', label: 'Move up', icon: ArrowUpIcon, disabled: isFirst },
    { value: 'down', label: 'Move down', icon: ArrowDownIcon, disabled: isLast },
    { value: 'bottom', label: 'Move to bottom', icon: ArrowDownToLineIcon, disabled: isLast },
  ];
}

export function getTargetIndex(move: Move, index: number, itemCount: number): number {
  return { top: 0, up: index - 1, down: index + 1, bottom: itemCount - 1 }[move];
}
