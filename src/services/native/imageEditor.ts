import {
  ImageManipulator,
  SaveFormat,
  type ImageManipulatorContext,
  type ImageRef,
} from 'expo-image-manipulator';

import { clamp } from '@/domain/clamp';

import type { ImageEdit, ImageEditor } from '../imageEditor';

const JPEG_QUALITY = 0.85;

function roundWithin(value: number, minimum: number, maximum: number): number {
  return clamp(Math.round(value), minimum, maximum);
}

/** Releases the context afterwards: a 12-megapixel bitmap holds 48 MB of native memory. */
async function renderContext(context: ImageManipulatorContext): Promise<ImageRef> {
  try {
    return await context.renderAsync();
  } finally {
    context.release();
  }
}

function cropAndDownscale(image: ImageRef, { crop, maxLongEdge }: ImageEdit): Promise<ImageRef> {
  // Android throws if the rectangle exceeds the bitmap by a single pixel.
  const originX = roundWithin(crop.x, 0, image.width - 1);
  const originY = roundWithin(crop.y, 0, image.height - 1);
  const width = roundWithin(crop.width, 1, image.width - originX);
  const height = roundWithin(crop.height, 1, image.height - originY);
  const context = ImageManipulator.manipulate(image).crop({ originX, originY, width, height });

  const scale = maxLongEdge / Math.max(width, height);
  if (scale < 1) {
    // Both edges are given, because the platforms round a derived edge differently.
    context.resize({
      width: roundWithin(width * scale, 1, maxLongEdge),
      height: roundWithin(height * scale, 1, maxLongEdge),
    });
  }
  return renderContext(context);
}

export const imageEditor: ImageEditor = {
  async renderJpeg(image, edit) {
    // Both platforms apply the EXIF orientation while decoding. The rotation is rendered first
    // because iOS may round the rotated size down, and the crop must fit the actual size.
    const rotatedImage = await renderContext(
      ImageManipulator.manipulate(image.uri).rotate(edit.rotationDegrees),
    );
    const editedImage = await cropAndDownscale(rotatedImage, edit).finally(() =>
      rotatedImage.release(),
    );
    const { uri, width, height } = await editedImage
      .saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })
      .finally(() => editedImage.release());
    return { uri, width, height };
  },
};
