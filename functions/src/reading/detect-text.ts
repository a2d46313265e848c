import { range, sumBy } from "es-toolkit";

import type { GrayImage, Point } from "./gray-image";
import { type PageView, renderView } from "./page-view";
import { runModel, WORKER_COUNT } from "./run-model";

/** The middle and the height of the mask in one column of the detector's pixels. */
export type MaskColumn = Point & { height: number };

/**
 * The detector's mask for one run of text, in the coordinates of the view. The mask is a band along
 * the middle of the capitals, 0.55 as thick as they are high. `columns` are from left to right.
 */
export type TextRegion = { columns: MaskColumn[]; columnWidth: number };

type LogitMap = { data: Float32Array; width: number; height: number };

type Component = { columns: MaskColumn[]; meanLogit: number };

/** The model needs sides that are multiples of this. */
const SIDE_MULTIPLE = 16;
/** Bounds the runtime's memory. */
const MAX_TILE_PIXEL_COUNT = 400_000;
const TILE_OVERLAP = 32;
const MIN_TEXT_LOGIT = -0.2;
const MIN_REGION_LOGIT = 0.7;
const MIN_REGION_PIXEL_COUNT = 12;

function roundSide(length: number): number {
  return Math.max(1, Math.round(length / SIDE_MULTIPLE)) * SIDE_MULTIPLE;
}

/** Runs the detector on overlapping horizontal tiles, of which each worker gets the same number. */
async function computeLogitMap({
  data,
  width,
  height,
}: GrayImage): Promise<LogitMap> {
  const tileCount =
    WORKER_COUNT *
    Math.ceil((width * height) / MAX_TILE_PIXEL_COUNT / WORKER_COUNT);
  const stride = Math.ceil(height / tileCount / SIDE_MULTIPLE) * SIDE_MULTIPLE;
  const logits = new Float32Array(width * height);
  await Promise.all(
    range(0, height, stride).map(async (firstRow) => {
      const top = Math.max(0, firstRow - TILE_OVERLAP);
      const bottom = Math.min(height, firstRow + stride + TILE_OVERLAP);
      const output = await runModel("detector", {
        data: data.slice(top * width, bottom * width),
        width,
        height: bottom - top,
      });
      const start = (firstRow - top) * width;
      logits.set(
        output.subarray(start, start + stride * width),
        firstRow * width,
      );
    }),
  );
  return { data: logits, width, height };
}

/** Flood-fills from `startIndex`, clearing the visited pixels of the map. */
function extractComponent(
  { data, width }: LogitMap,
  startIndex: number,
): Component {
  const sumsByX = new Map<number, { ySum: number; height: number }>();
  const pendingIndexes = [startIndex];
  let logitSum = 0;
  let pixelCount = 0;
  for (
    let index = pendingIndexes.pop();
    index !== undefined;
    index = pendingIndexes.pop()
  ) {
    const logit = data[index] ?? -Infinity;
    if (logit <= MIN_TEXT_LOGIT) continue;
    data[index] = -Infinity;
    logitSum += logit;
    pixelCount++;
    const x = index % width;
    const sums = sumsByX.get(x) ?? { ySum: 0, height: 0 };
    if (sums.height === 0) sumsByX.set(x, sums);
    sums.ySum += (index - x) / width;
    sums.height++;
    if (index >= width) pendingIndexes.push(index - width);
    pendingIndexes.push(index + width);
    if (x > 0) pendingIndexes.push(index - 1);
    if (x < width - 1) pendingIndexes.push(index + 1);
  }
  return {
    columns: [...sumsByX]
      .map(([x, { ySum, height }]) => ({ x, y: ySum / height, height }))
      .sort((first, second) => first.x - second.x),
    meanLogit: logitSum / pixelCount,
  };
}

function listComponents(map: LogitMap): Component[] {
  const components: Component[] = [];
  for (let index = 0; index < map.data.length; index++)
    if ((map.data[index] ?? -Infinity) > MIN_TEXT_LOGIT)
      components.push(extractComponent(map, index));
  return components;
}

/** Finds the runs of text within about 45° of the horizontal in `view`, which the detector sees resized by `scale`. */
export async function detectTextRegions(
  view: PageView,
  scale: number,
): Promise<TextRegion[]> {
  const map = await computeLogitMap(
    await renderView(
      view,
      roundSide(view.width * scale),
      roundSide(view.height * scale),
    ),
  );
  const pixelWidth = view.width / map.width;
  const pixelHeight = view.height / map.height;
  return listComponents(map)
    .filter(
      ({ columns, meanLogit }) =>
        meanLogit >= MIN_REGION_LOGIT &&
        sumBy(columns, ({ height }) => height) >= MIN_REGION_PIXEL_COUNT,
    )
    .map(({ columns }) => ({
      columnWidth: pixelWidth,
      columns: columns.map(({ x, y, height }) => ({
        x: (x + 0.5) * pixelWidth - 0.5,
        y: (y + 0.5) * pixelHeight - 0.5,
        height: height * pixelHeight,
      })),
    }));
}
