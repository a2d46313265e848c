import { getLatitude, projectCoordinates } from "./projection";
import {
  createClusterMarker,
  createPinMarker,
  type StoreMarker,
} from "./store-marker";
import type { StorePin } from "./store-pins";

/** At lower zoom levels few names fit, and a lone one would read as a selection. */
const MIN_ZOOM_FOR_NAMES = 13;
/** Points between a displaced marker and the highlighted one, which absorb the projection's rounding error. */
const DISPLACEMENT_GAP = 1;

export type MarkerSize = { width: number; height: number };

type Viewport = {
  zoom: number;
  /** Returns a marker's size in points. */
  getSize: (marker: StoreMarker) => MarkerSize;
};

/** A marker and its bounds in projected points. */
type MarkerBox = {
  marker: StoreMarker;
  left: number;
  right: number;
  top: number;
  bottom: number;
};

export function getMarkerAnchor({ pin }: StoreMarker): "bottom" | "center" {
  return pin ? "bottom" : "center";
}

function createBox(
  marker: StoreMarker,
  { zoom, getSize }: Viewport,
): MarkerBox {
  const { x, y } = projectCoordinates(marker, zoom);
  const { width, height } = getSize(marker);
  const bottom = getMarkerAnchor(marker) === "bottom" ? y : y + height / 2;
  const left = x - width / 2;
  return { marker, left, right: left + width, top: bottom - height, bottom };
}

function isOverlapping(first: MarkerBox, second: MarkerBox): boolean {
  return (
    first.left < second.right &&
    second.left < first.right &&
    first.top < second.bottom &&
    second.top < first.bottom
  );
}

/** Moves `box` above or below `obstacle`, whichever is nearer. */
function displaceBox(
  box: MarkerBox,
  obstacle: MarkerBox,
  viewport: Viewport,
): MarkerBox {
  const upwardDistance = box.bottom - obstacle.top + DISPLACEMENT_GAP;
  const downwardDistance = obstacle.bottom - box.top + DISPLACEMENT_GAP;
  const offset =
    upwardDistance < downwardDistance ? -upwardDistance : downwardDistance;
  const { y } = projectCoordinates(box.marker, viewport.zoom);
  const lat = getLatitude(y + offset, viewport.zoom);
  return createBox({ ...box.marker, lat, isDisplaced: true }, viewport);
}

/** Returns boxes for `markers` that overlap neither each other nor `obstacle`. */
function resolveOverlaps(
  markers: StoreMarker[],
  obstacle: MarkerBox | null,
  viewport: Viewport,
): MarkerBox[] {
  const boxes: MarkerBox[] = [];

  function insertMarker(marker: StoreMarker): void {
    let box = createBox(marker, viewport);
    if (obstacle && isOverlapping(box, obstacle))
      box = displaceBox(box, obstacle, viewport);
    const overlappedBox = boxes.find((other) => isOverlapping(box, other));
    if (!overlappedBox) {
      boxes.push(box);
      return;
    }
    // The cluster has a new location and size, so it can overlap another marker.
    boxes.splice(boxes.indexOf(overlappedBox), 1);
    insertMarker(
      createClusterMarker([...overlappedBox.marker.pins, ...marker.pins]),
    );
  }

  markers.forEach(insertMarker);
  return boxes;
}

/** A level says little without its store's name, so it gets one at any zoom level. */
function canShowName({ pin }: StoreMarker, { zoom }: Viewport): boolean {
  return (
    pin?.price === null &&
    (pin.store.level !== null || zoom >= MIN_ZOOM_FOR_NAMES)
  );
}

/** Shows the name of each store without a price whose wider marker overlaps no other. */
function addNames(boxes: MarkerBox[], viewport: Viewport): MarkerBox[] {
  const namedBoxes = [...boxes];
  for (const [index, box] of boxes.entries()) {
    if (!canShowName(box.marker, viewport)) continue;
    const namedBox = createBox({ ...box.marker, showsName: true }, viewport);
    const hasRoom = namedBoxes.every(
      (other) => other === box || !isOverlapping(namedBox, other),
    );
    if (hasRoom) namedBoxes[index] = namedBox;
  }
  return namedBoxes;
}

/** Returns markers that do not overlap: `highlightedPin` alone at its location, and `markers` merged or displaced around it. */
export function layOutMarkers(
  markers: StoreMarker[],
  highlightedPin: StorePin | null,
  viewport: Viewport,
): StoreMarker[] {
  const highlightedBox =
    highlightedPin &&
    createBox(
      { ...createPinMarker(highlightedPin), showsName: !highlightedPin.price },
      viewport,
    );
  const boxes = resolveOverlaps(markers, highlightedBox, viewport);
  if (highlightedBox) boxes.push(highlightedBox);
  return addNames(boxes, viewport).map(({ marker }) => marker);
}
