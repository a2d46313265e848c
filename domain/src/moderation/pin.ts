import { z } from "zod";

import type { Coordinates } from "../geography/area";

/** The bounding box of Brazil, which rejects swapped coordinates and most missing signs. */
export const pinSchema = z.object({
  lat: z.number().min(-34).max(5.5),
  lng: z.number().min(-74).max(-28.5),
});

const PIN_PATTERN = /^\s*(-?\d+(?:\.\d+)?)\s*[,;\s]\s*(-?\d+(?:\.\d+)?)\s*$/;

/** Parses `-25.4196, -49.2709`, as map sites copy it. Returns null for other text or a point outside Brazil. */
export function parsePin(text: string): Coordinates | null {
  const [, lat, lng] = PIN_PATTERN.exec(text) ?? [];
  return (
    pinSchema.safeParse({ lat: Number(lat), lng: Number(lng) }).data ?? null
  );
}

/** Five decimals are about one metre. */
export function formatPin({ lat, lng }: Coordinates): string {
  return `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
}

/** Farther than a pin is usually off, and nearer than a wrong digit of the first decimal moves it (11 km). */
export const LONG_MOVE_METERS = 2000;
