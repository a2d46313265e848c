import {
  type GrayImage,
  type Point,
  resizeGrayImage,
  samplePixel,
} from "./gray-image";

/**
 * A rotated and scaled rectangle of a photo. Its pixels are sampled on demand, because the
 * detector and the recogniser together read fewer than a rendered copy would have.
 */
export type PageView = {
  photo: GrayImage;
  /** The view's top left corner, in the photo. */
  origin: Point;
  /** One pixel to the right in the view, as a vector in the photo. */
  step: Point;
  width: number;
  height: number;
};

export function sampleView(
  { photo, origin, step }: PageView,
  x: number,
  y: number,
): number {
  return samplePixel(
    photo,
    origin.x + x * step.x - y * step.y,
    origin.y + x * step.y + y * step.x,
  );
}

/** Returns `view` rotated by 180°. */
export function flipView(view: PageView): PageView {
  const { origin, step } = view;
  const right = view.width - 1;
  const bottom = view.height - 1;
  return {
    ...view,
    origin: {
      x: origin.x + right * step.x - bottom * step.y,
      y: origin.y + right * step.y + bottom * step.x,
    },
    step: { x: -step.x, y: -step.y },
  };
}

/** Shrinks the photo to at most `pixelDensity` pixels per pixel of the view, so that sampling at that density skips none. */
export async function limitPixelDensity(
  view: PageView,
  pixelDensity: number,
): Promise<PageView> {
  const { photo, origin, step } = view;
  const scale = pixelDensity / Math.hypot(step.x, step.y);
  if (scale >= 1) return view;
  return {
    ...view,
    photo: await resizeGrayImage(
      photo,
      photo.width * scale,
      photo.height * scale,
    ),
    origin: {
      x: (origin.x + 0.5) * scale - 0.5,
      y: (origin.y + 0.5) * scale - 0.5,
    },
    step: { x: step.x * scale, y: step.y * scale },
  };
}

/** Renders the whole of `view` into an image of `width` × `height` pixels. */
export async function renderView(
  view: PageView,
  width: number,
  height: number,
): Promise<GrayImage> {
  const source = await limitPixelDensity(view, width / view.width);
  const pixelWidth = view.width / width;
  const pixelHeight = view.height / height;
  const data = new Uint8Array(width * height);
  for (let row = 0; row < height; row++)
    for (let column = 0; column < width; column++)
      data[row * width + column] = sampleView(
        source,
        (column + 0.5) * pixelWidth - 0.5,
        (row + 0.5) * pixelHeight - 0.5,
      );
  return { data, width, height };
}

/** Returns a view of the whole of `photo`, unrotated and unscaled. */
export function createPhotoView(photo: GrayImage): PageView {
  const { width, height } = photo;
  return { photo, origin: { x: 0, y: 0 }, step: { x: 1, y: 0 }, width, height };
}
