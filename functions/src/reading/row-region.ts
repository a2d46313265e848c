import type { PhotoRegion } from "@notinha/domain/reading/photo-region";
import { clamp } from "es-toolkit";

import type { BoxRow } from "./group-rows";
import { getPhotoPoint, type PageView } from "./page-view";
import { getCenterY } from "./text-box";

/** Returns the upright rectangle of the photo that contains the characters of `row`. */
export function getRowRegion(
  view: PageView,
  row: BoxRow,
  imageIndex: number,
): PhotoRegion {
  const outline = row.flatMap((box) =>
    [box.left, ...box.centerLine.map(({ x }) => x), box.right].flatMap((x) =>
      [-box.thickness, box.thickness].map((offset) =>
        getPhotoPoint(view, { x, y: getCenterY(box, x) + offset }),
      ),
    ),
  );
  const xs = outline.map(({ x }) => clamp(x / view.photo.width, 0, 1));
  const ys = outline.map(({ y }) => clamp(y / view.photo.height, 0, 1));
  const left = Math.min(...xs);
  const top = Math.min(...ys);
  return {
    imageIndex,
    left,
    top,
    width: Math.max(...xs) - left,
    height: Math.max(...ys) - top,
  };
}
