import ImageOffIcon from 'lucide-react-native/icons/image-off';
import { type ReactElement, useState } from 'react';

import { mergeClassNames } from '@/styles/mergeClassNames';

import { Photo } from '../Photo';
import { Touchable } from '../Touchable';
import type { ImageBlock } from './markdownBlocks';

const INITIAL_SIZE = { width: 640, height: 480 };

/** Taller images are letterboxed, so that one cannot fill several screens. */
const MIN_ASPECT_RATIO = 0.5;

const FIXED_ASPECT_RATIO = 3 / 2;

/** A narrower image, such as a badge, is not enlarged to fill the fixed frame. */
const MIN_CROPPED_WIDTH = 320;

interface MarkdownImageProps {
  image: ImageBlock;
  hasFixedHeight?: boolean;
  onPress?: () => void;
}

/** Without `hasFixedHeight`, shows an image at its own aspect ratio and at most its pixel width. */
export function MarkdownImage({
  image,
  hasFixedHeight,
  onPress,
}: MarkdownImageProps): ReactElement {
  const [size, setSize] = useState(INITIAL_SIZE);
  const label = image.description || 'Image';
  // A press on a linked image opens the link, so there is no other way to see all of it.
  const fixedFit = image.linkUrl || size.width < MIN_CROPPED_WIDTH ? 'scale-down' : 'cover';
  const naturalStyle = {
    maxWidth: size.width,
    aspectRatio: Math.max(MIN_ASPECT_RATIO, size.width / size.height),
  };
  const photo = (
    <Photo
      uri={image.url}
      label={onPress ? undefined : label}
      placeholderIcon={ImageOffIcon}
      contentFit={hasFixedHeight ? fixedFit : 'contain'}
      onLoad={({ source: { width, height } }) => {
        if (width > 0 && height > 0) setSize({ width, height });
      }}
      className={mergeClassNames('w-full', size !== INITIAL_SIZE && 'bg-transparent')}
      style={hasFixedHeight ? { aspectRatio: FIXED_ASPECT_RATIO } : naturalStyle}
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
