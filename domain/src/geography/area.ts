import { z } from "zod";

import { idSchema } from "../primitives";

export const MIN_RADIUS_KM = 1;
export const MAX_RADIUS_KM = 20;
export const DEFAULT_RADIUS_KM = 5;

export const coordinatesSchema = z.object({
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
});
export type Coordinates = z.infer<typeof coordinatesSchema>;

export const radiusKmSchema = z.number().min(MIN_RADIUS_KM).max(MAX_RADIUS_KM);

/** `cityId` adds the stores that are known only by that city, wherever its centre is. */
export const areaSchema = coordinatesSchema.extend({
  radiusKm: radiusKmSchema,
  cityId: idSchema.nullable(),
});
export type Area = z.infer<typeof areaSchema>;

/** `id` is the municipality's IBGE code, and the coordinates are its centre. */
export const citySchema = coordinatesSchema.extend({
  id: idSchema,
  name: z.string().min(1).max(100),
  stateCode: z.string().length(2),
});
export type City = z.infer<typeof citySchema>;
