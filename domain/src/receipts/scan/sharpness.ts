import type { ImageDimensions } from "../image-checks";

/** Four bytes a pixel: red, green, blue and alpha. */
type RgbaImage = ImageDimensions & { data: Uint8Array };

/** Below every real photo that was measured, and above every one with a blur of 3 px at 1 MP. */
const MIN_SHARPNESS = 0.22;

const BYTES_PER_PIXEL = 4;
const GREEN_OFFSET = 1;

/** Divides the energy of the second derivative by that of the first, along the axis whose byte step is `stride`. */
function measureAxisSharpness(
  { width, height, data }: RgbaImage,
  stride: number,
): number {
  let curvatureEnergy = 0;
  let slopeEnergy = 0;
  for (let y = 1; y < height - 1; y += 1) {
    for (let x = 1; x < width - 1; x += 1) {
      const index = (y * width + x) * BYTES_PER_PIXEL + GREEN_OFFSET;
      const previous = data[index - stride] ?? 0;
      const current = data[index] ?? 0;
      const next = data[index + stride] ?? 0;
      curvatureEnergy += (previous - 2 * current + next) ** 2;
      slopeEnergy += (next - previous) ** 2;
    }
  }
  return slopeEnergy === 0 ? 0 : curvatureEnergy / slopeEnergy;
}

/**
 * The score depends on the width of edges and not on their contrast, so faded print is not mistaken for blur.
 * The lower axis counts, because camera shake blurs one direction only.
 */
function measureSharpness(image: RgbaImage): number {
  return Math.min(
    measureAxisSharpness(image, BYTES_PER_PIXEL),
    measureAxisSharpness(image, image.width * BYTES_PER_PIXEL),
  );
}

/** `image` must be scaled by `getSharpnessSampleSize`, because the score depends on the scale. */
export function isBlurry(image: RgbaImage): boolean {
  return measureSharpness(image) < MIN_SHARPNESS;
}
