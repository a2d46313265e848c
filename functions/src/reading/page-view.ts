import { range } from "es-toolkit";

import { type GrayImage, type Point, resizeGrayImage } from "./gray-image";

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

export function getPhotoPoint(
  { origin, step }: PageView,
  { x, y }: Point,
): Point {
  return {
    x: origin.x + x * step.x - y * step.y,
    y: origin.y + x * step.y + y * step.x,
  };
}

/** Interpolates bilinearly. A position outside the image takes the value of the nearest edge. */
function samplePixel(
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

/** Returns an image whose columns run down `view` from `columnTops`, in `height` steps of `pixelHeight`. */
export function sampleColumns(
  view: PageView,
  columnTops: Point[],
  pixelHeight: number,
  height: number,
): GrayImage {
  const { photo, step } = view;
  const width = columnTops.length;
  const data = new Uint8Array(width * height);
  const deltaX = -pixelHeight * step.y;
  const deltaY = pixelHeight * step.x;
  const tops = columnTops.map((top) => getPhotoPoint(view, top));
  const xs = Float64Array.from(tops, ({ x }) => x);
  const ys = Float64Array.from(tops, ({ y }) => y);
  // Row by row, because a long photo's columns do not fit the processor's cache.
  for (let row = 0; row < height; row++)
    for (let column = 0; column < width; column++)
      data[row * width + column] = samplePixel(
        photo,
        (xs[column] ?? 0) + row * deltaX,
        (ys[column] ?? 0) + row * deltaY,
      );
  return { data, width, height };
}

/** Returns `view` rotated by 180°. */
export function flipView(view: PageView): PageView {
  const { step, width, height } = view;
  return {
    ...view,
    origin: getPhotoPoint(view, { x: width - 1, y: height - 1 }),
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
  const columnTops = range(width).map((column) => ({
    x: (column + 0.5) * pixelWidth - 0.5,
    y: 0.5 * pixelHeight - 0.5,
  }));
  return sampleColumns(source, columnTops, pixelHeight, height);
}

/** Returns a view of the whole of `photo`, unrotated and unscaled. */
export function createPhotoView(photo: GrayImage): PageView {
  const { width, height } = photo;
  return { photo, origin: { x: 0, y: 0 }, step: { x: 1, y: 0 }, width, height };
}

/** Returns a view of the whole of `photo`, whose rows are the photo's columns. */
export function createSidewaysView(photo: GrayImage): PageView {
  return {
    photo,
    origin: { x: photo.width - 1, y: 0 },
    step: { x: 0, y: 1 },
    width: photo.height,
    height: photo.width,
  };
}
