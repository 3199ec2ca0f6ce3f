import ArrowDownIcon from 'lucide-react-native/icons/arrow-down';
import ArrowLeftIcon from 'lucide-react-native/icons/arrow-left';
import ArrowRightIcon from 'lucide-react-native/icons/arrow-right';
import ArrowUpIcon from 'lucide-react-native/icons/arrow-up';
import MoveIcon from 'lucide-react-native/icons/move';
import RotateCwSquareIcon from 'lucide-react-native/icons/rotate-cw-square';
import ZoomInIcon from 'lucide-react-native/icons/zoom-in';
import ZoomOutIcon from 'lucide-react-native/icons/zoom-out';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { IconButton } from '@/components/common/IconButton';
import { Touchable } from '@/components/common/Touchable';
import type { CropEditor } from '@/hooks/projects/useCropEditor';
import { MAX_BAR_FONT_SCALE } from '@/styles/layout';
import { mergeClassNames } from '@/styles/mergeClassNames';

const SHAPES = [
  { label: 'Free', isSquare: false },
  { label: 'Square', isSquare: true },
];

export function CropTools({ editor }: { editor: CropEditor }): ReactElement {
  const [hasStepButtons, setHasStepButtons] = useState(false);
  // The alternative to dragging and pinching.
  const stepButtons = [
    { label: 'Zoom out', icon: ZoomOutIcon, onPress: () => editor.zoom(-1) },
    { label: 'Move crop left', icon: ArrowLeftIcon, onPress: () => editor.move({ x: -1, y: 0 }) },
    { label: 'Move crop up', icon: ArrowUpIcon, onPress: () => editor.move({ x: 0, y: -1 }) },
    { label: 'Move crop down', icon: ArrowDownIcon, onPress: () => editor.move({ x: 0, y: 1 }) },
    { label: 'Move crop right', icon: ArrowRightIcon, onPress: () => editor.move({ x: 1, y: 0 }) },
    { label: 'Zoom in', icon: ZoomInIcon, onPress: () => editor.zoom(1) },
  ];
  return (
    <>
      {hasStepButtons && (
        <View className="flex-row justify-between">
          {stepButtons.map((button) => (
            <IconButton key={button.label} color="on-media" {...button} />
          ))}
        </View>
      )}
      <View className="flex-row items-center justify-between">
        <IconButton
          icon={RotateCwSquareIcon}
          label="Rotate"
          color="on-media"
          onPress={editor.rotate}
        />
        <View
          role="radiogroup"
          aria-label="Crop shape"
          className="flex-row rounded-full border border-border-strong"
        >
          {SHAPES.map(({ label, isSquare }) => {
            const isSelected = isSquare === editor.model.isSquare;
            return (
              <Touchable
                key={label}
                role="radio"
                aria-label={label}
                aria-checked={isSelected}
                onPress={() => editor.setIsSquare(isSquare)}
                className={mergeClassNames(
                  'min-h-11 min-w-[84px] items-center justify-center rounded-full px-3',
                  isSelected && 'bg-primary-tint',
                )}
              >
                <AppText
                  variant="label"
                  color={isSelected ? 'on-tint' : 'on-media'}
                  maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
                >
                  {label}
                </AppText>
              </Touchable>
            );
          })}
        </View>
        <IconButton
          icon={MoveIcon}
          label="Move and zoom buttons"
          aria-expanded={hasStepButtons}
          variant={hasStepButtons ? 'tinted' : 'media'}
          onPress={() => setHasStepButtons(!hasStepButtons)}
        />
      </View>
    </>
  );
}
