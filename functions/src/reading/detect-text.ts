import { range } from "es-toolkit";

import type { GrayImage, Point } from "./gray-image";
import { runModel, WORKER_COUNT } from "./inference-pool";
import { type PageView, renderView } from "./page-view";

/** The pixels of the detector's mask for one run of text, in the coordinates of the view. */
export type TextRegion = { points: Point[]; pixelSize: number };

type ProbabilityMap = { data: Float32Array; width: number; height: number };

/** The model needs sides that are multiples of this. */
const SIDE_MULTIPLE = 32;
/** Bounds the runtime's memory, which grows by about 250 MB per megapixel. */
const MAX_TILE_PIXEL_COUNT = 400_000;
const TILE_OVERLAP = 16;
const PIXEL_MEAN = 0.45 * 255;
const PIXEL_DEVIATION = 0.226 * 255;
const TEXT_PROBABILITY = 0.3;
const MIN_REGION_PIXEL_COUNT = 12;
const MIN_REGION_PROBABILITY = 0.5;

function roundSide(length: number): number {
  return Math.max(1, Math.round(length / SIDE_MULTIPLE)) * SIDE_MULTIPLE;
}

function normalizePixels(pixels: Uint8Array): Float32Array {
  const values = new Float32Array(pixels.length);
  for (let index = 0; index < pixels.length; index++)
    values[index] = ((pixels[index] ?? 0) - PIXEL_MEAN) / PIXEL_DEVIATION;
  return values;
}

/** Runs the detector on overlapping horizontal tiles, so that memory is bounded and all workers are busy. */
async function computeProbabilityMap({
  data,
  width,
  height,
}: GrayImage): Promise<ProbabilityMap> {
  const tileCount =
    WORKER_COUNT *
    Math.ceil((width * height) / MAX_TILE_PIXEL_COUNT / WORKER_COUNT);
  const stride = Math.ceil(height / tileCount / SIDE_MULTIPLE) * SIDE_MULTIPLE;
  const tileHeight = Math.min(height, stride + 2 * TILE_OVERLAP);
  const probabilities = new Float32Array(width * height);
  await Promise.all(
    range(0, height, stride).map(async (firstRow) => {
      const top = Math.max(
        0,
        Math.min(firstRow - TILE_OVERLAP, height - tileHeight),
      );
      const tile = normalizePixels(
        data.subarray(top * width, (top + tileHeight) * width),
      );
      const output = await runModel("detection", {
        data: tile,
        width,
        height: tileHeight,
      });
      const start = (firstRow - top) * width;
      probabilities.set(
        output.subarray(start, start + stride * width),
        firstRow * width,
      );
    }),
  );
  return { data: probabilities, width, height };
}

/** Flood-fills from `startIndex`, clearing the visited pixels of `map`. */
function takeComponent(
  { data, width }: ProbabilityMap,
  startIndex: number,
): { indexes: number[]; meanProbability: number } {
  const indexes: number[] = [];
  const pendingIndexes = [startIndex];
  let probabilitySum = 0;
  for (
    let index = pendingIndexes.pop();
    index !== undefined;
    index = pendingIndexes.pop()
  ) {
    const probability = data[index] ?? 0;
    if (probability <= TEXT_PROBABILITY) continue;
    data[index] = 0;
    probabilitySum += probability;
    indexes.push(index);
    pendingIndexes.push(index - width, index + width);
    if (index % width > 0) pendingIndexes.push(index - 1);
    if (index % width < width - 1) pendingIndexes.push(index + 1);
  }
  return { indexes, meanProbability: probabilitySum / indexes.length };
}

/** Finds the runs of text in `view`, which the detector sees resized by `scale`. */
export async function detectTextRegions(
  view: PageView,
  scale: number,
): Promise<TextRegion[]> {
  const input = await renderView(
    view,
    roundSide(view.width * scale),
    roundSide(view.height * scale),
  );
  const map = await computeProbabilityMap(input);
  const pixelWidth = view.width / map.width;
  const pixelHeight = view.height / map.height;
  const regions: TextRegion[] = [];
  for (let startIndex = 0; startIndex < map.data.length; startIndex++) {
    if ((map.data[startIndex] ?? 0) <= TEXT_PROBABILITY) continue;
    const { indexes, meanProbability } = takeComponent(map, startIndex);
    if (
      indexes.length < MIN_REGION_PIXEL_COUNT ||
      meanProbability < MIN_REGION_PROBABILITY
    )
      continue;
    const points = indexes.map((index) => ({
      x: ((index % map.width) + 0.5) * pixelWidth - 0.5,
      y: (Math.floor(index / map.width) + 0.5) * pixelHeight - 0.5,
    }));
    regions.push({ points, pixelSize: Math.sqrt(pixelWidth * pixelHeight) });
  }
  return regions;
}
