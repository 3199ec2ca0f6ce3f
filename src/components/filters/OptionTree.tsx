import ChevronDownIcon from 'lucide-react-native/icons/chevron-down';
import ChevronUpIcon from 'lucide-react-native/icons/chevron-up';
import SquareIcon from 'lucide-react-native/icons/square';
import SquareCheckIcon from 'lucide-react-native/icons/square-check';
import { type ReactElement, useMemo, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { IconButton } from '@/components/common/IconButton';
import { ListRow } from '@/components/common/ListRow';
import { SearchField } from '@/components/common/SearchField';
import {
  flattenOptions,
  MAX_SELECTED_VALUE_COUNT,
  type OptionNode,
  toggleValue,
} from '@/domain/filters';
import { createTextMatcher } from '@/domain/textSearch';
import { mergeClassNames } from '@/styles/mergeClassNames';

import type { OptionListProps } from './OptionChips';

const INDENT_PER_LEVEL = 20;
/** Keeps the sheet from resizing with every keystroke. */
const MIN_SHARE_OF_WINDOW_HEIGHT = 0.6;

function getAncestorValues(nodes: readonly OptionNode[], values: readonly string[]): string[] {
  return nodes
    .filter(({ option }) => values.includes(option.value))
    .flatMap(({ ancestors }) => ancestors.map(({ value }) => value));
}

/** A searchable tree of checkboxes. The branches that hold a selected value start expanded. */
export function OptionTree({ options, selectedValues, onChange }: OptionListProps): ReactElement {
  const nodes = useMemo(() => flattenOptions(options), [options]);
  const [searchText, setSearchText] = useState('');
  const [expandedValues, setExpandedValues] = useState(() =>
    getAncestorValues(nodes, selectedValues),
  );
  const { height: windowHeight } = useWindowDimensions();

  const isSearching = searchText.trim() !== '';
  const matchesSearch = createTextMatcher(searchText);
  const visibleNodes = nodes.filter(({ option, ancestors }) =>
    isSearching
      ? matchesSearch(option.label)
      : ancestors.every(({ value }) => expandedValues.includes(value)),
  );

  function renderNode({ option, ancestors }: OptionNode): ReactElement {
    const { value, label, children } = option;
    const isSelected = selectedValues.includes(value);
    const isExpanded = expandedValues.includes(value);
    const path = ancestors.map((ancestor) => ancestor.label).join(' › ');
    return (
      <View
        key={`${path}/${value}`}
        className={mergeClassNames(
          'flex-row items-center rounded-field pl-2',
          isSelected && 'bg-primary-soft',
        )}
        style={{ marginLeft: isSearching ? 0 : ancestors.length * INDENT_PER_LEVEL }}
      >
        <ListRow
          role="checkbox"
          aria-checked={isSelected}
          title={label}
          subtitle={isSearching ? path : undefined}
          leading={
            <Icon
              icon={isSelected ? SquareCheckIcon : SquareIcon}
              size={22}
              color={isSelected ? 'accent' : 'text-muted'}
            />
          }
          trailing={null}
          disabled={!isSelected && selectedValues.length >= MAX_SELECTED_VALUE_COUNT}
          className="flex-1"
          onPress={() => onChange(toggleValue(selectedValues, value))}
        />
        {!isSearching && children?.length ? (
          <IconButton
            icon={isExpanded ? ChevronUpIcon : ChevronDownIcon}
            iconSize={20}
            label={`${isExpanded ? 'Collapse' : 'Expand'} ${label}`}
            className="w-16"
            onPress={() => setExpandedValues(toggleValue(expandedValues, value))}
          />
        ) : null}
      </View>
    );
  }

  return (
    <View className="gap-0.5" style={{ minHeight: windowHeight * MIN_SHARE_OF_WINDOW_HEIGHT }}>
      <SearchField
        label="Search this list"
        value={searchText}
        onChangeText={setSearchText}
        className="mb-2"
      />
      {visibleNodes.map(renderNode)}
      {visibleNodes.length === 0 && (
        <AppText variant="secondary" className="py-6 text-center">
          Nothing has that name. Try another word.
        </AppText>
      )}
    </View>
  );
}
