import ChevronDownIcon from 'lucide-react-native/icons/chevron-down';
import ChevronLeftIcon from 'lucide-react-native/icons/chevron-left';
import ChevronRightIcon from 'lucide-react-native/icons/chevron-right';
import ChevronUpIcon from 'lucide-react-native/icons/chevron-up';
import RulerIcon from 'lucide-react-native/icons/ruler';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { IconButton } from '@/components/common/IconButton';
import { Touchable } from '@/components/common/Touchable';
import { stepGuideOffset, type ReadingPosition } from '@/domain/readingPositions';
import { mergeClassNames } from '@/styles/mergeClassNames';
import { MAX_BAR_FONT_SCALE } from '@/styles/layout';

import { GoToPageDialog } from './GoToPageDialog';

export const TOOLBAR_HEIGHT = 58;
const PILL_CLASS_NAME = 'flex-row rounded-full border border-border-strong bg-surface';

interface PdfToolbarProps {
  position: ReadingPosition;
  pageCount: number;
  /** Space under the toolbar, for the home indicator. */
  bottomInset: number;
  onChange: (changes: Partial<ReadingPosition>) => void;
  onGoToPage: (pageNumber: number) => void;
}

/** Floats over the document. While the guide is shown, its arrows turn the pages. */
export function PdfToolbar({
  position: { pageNumber, isGuideVisible, guideOffset },
  pageCount,
  bottomInset,
  onChange,
  onGoToPage,
}: PdfToolbarProps): ReactElement {
  const [isChoosingPage, setIsChoosingPage] = useState(false);

  function stepGuide(direction: -1 | 1): void {
    onChange({ guideOffset: stepGuideOffset(guideOffset, direction) });
  }

  return (
    <View
      pointerEvents="box-none"
      className="absolute inset-x-0 flex-row items-start justify-between gap-1 px-3"
      style={{ height: TOOLBAR_HEIGHT, bottom: bottomInset }}
    >
      <View className={mergeClassNames(PILL_CLASS_NAME, 'shrink')}>
        {isGuideVisible && (
          <IconButton
            icon={ChevronLeftIcon}
            label="Previous page"
            disabled={pageNumber === 1}
            onPress={() => onGoToPage(pageNumber - 1)}
          />
        )}
        <Touchable
          aria-label={`Page ${pageNumber} of ${pageCount}`}
          accessibilityHint="Go to another page"
          onPress={() => setIsChoosingPage(true)}
          className={mergeClassNames(
            'h-11 min-w-11 shrink items-center justify-center',
            !isGuideVisible && 'px-4',
          )}
        >
          <AppText
            variant="label"
            numberOfLines={1}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          >
            {`${pageNumber} / ${pageCount}`}
          </AppText>
        </Touchable>
        {isGuideVisible && (
          <IconButton
            icon={ChevronRightIcon}
            label="Next page"
            disabled={pageNumber === pageCount}
            onPress={() => onGoToPage(pageNumber + 1)}
          />
        )}
      </View>
      <View className={PILL_CLASS_NAME}>
        {isGuideVisible && (
          <>
            <IconButton icon={ChevronUpIcon} label="Move guide up" onPress={() => stepGuide(-1)} />
            <IconButton
              icon={ChevronDownIcon}
              label="Move guide down"
              onPress={() => stepGuide(1)}
            />
          </>
        )}
        <IconButton
          icon={RulerIcon}
          iconSize={22}
          label={isGuideVisible ? 'Hide row guide' : 'Show row guide'}
          variant={isGuideVisible ? 'tinted' : 'plain'}
          onPress={() => onChange({ isGuideVisible: !isGuideVisible })}
        />
      </View>
      {isChoosingPage && (
        <GoToPageDialog
          pageCount={pageCount}
          onGoToPage={onGoToPage}
          onClose={() => setIsChoosingPage(false)}
        />
      )}
    </View>
  );
}
