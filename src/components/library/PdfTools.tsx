import ChevronDownIcon from 'lucide-react-native/icons/chevron-down';
import ChevronUpIcon from 'lucide-react-native/icons/chevron-up';
import RulerIcon from 'lucide-react-native/icons/ruler';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { IconButton } from '@/components/common/IconButton';
import { Touchable } from '@/components/common/Touchable';
import type { ReadingPosition } from '@/domain/readingPositions';
import { MAX_BAR_FONT_SCALE } from '@/styles/layout';

import { GoToPageDialog } from './GoToPageDialog';
import { GUIDE_HEIGHT, RowGuide } from './RowGuide';

/** About one line of text or one chart row, in viewer widths. */
const GUIDE_STEP = 0.025;
export const TOOLBAR_HEIGHT = 58;

interface PdfToolsProps {
  position: ReadingPosition;
  pageCount: number;
  /** Space under the toolbar, for the home indicator. */
  bottomInset: number;
  onChange: (changes: Partial<ReadingPosition>) => void;
  onGoToPage: (pageNumber: number) => void;
}

/** The row guide and the toolbar, laid over the document. */
export function PdfTools({
  position: { pageNumber, isGuideVisible, guideOffset },
  pageCount,
  bottomInset,
  onChange,
  onGoToPage,
}: PdfToolsProps): ReactElement {
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const [isChoosingPage, setIsChoosingPage] = useState(false);
  const maxTop = Math.max(0, height - GUIDE_HEIGHT - TOOLBAR_HEIGHT - bottomInset);
  const clampTop = (top: number): number => Math.min(Math.max(top, 0), maxTop);
  const guideTop = clampTop(guideOffset * width - GUIDE_HEIGHT / 2);

  function moveGuide(top: number): void {
    onChange({ guideOffset: (clampTop(top) + GUIDE_HEIGHT / 2) / width });
  }

  function stepGuide(direction: -1 | 1): void {
    moveGuide(guideTop + direction * GUIDE_STEP * width);
  }

  return (
    <View
      testID="pdf-tools"
      pointerEvents="box-none"
      className="absolute inset-0 justify-end"
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
    >
      {isGuideVisible && width > 0 && (
        <RowGuide top={guideTop} maxTop={maxTop} onMove={moveGuide} onStep={stepGuide} />
      )}
      <View
        pointerEvents="box-none"
        className="flex-row items-start justify-between px-3"
        style={{ height: TOOLBAR_HEIGHT, marginBottom: bottomInset }}
      >
        <Touchable
          aria-label={`Page ${pageNumber} of ${pageCount}`}
          accessibilityHint="Go to another page"
          onPress={() => setIsChoosingPage(true)}
          className="h-[46px] justify-center rounded-full border border-border-strong bg-surface px-4"
        >
          <AppText variant="label" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
            {`${pageNumber} / ${pageCount}`}
          </AppText>
        </Touchable>
        <View className="flex-row rounded-full border border-border-strong bg-surface">
          {isGuideVisible && width > 0 && (
            <>
              <IconButton
                icon={ChevronUpIcon}
                label="Move guide up"
                onPress={() => stepGuide(-1)}
              />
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
