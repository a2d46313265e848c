import sharp, { type Sharp } from "sharp";

/** One byte per pixel, row by row. */
export type GrayImage = { data: Uint8Array; width: number; height: number };

export type Point = { x: number; y: number };

export function openGrayImage({ data, width, height }: GrayImage): Sharp {
  // Without this, sharp processes three identical channels.
  return sharp(data, {
    raw: { width, height, channels: 1 },
  })
    .pipelineColourspace("b-w")
    .toColourspace("b-w");
}

export async function renderGrayImage(pipeline: Sharp): Promise<GrayImage> {
  const { data, info } = await pipeline
    .raw()
    .toBuffer({ resolveWithObject: true });
  return { data, width: info.width, height: info.height };
}

/** The green channel is close to the luminance, which takes as long to compute as the image to decode. */
export function decodeGrayImage(bytes: Buffer): Promise<GrayImage> {
  return renderGrayImage(sharp(bytes).extractChannel("green"));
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
