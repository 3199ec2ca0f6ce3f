import ImageOffIcon from 'lucide-react-native/icons/image-off';
import { type ReactElement, useState } from 'react';

import { mergeClassNames } from '@/styles/mergeClassNames';

import { Photo } from '../Photo';
import { Touchable } from '../Touchable';
import type { ImageBlock } from './markdownBlocks';

const INITIAL_SIZE = { width: 640, height: 480 };

/** Taller images are letterboxed, so that one cannot fill several screens. */
const MIN_ASPECT_RATIO = 0.5;

/** Sizes by URL, so that a recycled list cell does not change height a second time. */
const loadedSizes = new Map<string, typeof INITIAL_SIZE>();

interface MarkdownImageProps {
  image: ImageBlock;
  onPress?: () => void;
}

/** Shows an image at its own aspect ratio, never wider than its pixel width. */
export function MarkdownImage({ image, onPress }: MarkdownImageProps): ReactElement {
  const [size, setSize] = useState(loadedSizes.get(image.url) ?? INITIAL_SIZE);
  const label = image.description || 'Image';
  const photo = (
    <Photo
      uri={image.url}
      label={onPress ? undefined : label}
      placeholderIcon={ImageOffIcon}
      contentFit="contain"
      onLoad={({ source: { width, height } }) => {
        if (width <= 0 || height <= 0) return;
        loadedSizes.set(image.url, { width, height });
        setSize({ width, height });
      }}
      className={mergeClassNames('w-full', size !== INITIAL_SIZE && 'bg-transparent')}
      style={{
        maxWidth: size.width,
        aspectRatio: Math.max(MIN_ASPECT_RATIO, size.width / size.height),
      }}
    />
  );
  if (!onPress) return photo;
  return (
    <Touchable
      role={image.linkUrl ? 'link' : 'button'}
      aria-label={label}
      onPress={onPress}
      className="min-h-11 justify-center"
    >
      {photo}
    </Touchable>
  );
}
