import GripVerticalIcon from 'lucide-react-native/icons/grip-vertical';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import DraggableFlatList, { type RenderItemParams } from 'react-native-draggable-flatlist';

import { useServices } from '@/services';
import { CARD_GAP, PAGE_MARGIN } from '@/styles/layout';

import { IconButton } from './IconButton';
import { getMoveOptions, getTargetIndex } from './moveOptions';
import { OptionMenu } from './OptionMenu';

const DRAG_HOLD_DELAY_MS = 150;
/** Exceeds Android's touch slop; a smaller distance lets the drag gesture claim scrolls. */
const DRAG_ACTIVATION_DISTANCE = 20;
/** Reanimated 4 ignores the list's rest thresholds, and the list is locked until a drop settles. */
const DROP_ANIMATION_CONFIG = { energyThreshold: 1e-4 };

interface ReorderableListProps<Item> {
  items: Item[];
  getKey: (item: Item) => string;
  getLabel: (item: Item) => string;
  renderItem: (item: Item, handle: ReactElement, isDragged: boolean) => ReactElement;
  /** Must reorder `items` in the same render, or the dropped row jumps back. */
  onMove: (fromIndex: number, toIndex: number) => void;
  footer: ReactElement;
}

/** Holding a row's handle drags it; tapping the handle offers the same moves in a menu. */
export function ReorderableList<Item>({
  items,
  getKey,
  getLabel,
  renderItem,
  onMove,
  footer,
}: ReorderableListProps<Item>): ReactElement {
  const { haptics } = useServices();
  const [menuKey, setMenuKey] = useState<string | null>(null);
  const menuIndex = items.findIndex((item) => getKey(item) === menuKey);
  const menuItem = items[menuIndex];

  function renderRow({ item, drag, isActive }: RenderItemParams<Item>): ReactElement {
    const handle = (
      <IconButton
        icon={GripVerticalIcon}
        iconSize={20}
        color={isActive ? 'accent' : 'text-muted'}
        label={`${isActive ? 'Moving' : 'Move'} ${getLabel(item)}`}
        delayLongPress={DRAG_HOLD_DELAY_MS}
        onLongPress={drag}
        onPress={() => setMenuKey(getKey(item))}
      />
    );
    return (
      <View style={{ paddingHorizontal: PAGE_MARGIN, paddingTop: CARD_GAP }}>
        {renderItem(item, handle, isActive)}
      </View>
    );
  }

  return (
    <>
      <DraggableFlatList
        data={items}
        keyExtractor={getKey}
        renderItem={renderRow}
        activationDistance={DRAG_ACTIVATION_DISTANCE}
        animationConfig={DROP_ANIMATION_CONFIG}
        containerStyle={{ flex: 1 }}
        keyboardShouldPersistTaps="handled"
        onDragBegin={() => haptics.play('light')}
        onDragEnd={({ from, to }) => from !== to && onMove(from, to)}
        ListFooterComponent={<View className="gap-4 px-4 pb-4 pt-3">{footer}</View>}
      />
      {menuItem !== undefined && (
        <OptionMenu
          isVisible
          title={`Move ${getLabel(menuItem)}`}
          options={getMoveOptions(menuIndex, items.length)}
          onSelect={(move) => onMove(menuIndex, getTargetIndex(move, menuIndex, items.length))}
          onClose={() => setMenuKey(null)}
        />
      )}
    </>
  );
}
