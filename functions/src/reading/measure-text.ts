import { meanBy, median, sumBy } from "es-toolkit";

import { detectTextRegions, type TextRegion } from "./detect-text";
import type { GrayImage, Point } from "./gray-image";
import {
  createPhotoView,
  createSidewaysView,
  getPhotoPoint,
  type PageView,
} from "./page-view";

/** The direction, size and extent of a photo's text, in its pixels. */
export type TextGeometry = {
  /** In radians from the x axis, towards y. The text may run the opposite way. */
  angle: number;
  /** That of the detector's mask. */
  thickness: number;
  /** Both ends of every run of text. */
  endPoints: Point[];
};

/** A straight line fitted to a run of text, in the photo. */
type Axis = { start: Point; end: Point; length: number; thickness: number };

/** Keeps the text of a long, narrow image legible to the detector. */
const MIN_COARSE_SIDE = 352;
const MAX_COARSE_PIXEL_COUNT = 3_000_000;
/** Below this thickness in the detector's pixels, rows are missed and the detection is repeated larger. */
const MIN_COARSE_THICKNESS = 3;
const MIN_LINE_ASPECT_RATIO = 8;
const MIN_LINE_COUNT = 3;
/** About ten full rows, in mask thicknesses. The detector finds far less across sideways text. */
const MIN_RECEIPT_LINE_LENGTH = 400;

/** Fits the line by least squares. */
function fitAxis(view: PageView, { columns, columnWidth }: TextRegion): Axis {
  const centerX = meanBy(columns, ({ x }) => x);
  const centerY = meanBy(columns, ({ y }) => y);
  const slope =
    sumBy(columns, ({ x, y }) => (x - centerX) * (y - centerY)) /
      sumBy(columns, ({ x }) => (x - centerX) ** 2) || 0;
  const halfWidth = (columns.length * columnWidth) / 2;
  const getPoint = (offset: number) =>
    getPhotoPoint(view, { x: centerX + offset, y: centerY + offset * slope });
  return {
    start: getPoint(-halfWidth),
    end: getPoint(halfWidth),
    length: 2 * halfWidth * Math.hypot(1, slope),
    thickness:
      median(columns.map(({ height }) => height)) / Math.hypot(1, slope),
  };
}

function selectLines(axes: Axis[]): Axis[] {
  return axes.filter(
    ({ length, thickness }) => length > MIN_LINE_ASPECT_RATIO * thickness,
  );
}

function getMedianThickness(axes: Axis[]): number {
  return median(selectLines(axes).map(({ thickness }) => thickness));
}

/** In mask thicknesses. */
function getLineLength(axes: Axis[]): number {
  return sumBy(
    selectLines(axes),
    ({ length, thickness }) => length / thickness,
  );
}

/** Tries the photo sideways too when it has little text as it is, and returns the result with more. */
async function detectAxes(photo: GrayImage, scale: number): Promise<Axis[]> {
  const detectInView = async (view: PageView) =>
    (await detectTextRegions(view, scale)).map((region) =>
      fitAxis(view, region),
    );
  const axes = await detectInView(createPhotoView(photo));
  if (getLineLength(axes) >= MIN_RECEIPT_LINE_LENGTH) return axes;
  const sidewaysAxes = await detectInView(createSidewaysView(photo));
  return getLineLength(axes) >= getLineLength(sidewaysAxes)
    ? axes
    : sidewaysAxes;
}

async function detectLegibleAxes(
  photo: GrayImage,
  coarsePixelCount: number,
): Promise<Axis[]> {
  const pixelCount = photo.width * photo.height;
  const maxScale = Math.sqrt(MAX_COARSE_PIXEL_COUNT / pixelCount);
  const scale = Math.min(
    maxScale,
    Math.max(
      Math.sqrt(coarsePixelCount / pixelCount),
      MIN_COARSE_SIDE / Math.min(photo.width, photo.height),
    ),
  );
  const axes = await detectAxes(photo, scale);
  const isLegible =
    selectLines(axes).length >= 2 * MIN_LINE_COUNT &&
    getMedianThickness(axes) * scale >= MIN_COARSE_THICKNESS;
  return isLegible || scale === maxScale
    ? axes
    : detectAxes(photo, Math.min(maxScale, 2 * scale));
}

/** Detects text in about `coarsePixelCount` pixels. Returns null when `photo` has none. */
export async function measureText(
  photo: GrayImage,
  coarsePixelCount: number,
): Promise<TextGeometry | null> {
  const axes = await detectLegibleAxes(photo, coarsePixelCount);
  const lines = selectLines(axes);
  if (lines.length < MIN_LINE_COUNT) return null;
  return {
    angle: Math.atan2(
      sumBy(lines, ({ start, end }) => end.y - start.y),
      sumBy(lines, ({ start, end }) => end.x - start.x),
    ),
    thickness: getMedianThickness(axes),
    endPoints: axes.flatMap(({ start, end }) => [start, end]),
  };
}
