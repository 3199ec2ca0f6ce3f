import ArrowDownIcon from 'lucide-react-native/icons/arrow-down';
import ArrowUpIcon from 'lucide-react-native/icons/arrow-up';
import ArrowUpToLineIcon from 'lucide-react-native/icons/arrow-up-to-line';
import GripVerticalIcon from 'lucide-react-native/icons/grip-vertical';
import { type ReactElement, type ReactNode, useState } from 'react';
import { View } from 'react-native';
import DraggableFlatList, { type RenderItemParams } from 'react-native-draggable-flatlist';

import { AppText } from '@/components/common/AppText';
import { IconButton } from '@/components/common/IconButton';
import { OptionMenu } from '@/components/common/OptionMenu';
import { FilterGroupCard } from '@/components/filters/FilterGroupCard';
import { type FilterGroup, type FilterSelection, moveItem } from '@/domain/filters';
import { useServices } from '@/services';
import { CARD_GAP, PAGE_MARGIN } from '@/styles/layout';

const DRAG_HOLD_DELAY_MS = 150;
/** Exceeds Android's touch slop; a smaller distance lets the drag gesture claim scrolls. */
const DRAG_ACTIVATION_DISTANCE = 20;
/** Reanimated 4 ignores the list's rest thresholds, and the list is locked until a drop settles. */
const DROP_ANIMATION_CONFIG = { energyThreshold: 1e-4 };

interface ReorderableFilterGroupsProps {
  groups: FilterGroup[];
  selection: FilterSelection;
  onValuesChange: (groupKey: string, values: string[]) => void;
  onReorder: (groupKeys: string[]) => void;
  /** A card under the groups, which cannot be moved. */
  footer: ReactNode;
}

/** Holding a group's handle drags it; tapping the handle offers the same moves in a menu. */
export function ReorderableFilterGroups({
  groups,
  selection,
  onValuesChange,
  onReorder,
  footer,
}: ReorderableFilterGroupsProps): ReactElement {
  const { haptics } = useServices();
  const [menuGroupKey, setMenuGroupKey] = useState<string | null>(null);
  const groupKeys = groups.map(({ key }) => key);
  const menuIndex = groups.findIndex(({ key }) => key === menuGroupKey);
  const targetIndexes = { top: 0, up: menuIndex - 1, down: menuIndex + 1 };

  function renderGroup({ item, drag, isActive }: RenderItemParams<FilterGroup>): ReactElement {
    return (
      <View style={{ paddingHorizontal: PAGE_MARGIN, paddingTop: CARD_GAP }}>
        <FilterGroupCard
          group={item}
          selectedValues={selection[item.key] ?? []}
          onChange={(values) => onValuesChange(item.key, values)}
          className={isActive ? 'border-accent' : undefined}
          action={
            <IconButton
              icon={GripVerticalIcon}
              iconSize={20}
              color={isActive ? 'accent' : 'text-muted'}
              label={`${isActive ? 'Moving' : 'Move'} ${item.label}`}
              delayLongPress={DRAG_HOLD_DELAY_MS}
              onLongPress={drag}
              onPress={() => setMenuGroupKey(item.key)}
            />
          }
        />
      </View>
    );
  }

  return (
    <>
      <DraggableFlatList
        data={groups}
        keyExtractor={({ key }) => key}
        renderItem={renderGroup}
        activationDistance={DRAG_ACTIVATION_DISTANCE}
        animationConfig={DROP_ANIMATION_CONFIG}
        containerStyle={{ flex: 1 }}
        keyboardShouldPersistTaps="handled"
        onDragBegin={() => haptics.play('light')}
        onDragEnd={({ from, to }) => from !== to && onReorder(moveItem(groupKeys, from, to))}
        ListFooterComponent={
          <View className="gap-4 px-4 pb-4 pt-3">
            {footer}
            <AppText variant="caption" className="text-center">
              Hold a handle and drag, or tap it, to put the filters you use most at the top.
            </AppText>
          </View>
        }
      />
      {menuIndex >= 0 && (
        <OptionMenu
          isVisible
          title={`Move ${groups[menuIndex]?.label}`}
          options={[
            {
              value: 'top',
              label: 'Move to top',
              icon: ArrowUpToLineIcon,
              disabled: menuIndex === 0,
            },
            { value: 'up', label: 'Move up', icon: ArrowUpIcon, disabled: menuIndex === 0 },
            {
              value: 'down',
              label: 'Move down',
              icon: ArrowDownIcon,
              disabled: menuIndex === groups.length - 1,
            },
          ]}
          onSelect={(move) => onReorder(moveItem(groupKeys, menuIndex, targetIndexes[move]))}
          onClose={() => setMenuGroupKey(null)}
        />
      )}
    </>
  );
}
