import type { ReactElement } from 'react';
import { Text } from 'react-native';

import { mergeClassNames } from '@/styles/mergeClassNames';

import type { Span } from './markdownBlocks';

interface MarkdownSpanProps {
  span: Span;
  onLinkPress: (url: string) => void;
}

/** A formatted run of text, which inherits size and color from the enclosing paragraph. */
export function MarkdownSpan({ span, onLinkPress }: MarkdownSpanProps): ReactElement {
  const { text, isBold, isItalic, isUnderlined, isStruck, isCode, linkUrl } = span;
  return (
    <Text
      role={linkUrl ? 'link' : undefined}
      onPress={linkUrl ? () => onLinkPress(linkUrl) : undefined}
      className={mergeClassNames(
        linkUrl && 'font-semibold text-accent underline',
        isBold && 'font-bold',
        isItalic && (isBold ? 'font-bold-italic' : 'font-italic'),
        isUnderlined && 'underline',
        isStruck && 'line-through',
        isCode && 'bg-background',
      )}
    >
      {text}
    </Text>
  );
}
