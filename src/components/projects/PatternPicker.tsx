import SearchXIcon from 'lucide-react-native/icons/search-x';
import { useCallback, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useDebounce } from 'use-debounce';

import type { Schemas } from '@/api/client';
import { EmptyState } from '@/components/common/EmptyState';
import { ModalFrame } from '@/components/common/ModalFrame';
import { SearchField } from '@/components/common/SearchField';
import { SheetHeader } from '@/components/common/SheetHeader';
import { PatternResults } from '@/components/patterns/PatternResults';
import { toProjectCraft } from '@/domain/patternText';
import type { LinkedPattern } from '@/domain/projectForm';
import { collapseWhitespace } from '@/domain/text';

const TITLE = 'Link a pattern';
const DEBOUNCE_DELAY_MS = 300;

interface PatternPickerProps {
  isVisible: boolean;
  onSelect: (pattern: LinkedPattern) => void;
  onClose: () => void;
}

export function PatternPicker({ isVisible, onSelect, onClose }: PatternPickerProps): ReactElement {
  const [text, setText] = useState('');
  const [query] = useDebounce(collapseWhitespace(text), DEBOUNCE_DELAY_MS);

  const selectPattern = useCallback(
    ({ id, name, craft }: Schemas['PatternSummary']) => {
      onSelect({ patternId: id, patternName: name, craft: toProjectCraft(craft) });
      onClose();
    },
    [onSelect, onClose],
  );

  return (
    <ModalFrame isVisible={isVisible} label={TITLE} onClose={onClose} className="pt-6">
      <View className="w-full max-w-content flex-1 overflow-hidden rounded-t-sheet bg-background">
        <View className="border-b border-border bg-surface">
          <SheetHeader title={TITLE} onClose={onClose} />
          <View className="px-4 pb-3">
            <SearchField
              label="Search for a pattern"
              value={text}
              onChangeText={setText}
              autoFocus
            />
          </View>
        </View>
        <PatternResults
          search={{ query }}
          hasFavoriteButtons={false}
          onPatternPress={selectPattern}
          emptyState={
            <EmptyState
              icon={SearchXIcon}
              title="No patterns match"
              message="Try the pattern’s name or its designer."
              action={{ label: 'Clear the search', onPress: () => setText('') }}
            />
          }
        />
      </View>
    </ModalFrame>
  );
}
