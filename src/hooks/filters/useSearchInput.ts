import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';

import { findRavelryUrl } from '@/domain/links';
import { collapseWhitespace } from '@/domain/text';
import { useOpenLink } from '@/hooks/links/useOpenLink';

const DEBOUNCE_DELAY_MS = 300;

export interface SearchInput {
  /** Spread into a SearchField. */
  fieldProps: {
    value: string;
    onChangeText: (text: string) => void;
    onSubmitEditing: () => void;
    onFocus: () => void;
    onBlur: () => void;
  };
  /** The normalized text, once typing has paused. */
  query: string;
  /** True while the field is focused and empty, which is when recent searches are shown. */
  isAwaitingText: boolean;
  /** Replaces the text, searches without the debounce delay, and closes the keyboard. */
  submit: (text: string) => void;
}

/** The state of a search box. A pasted or submitted Ravelry link is opened instead of searched. */
export function useSearchInput(onSubmit?: (query: string) => void): SearchInput {
  const openLink = useOpenLink();
  const [text, setText] = useState('');
  const [query, setQuery] = useState('');
  const [isFocused, setIsFocused] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setQuery(collapseWhitespace(text)), DEBOUNCE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [text]);

  // Android's back button hides the keyboard but leaves the field focused.
  useEffect(() => {
    if (!isFocused) return undefined;
    const subscription = Keyboard.addListener('keyboardDidHide', Keyboard.dismiss);
    return () => subscription.remove();
  }, [isFocused]);

  function submit(submittedText: string): void {
    Keyboard.dismiss();
    const link = findRavelryUrl(submittedText);
    const nextQuery = link ? '' : collapseWhitespace(submittedText);
    setText(nextQuery);
    setQuery(nextQuery);
    if (link) openLink(link);
    else if (nextQuery !== '') onSubmit?.(nextQuery);
  }

  function changeText(nextText: string): void {
    const isPasted = nextText.length > text.length + 1;
    if (isPasted && findRavelryUrl(nextText)) return submit(nextText);
    setText(nextText);
    if (nextText === '') setQuery('');
  }

  return {
    fieldProps: {
      value: text,
      onChangeText: changeText,
      onSubmitEditing: () => submit(text),
      onFocus: () => setIsFocused(true),
      onBlur: () => setIsFocused(false),
    },
    query,
    isAwaitingText: isFocused && text === '',
    submit,
  };
}
