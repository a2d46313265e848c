import { meanBy, median, sumBy } from "es-toolkit";

import { detectTextRegions, type TextRegion } from "./detect-text";
import type { GrayImage, Point } from "./gray-image";
import { createPhotoView, limitPixelDensity, type PageView } from "./page-view";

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
/** In pixels of the photo per pixel of the page. The recogniser's crops would alias a denser photo. */
const MAX_PIXEL_DENSITY = 1.25;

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
  view: PageView,
  surveyPixelCount: number,
): Promise<Survey> {
  const pixelCount = view.width * view.height;
  const maxScale = Math.sqrt(MAX_SURVEY_PIXEL_COUNT / pixelCount);
  const scale = Math.min(
    maxScale,
    Math.max(
      Math.sqrt(surveyPixelCount / pixelCount),
      MIN_SURVEY_SIDE / Math.min(view.width, view.height),
    ),
  );
  const axes = (await detectTextRegions(view, scale)).map(fitAxis);
  const isLegible =
    axes.filter(isLine).length >= 2 * MIN_LINE_COUNT &&
    getMedianThickness(axes) * scale >= MIN_SURVEY_THICKNESS;
  if (isLegible) return { axes, scale };
  const largerScale = Math.min(maxScale, 2 * scale);
  return {
    axes: (await detectTextRegions(view, largerScale)).map(fitAxis),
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

/**
 * Returns the part of `photo` that has text, with horizontal rows of a standard size, or null when
 * it has none. The page may be upside down.
 */
export async function straightenPage(
  photo: GrayImage,
  surveyPixelCount: number,
): Promise<PageView | null> {
  const { axes, scale: surveyScale } = await surveyText(
    createPhotoView(photo),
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
  const scale = Math.min(
    Math.sqrt(MAX_PAGE_PIXEL_COUNT / (bounds.width * bounds.height)),
    (enlargement * PAGE_MASK_THICKNESS) / thickness,
  );
  const view = {
    photo,
    origin: rotatePoint({ x: bounds.left, y: bounds.top }, angle),
    step: rotatePoint({ x: 1 / scale, y: 0 }, angle),
    width: Math.round(bounds.width * scale),
    height: Math.round(bounds.height * scale),
  };
  return limitPixelDensity(view, MAX_PIXEL_DENSITY);
}
