import { type ReactElement, type Ref, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';

import { useTextInputColors } from '@/hooks/common/useTextInputColors';
import { mergeClassNames } from '@/styles/mergeClassNames';

import { AppText } from './AppText';
import { FieldError } from './FieldError';

export interface TextFieldProps extends TextInputProps {
  label: string;
  value: string;
  hint?: string;
  error?: string;
  /** Shows a count of Unicode code points against this limit. Longer input is kept, not truncated. */
  maxCharacterCount?: number;
  inputClassName?: string;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  value,
  hint,
  error,
  maxCharacterCount,
  multiline,
  className,
  inputClassName,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const inputColors = useTextInputColors();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View className={mergeClassNames('gap-1.5', className)}>
      <View className="flex-row items-end justify-between gap-3 px-1">
        <AppText variant="label" className="shrink">
          {label}
        </AppText>
        {maxCharacterCount !== undefined && (
          <CharacterCount text={value} limit={maxCharacterCount} />
        )}
      </View>
      <TextInput
        aria-label={label}
        accessibilityHint={error ?? hint}
        value={value}
        multiline={multiline}
        textAlignVertical={multiline ? 'top' : 'center'}
        {...inputColors}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        className={mergeClassNames(
          'min-h-[52px] rounded-field border border-border-strong bg-surface px-3.5 py-3 font-regular text-[16px] text-text outline-none',
          multiline && 'max-h-64 min-h-32',
          // In the default theme, the accent color would look like an error.
          isFocused && 'border-text',
          error && 'border-danger',
          inputClassName,
        )}
        {...inputProps}
      />
      {error ? <FieldError message={error} /> : null}
      {hint ? (
        <AppText variant="caption" className="px-1">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}

function CharacterCount({ text, limit }: { text: string; limit: number }): ReactElement {
  const characterCount = Array.from(text).length;
  return (
    <AppText
      variant="caption"
      color={characterCount > limit ? 'danger' : 'text-muted'}
      className="shrink-0"
    >
      {`${characterCount.toLocaleString('en-US')} / ${limit.toLocaleString('en-US')}`}
    </AppText>
  );
}
