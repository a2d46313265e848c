import { meanBy, median, sumBy } from "es-toolkit";

import { detectTextRegions, type TextRegion } from "./detect-text";
import {
  type GrayImage,
  type Point,
  resizeGrayImage,
  samplePixel,
} from "./gray-image";

/** The thickness of the detector's mask on a straightened page, which is about half a row's height. */
const PAGE_MASK_THICKNESS = 16;

/** A region's principal axis. `angle` is in radians from the x axis, towards y. */
type Axis = { center: Point; angle: number; length: number; thickness: number };

type Survey = { axes: Axis[]; scale: number };

type Bounds = { left: number; top: number; width: number; height: number };

/** Keeps the text of a long, narrow image legible to the detector. */
const MIN_SURVEY_SIDE = 352;
const MAX_SURVEY_PIXEL_COUNT = 3_000_000;
/** Below this thickness in the detector's pixels, the survey misses rows and is repeated larger. */
const MIN_SURVEY_THICKNESS = 3;
/** The survey overestimates thinner text, by up to 45% on real photos, so such a page is enlarged more. */
const MIN_RELIABLE_THICKNESS = 5.6;
const SMALL_TEXT_ENLARGEMENT = 1.3;
const MIN_LINE_ASPECT_RATIO = 6;
const MIN_LINE_COUNT = 3;
/** In mask thicknesses. */
const PAGE_MARGIN = 6;
const MAX_PAGE_PIXEL_COUNT = 24_000_000;

function fitAxis({ points, pixelSize }: TextRegion): Axis {
  const center = {
    x: meanBy(points, ({ x }) => x),
    y: meanBy(points, ({ y }) => y),
  };
  const varianceX = meanBy(points, ({ x }) => (x - center.x) ** 2);
  const varianceY = meanBy(points, ({ y }) => (y - center.y) ** 2);
  const covariance = meanBy(
    points,
    ({ x, y }) => (x - center.x) * (y - center.y),
  );
  const majorVariance =
    (varianceX + varianceY) / 2 +
    Math.hypot((varianceX - varianceY) / 2, covariance);
  // A uniform bar of length L has variance L² / 12.
  const length = Math.sqrt(12 * majorVariance);
  return {
    center,
    angle: Math.atan2(2 * covariance, varianceX - varianceY) / 2,
    length,
    thickness: (points.length * pixelSize ** 2) / length,
  };
}

function isLine(axis: Axis): boolean {
  return axis.length > MIN_LINE_ASPECT_RATIO * axis.thickness;
}

function getMedianThickness(axes: Axis[]): number {
  return median(axes.filter(isLine).map((axis) => axis.thickness));
}

/** Detects text at a low resolution, which is enough to find its direction, size and extent. */
async function surveyText(
  image: GrayImage,
  surveyPixelCount: number,
): Promise<Survey> {
  const pixelCount = image.width * image.height;
  const maxScale = Math.sqrt(MAX_SURVEY_PIXEL_COUNT / pixelCount);
  const scale = Math.min(
    maxScale,
    Math.max(
      Math.sqrt(surveyPixelCount / pixelCount),
      MIN_SURVEY_SIDE / Math.min(image.width, image.height),
    ),
  );
  const axes = (await detectTextRegions(image, scale)).map(fitAxis);
  const isLegible =
    axes.filter(isLine).length >= 2 * MIN_LINE_COUNT &&
    getMedianThickness(axes) * scale >= MIN_SURVEY_THICKNESS;
  if (isLegible) return { axes, scale };
  const largerScale = Math.min(maxScale, 2 * scale);
  return {
    axes: (await detectTextRegions(image, largerScale)).map(fitAxis),
    scale: largerScale,
  };
}

/** Averages doubled angles, because an axis at 89° is almost parallel to one at -89°. */
function getMeanAngle(lines: Axis[]): number {
  const sine = sumBy(
    lines,
    ({ angle, length }) => length * Math.sin(2 * angle),
  );
  const cosine = sumBy(
    lines,
    ({ angle, length }) => length * Math.cos(2 * angle),
  );
  return Math.atan2(sine, cosine) / 2;
}

function rotatePoint({ x, y }: Point, angle: number): Point {
  return {
    x: x * Math.cos(angle) - y * Math.sin(angle),
    y: x * Math.sin(angle) + y * Math.cos(angle),
  };
}

function getBounds(points: Point[], margin: number): Bounds {
  const left = Math.min(...points.map(({ x }) => x)) - margin;
  const top = Math.min(...points.map(({ y }) => y)) - margin;
  return {
    left,
    top,
    width: Math.max(...points.map(({ x }) => x)) + margin - left,
    height: Math.max(...points.map(({ y }) => y)) + margin - top,
  };
}

function listEndPoints({ center, angle, length }: Axis): Point[] {
  const offset = rotatePoint({ x: length / 2, y: 0 }, angle);
  return [-1, 1].map((sign) => ({
    x: center.x + sign * offset.x,
    y: center.y + sign * offset.y,
  }));
}

/** Samples `bounds`, given in a frame that is rotated by `angle` relative to `image`. */
function extractRotated(
  image: GrayImage,
  angle: number,
  bounds: Bounds,
): GrayImage {
  const width = Math.round(bounds.width);
  const height = Math.round(bounds.height);
  const data = new Uint8Array(width * height);
  const step = rotatePoint({ x: 1, y: 0 }, angle);
  for (let row = 0; row < height; row++) {
    const start = rotatePoint({ x: bounds.left, y: bounds.top + row }, angle);
    for (let column = 0; column < width; column++) {
      data[row * width + column] = samplePixel(
        image,
        start.x + column * step.x,
        start.y + column * step.y,
      );
    }
  }
  return { data, width, height };
}

/**
 * Returns the part of `photo` that has text, with horizontal rows of a standard size, or null when
 * it has none. The page may be upside down.
 */
export async function straightenPage(
  photo: GrayImage,
  surveyPixelCount: number,
): Promise<GrayImage | null> {
  const { axes, scale: surveyScale } = await surveyText(
    photo,
    surveyPixelCount,
  );
  const lines = axes.filter(isLine);
  if (lines.length < MIN_LINE_COUNT) return null;
  const angle = getMeanAngle(lines);
  const thickness = getMedianThickness(axes);
  const enlargement =
    thickness * surveyScale < MIN_RELIABLE_THICKNESS
      ? SMALL_TEXT_ENLARGEMENT
      : 1;
  const endPoints = axes
    .flatMap(listEndPoints)
    .map((point) => rotatePoint(point, -angle));
  const bounds = getBounds(endPoints, PAGE_MARGIN * thickness);
  const maxScale = Math.sqrt(
    MAX_PAGE_PIXEL_COUNT /
      Math.max(photo.width * photo.height, bounds.width * bounds.height),
  );
  const scale = Math.min(
    maxScale,
    (enlargement * PAGE_MASK_THICKNESS) / thickness,
  );
  const scaledPhoto = await resizeGrayImage(
    photo,
    photo.width * scale,
    photo.height * scale,
  );
  return extractRotated(scaledPhoto, angle, {
    left: bounds.left * scale,
    top: bounds.top * scale,
    width: bounds.width * scale,
    height: bounds.height * scale,
  });
}
