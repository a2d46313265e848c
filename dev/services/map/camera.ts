import type { Coordinates } from "@notinha/domain/geography/area";
import { clamp } from "es-toolkit";

import type { MapRegion } from "@/libs/map/region";

const MIN_SCALE = 100;
const MAX_SCALE = 400_000;

export type Point = { x: number; y: number };

/** The part of the view between its insets. */
export type Frame = { width: number; height: number; center: Point };

/** An equirectangular projection, which is exact enough for a city. `scale` is pixels per degree of latitude. */
export type Camera = Coordinates & { scale: number };

function getLongitudeScale({ lat, scale }: Camera): number {
  return scale * Math.cos((lat * Math.PI) / 180);
}

export function fitRegion(region: MapRegion, { width, height }: Frame): Camera {
  const unitCamera = { lat: region.lat, lng: region.lng, scale: 1 };
  const scale = Math.min(
    height / region.latDelta,
    width / region.lngDelta / getLongitudeScale(unitCamera),
  );
  return { ...unitCamera, scale: clamp(scale, MIN_SCALE, MAX_SCALE) };
}

export function getRegion(camera: Camera, { width, height }: Frame): MapRegion {
  return {
    lat: camera.lat,
    lng: camera.lng,
    latDelta: height / camera.scale,
    lngDelta: width / getLongitudeScale(camera),
  };
}

export function projectCoordinates(
  camera: Camera,
  { center }: Frame,
  { lat, lng }: Coordinates,
): Point {
  return {
    x: center.x + (lng - camera.lng) * getLongitudeScale(camera),
    y: center.y - (lat - camera.lat) * camera.scale,
  };
}

export function panCamera(camera: Camera, offset: Point): Camera {
  return {
    ...camera,
    lat: camera.lat + offset.y / camera.scale,
    lng: camera.lng - offset.x / getLongitudeScale(camera),
  };
}

/** Keeps the position under `focus` where it is. */
export function zoomCamera(
  camera: Camera,
  { center }: Frame,
  focus: Point,
  factor: number,
): Camera {
  const offset = { x: focus.x - center.x, y: focus.y - center.y };
  const focused = panCamera(camera, { x: -offset.x, y: -offset.y });
  return panCamera(
    { ...focused, scale: clamp(camera.scale * factor, MIN_SCALE, MAX_SCALE) },
    offset,
  );
}
