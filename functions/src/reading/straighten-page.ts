import type { GrayImage, Point } from "./gray-image";
import type { TextGeometry } from "./measure-text";
import { limitPixelDensity, type PageView } from "./page-view";

type Bounds = { left: number; top: number; right: number; bottom: number };

/** The thickness of the detector's mask on a straightened page. */
const PAGE_MASK_THICKNESS = 16;
/** In mask thicknesses. */
const PAGE_MARGIN = 9;
const MAX_PAGE_PIXEL_COUNT = 48_000_000;
/** In pixels of the photo per pixel of the page. The recogniser's crops would alias a denser photo. */
const MAX_PIXEL_DENSITY = 1;

function rotatePoint({ x, y }: Point, angle: number): Point {
  return {
    x: x * Math.cos(angle) - y * Math.sin(angle),
    y: x * Math.sin(angle) + y * Math.cos(angle),
  };
}

function getBounds(points: Point[], margin: number): Bounds {
  const xs = points.map(({ x }) => x);
  const ys = points.map(({ y }) => y);
  return {
    left: Math.min(...xs) - margin,
    top: Math.min(...ys) - margin,
    right: Math.max(...xs) + margin,
    bottom: Math.max(...ys) + margin,
  };
}

function listCorners({ width, height }: GrayImage): Point[] {
  return [0, width].flatMap((x) => [0, height].map((y) => ({ x, y })));
}

/** Returns the part of `photo` that has text, with horizontal rows of a standard size. It may be upside down. */
export function straightenPage(
  photo: GrayImage,
  { angle, thickness, endPoints }: TextGeometry,
): Promise<PageView> {
  const straightenPoint = (point: Point) => rotatePoint(point, -angle);
  const textBounds = getBounds(
    endPoints.map(straightenPoint),
    PAGE_MARGIN * thickness,
  );
  const photoBounds = getBounds(listCorners(photo).map(straightenPoint), 0);
  const left = Math.max(textBounds.left, photoBounds.left);
  const top = Math.max(textBounds.top, photoBounds.top);
  const width = Math.min(textBounds.right, photoBounds.right) - left;
  const height = Math.min(textBounds.bottom, photoBounds.bottom) - top;
  const scale = Math.min(
    Math.sqrt(MAX_PAGE_PIXEL_COUNT / (width * height)),
    PAGE_MASK_THICKNESS / thickness,
  );
  const view = {
    photo,
    origin: rotatePoint({ x: left, y: top }, angle),
    step: rotatePoint({ x: 1 / scale, y: 0 }, angle),
    width: Math.round(width * scale),
    height: Math.round(height * scale),
  };
  return limitPixelDensity(view, MAX_PIXEL_DENSITY);
}
