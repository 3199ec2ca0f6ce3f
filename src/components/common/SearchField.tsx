import SearchIcon from 'lucide-react-native/icons/search';
import XIcon from 'lucide-react-native/icons/x';
import type { ReactElement, Ref } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';

import { useTextInputColors } from '@/hooks/common/useTextInputColors';
import { mergeClassNames } from '@/styles/mergeClassNames';

import { Icon } from './Icon';
import { IconButton } from './IconButton';

interface SearchFieldProps extends TextInputProps {
  /** The accessible name, and the default placeholder. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  ref?: Ref<TextInput>;
}

export function SearchField({
  label,
  value,
  onChangeText,
  className,
  ...inputProps
}: SearchFieldProps): ReactElement {
  const inputColors = useTextInputColors();
  return (
    <View
      className={mergeClassNames(
        'min-h-12 flex-row items-center rounded-field border border-border bg-background pl-3.5',
        className,
      )}
    >
      <Icon icon={SearchIcon} size={20} />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onChangeText}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        {...inputColors}
        className="min-h-11 min-w-0 flex-1 px-2.5 py-2 font-regular text-[16px] text-text outline-none"
        {...inputProps}
      />
      {value !== '' && (
        <IconButton
          icon={XIcon}
          iconSize={20}
          label="Clear search"
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}
