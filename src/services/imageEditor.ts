/** A temporary image file. The dimensions are in pixels, after EXIF orientation is applied. */
export interface LocalImage {
  uri: string;
  width: number;
  height: number;
}

export interface PixelRectangle {
  x: number;
  y: number;
  width: number;
  height: number;
}

/** The steps apply in this order: rotation, crop, downscale. */
export interface ImageEdit {
  /** Clockwise. */
  rotationDegrees: 0 | 90 | 180 | 270;
  /** In the coordinates of the rotated image. It is rounded and clamped to the image's bounds. */
  crop: PixelRectangle;
  /** A smaller result is not enlarged. */
  maxLongEdge: number;
}

export interface ImageEditor {
  /** Writes a temporary JPEG without EXIF metadata; keep it with `Files.importFile`. */
  renderJpeg(image: LocalImage, edit: ImageEdit): Promise<LocalImage>;
}
