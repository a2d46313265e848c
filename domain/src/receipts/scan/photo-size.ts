import { type ImageDimensions, MIN_IMAGE_SIDE_PX } from "../image-checks";

/** Twice the area at which a short receipt reads without loss, and about 1 MB as a JPEG. */
const MAX_UPLOAD_PIXEL_COUNT = 4_000_000;
/** Print is still resolved at this area. */
const SHARPNESS_SAMPLE_PIXEL_COUNT = 250_000;
/** A tenth of that area, which JavaScript decodes without a noticeable pause. It is tall, so that it crosses many rows. */
const SHARPNESS_STRIP_SIZE = { width: 80, height: 320 };

export type CropRegion = ImageDimensions & { originX: number; originY: number };

function getScaleForArea(
  { width, height }: ImageDimensions,
  pixelCount: number,
): number {
  return Math.sqrt(pixelCount / (width * height));
}

function scaleSize(
  { width, height }: ImageDimensions,
  scale: number,
): ImageDimensions {
  return {
    width: Math.round(width * scale),
    height: Math.round(height * scale),
  };
}

/** Limits the area, because a limit on the long side would make a long receipt illegible. Never enlarges. */
export function getUploadSize(size: ImageDimensions): ImageDimensions {
  const minimumScale = MIN_IMAGE_SIDE_PX / Math.min(size.width, size.height);
  const areaScale = getScaleForArea(size, MAX_UPLOAD_PIXEL_COUNT);
  return scaleSize(size, Math.min(Math.max(areaScale, minimumScale), 1));
}

export function getSharpnessSampleSize(size: ImageDimensions): ImageDimensions {
  return scaleSize(size, getScaleForArea(size, SHARPNESS_SAMPLE_PIXEL_COUNT));
}

/** Returns the centre of a sample of `size`, where the receipt is. */
export function getSharpnessStrip(size: ImageDimensions): CropRegion {
  const width = Math.min(size.width, SHARPNESS_STRIP_SIZE.width);
  const height = Math.min(size.height, SHARPNESS_STRIP_SIZE.height);
  return {
    originX: Math.floor((size.width - width) / 2),
    originY: Math.floor((size.height - height) / 2),
    width,
    height,
  };
}
