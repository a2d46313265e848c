import sharp, { type Sharp } from "sharp";

/** One byte per pixel, row by row. */
export type GrayImage = { data: Uint8Array; width: number; height: number };

export type Point = { x: number; y: number };

export function openGrayImage({ data, width, height }: GrayImage): Sharp {
  // Without this, sharp processes three identical channels.
  return sharp(data, {
    raw: { width, height, channels: 1 },
  }).pipelineColourspace("b-w");
}

export async function renderGrayImage(pipeline: Sharp): Promise<GrayImage> {
  const { data, info } = await pipeline
    .toColourspace("b-w")
    .raw()
    .toBuffer({ resolveWithObject: true });
  return { data, width: info.width, height: info.height };
}

export function decodeGrayImage(bytes: Buffer): Promise<GrayImage> {
  return renderGrayImage(sharp(bytes).removeAlpha());
}

export function resizeGrayImage(
  image: GrayImage,
  width: number,
  height: number,
): Promise<GrayImage> {
  return renderGrayImage(
    openGrayImage(image).resize(
      Math.max(1, Math.round(width)),
      Math.max(1, Math.round(height)),
      { fit: "fill" },
    ),
  );
}

/** Interpolates bilinearly. A position outside the image takes the value of the nearest edge. */
export function samplePixel(
  { data, width, height }: GrayImage,
  x: number,
  y: number,
): number {
  const clampedX = Math.max(0, Math.min(width - 1.001, x));
  const clampedY = Math.max(0, Math.min(height - 1.001, y));
  const column = Math.floor(clampedX);
  const row = Math.floor(clampedY);
  const weightX = clampedX - column;
  const weightY = clampedY - row;
  const index = row * width + column;
  const upper =
    (data[index] ?? 0) * (1 - weightX) + (data[index + 1] ?? 0) * weightX;
  const lower =
    (data[index + width] ?? 0) * (1 - weightX) +
    (data[index + width + 1] ?? 0) * weightX;
  return upper * (1 - weightY) + lower * weightY;
}
