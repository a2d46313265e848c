import { ImageManipulator, SaveFormat } from "expo-image-manipulator";

import type { JpegOptions } from "./types";

export async function convertToJpeg(
  uri: string,
  { getOutputSize, getCropRegion, quality }: JpegOptions,
): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  const original = await context.renderAsync();
  const { width, height } = original;
  const outputSize = getOutputSize({ width, height });
  context.resize(outputSize);
  if (getCropRegion) context.crop(getCropRegion(outputSize));
  const resized = await context.renderAsync();
  try {
    const file = await resized.saveAsync({
      format: SaveFormat.JPEG,
      compress: quality,
    });
    return file.uri;
  } finally {
    // A 12 MP bitmap holds 48 MB of native memory, which garbage collection frees too late for a dozen photos.
    [resized, original, context].forEach((reference) => reference.release());
  }
}
