import fc from "fast-check";

import { buildPin, MAP_CENTER } from "@/test/support/map-factories";

import { layOutMarkers, type MarkerSize } from "../marker-layout";
import { createPinIndex, listVisibleMarkers } from "../pin-clusters";
import { getZoom, projectCoordinates } from "../projection";
import { createRegion } from "../region";
import { createPinMarker, type StoreMarker } from "../store-marker";
import type { StorePin } from "../store-pins";

const VIEW_WIDTH = 390;
const PROPERTY_OPTIONS = { seed: 1, numRuns: 200 };

type Scene = { highlightedPin: StorePin; pins: StorePin[]; radiusKm: number };

/** As on screen, a marker grows with a crown, a count or a name. */
function getSize({ pin, pins, showsName }: StoreMarker): MarkerSize {
  const isCheapest = pin?.price?.level === "cheapest";
  const countWidth = pins.length > 1 ? 20 + 8 * String(pins.length).length : 0;
  return {
    width: (isCheapest ? 100 : 60) + countWidth + (showsName ? 120 : 0),
    height: isCheapest ? 50 : 42,
  };
}

/** Up to 80 stores inside a view of 0.1 to 20 km, with or without prices. */
const sceneArbitrary = fc
  .record({
    radiusKm: fc.integer({ min: 1, max: 200 }).map((value) => value / 10),
    hasPrices: fc.boolean(),
    offsets: fc.array(
      fc.tuple(
        fc.integer({ min: -100, max: 100 }),
        fc.integer({ min: -100, max: 100 }),
      ),
      { maxLength: 80, size: "max" },
    ),
  })
  .map(({ radiusKm, hasPrices, offsets }): Scene => {
    const step = createRegion(MAP_CENTER, radiusKm).latDelta / 200;
    const price = { unitPriceCents: 499, level: "low" } as const;
    const cheapestPrice = { unitPriceCents: 479, level: "cheapest" } as const;
    return {
      radiusKm,
      highlightedPin: buildPin(0, 0, hasPrices ? cheapestPrice : null),
      pins: offsets.map(([row, column]) =>
        buildPin(row * step, column * step, hasPrices ? price : null),
      ),
    };
  });

function getSceneZoom({ radiusKm }: Scene): number {
  return getZoom(createRegion(MAP_CENTER, radiusKm), VIEW_WIDTH);
}

function layOutScene(scene: Scene): StoreMarker[] {
  const markers = listVisibleMarkers(
    createPinIndex(scene.pins),
    createRegion(MAP_CENTER, scene.radiusKm),
    VIEW_WIDTH,
  );
  const zoom = getSceneZoom(scene);
  return layOutMarkers(markers, scene.highlightedPin, { zoom, getSize });
}

function countOverlaps(markers: StoreMarker[], zoom: number): number {
  const boxes = markers.map((marker) => {
    const { x, y } = projectCoordinates(marker, zoom);
    const size = getSize(marker);
    return { ...size, x, y: marker.pin ? y - size.height / 2 : y };
  });
  return boxes.flatMap((box, index) =>
    boxes
      .slice(index + 1)
      .filter(
        (other) =>
          Math.abs(box.x - other.x) < (box.width + other.width) / 2 &&
          Math.abs(box.y - other.y) < (box.height + other.height) / 2,
      ),
  ).length;
}

test("no two markers overlap", () => {
  const property = fc.property(sceneArbitrary, (scene) => {
    const markers = layOutScene(scene);

    expect(countOverlaps(markers, getSceneZoom(scene))).toBe(0);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test("the highlighted store keeps its own pin at its own location", () => {
  const property = fc.property(sceneArbitrary, (scene) => {
    const markers = layOutScene(scene);

    const marker = markers.find(({ pin }) => pin === scene.highlightedPin);
    expect(marker).toMatchObject({
      ...MAP_CENTER,
      pins: [scene.highlightedPin],
    });
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test("every store is in exactly one marker", () => {
  const property = fc.property(sceneArbitrary, (scene) => {
    const pins = layOutScene(scene).flatMap((marker) => marker.pins);

    const expectedCount = scene.pins.length + 1;
    expect(pins).toHaveLength(expectedCount);
    expect(new Set(pins).size).toBe(expectedCount);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test("a store shows its name only where the name fits", () => {
  // At zoom level 13, 0.015 degrees of longitude are 87 points.
  const pins = [buildPin(0, 0), buildPin(0, 0.015), buildPin(0.015, 0)];

  const markers = layOutMarkers(pins.map(createPinMarker), null, {
    zoom: 13,
    getSize,
  });

  expect(markers.map(({ showsName }) => showsName)).toEqual([
    false,
    false,
    true,
  ]);
});
