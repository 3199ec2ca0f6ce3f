import { Fragment, type ReactElement, useMemo } from 'react';
import { ScrollView, View } from 'react-native';

import { AppText } from '../AppText';
import type { Block, ImageBlock } from './markdownBlocks';
import { MarkdownImage } from './MarkdownImage';
import { MarkdownSpan } from './MarkdownSpan';
import { parseMarkdown } from './parseMarkdown';

interface MarkdownHandlers {
  /** Receives an absolute http or https URL. */
  onLinkPress: (url: string) => void;
  onImagePress?: (url: string) => void;
}

interface MarkdownOptions extends MarkdownHandlers {
  /** Crops images to one frame, so that a list does not shift when they load. */
  hasFixedImageHeight?: boolean;
}

interface MarkdownViewProps extends MarkdownOptions {
  source: string;
  /** The page that relative image paths belong to. The default is Ravelry's website. */
  imageBaseUrl?: string;
}

interface BlockOptions extends MarkdownOptions {
  isQuoted?: boolean;
}

function getImagePressHandler(
  { url, linkUrl }: ImageBlock,
  { onLinkPress, onImagePress }: MarkdownHandlers,
): (() => void) | undefined {
  if (linkUrl) return () => onLinkPress(linkUrl);
  return onImagePress && (() => onImagePress(url));
}

function renderBlock(block: Block, options: BlockOptions): ReactElement {
  switch (block.type) {
    case 'paragraph':
    case 'heading': {
      const isHeading = block.type === 'heading';
      return (
        <AppText
          role={isHeading ? 'heading' : undefined}
          variant={isHeading ? 'heading' : 'body'}
          color={options.isQuoted ? 'text-muted' : 'text'}
        >
          {block.spans.map((span, index) => (
            <MarkdownSpan key={index} span={span} onLinkPress={options.onLinkPress} />
          ))}
        </AppText>
      );
    }
    case 'image':
      return (
        <MarkdownImage
          key={block.url}
          image={block}
          hasFixedHeight={options.hasFixedImageHeight}
          onPress={getImagePressHandler(block, options)}
        />
      );
    case 'quote':
      return (
        <View className="gap-2 border-l-[3px] border-primary-tint pl-3">
          {renderBlocks(block.blocks, { ...options, isQuoted: true })}
        </View>
      );
    case 'list':
      return (
        <View role="list" className="gap-1">
          {block.items.map(({ marker, blocks }, index) => (
            <View key={index} role="listitem" className="flex-row gap-2">
              <AppText color="text-muted" className="min-w-4 text-right">
                {marker}
              </AppText>
              <View className="flex-1 gap-1">{renderBlocks(blocks, options)}</View>
            </View>
          ))}
        </View>
      );
    case 'table':
      return (
        <ScrollView horizontal contentContainerClassName="grow">
          <View className="grow">
            {block.rows.map((cells, rowIndex) => (
              <View key={rowIndex} className="flex-row border-b border-border">
                {cells.map((blocks, columnIndex) => (
                  <View key={columnIndex} className="w-24 grow py-1.5 pr-2">
                    {renderBlocks(blocks, options)}
                  </View>
                ))}
              </View>
            ))}
          </View>
        </ScrollView>
      );
    case 'rule':
      return <View className="my-1 h-px bg-border" />;
  }
}

function renderBlocks(blocks: Block[], options: BlockOptions): ReactElement[] {
  return blocks.map((block, index) => (
    <Fragment key={index}>{renderBlock(block, options)}</Fragment>
  ));
}

/** Renders members' Markdown and simple HTML as native views. */
export function MarkdownView({
  source,
  imageBaseUrl,
  ...options
}: MarkdownViewProps): ReactElement {
  const blocks = useMemo(() => parseMarkdown(source, imageBaseUrl), [source, imageBaseUrl]);
  return <View className="gap-2.5">{renderBlocks(blocks, options)}</View>;
}
