import {
  type Coordinates,
  coordinatesSchema,
} from "@notinha/domain/geography/area";
import { idSchema } from "@notinha/domain/primitives";
import { z } from "zod";

const focusSchema = z.object({
  storeId: idSchema,
  lat: z.coerce.number().pipe(coordinatesSchema.shape.lat),
  lng: z.coerce.number().pipe(coordinatesSchema.shape.lng),
});

export type MapParams = {
  productId: string | null;
  /** A store to centre on, inside the radius or not. */
  focus: (Coordinates & { storeId: string }) | null;
};

/** Any link can open Map, so a malformed parameter counts as absent. */
export function parseMapParams(params: Record<string, unknown>): MapParams {
  return {
    productId: idSchema.safeParse(params.productId).data ?? null,
    focus: focusSchema.safeParse(params).data ?? null,
  };
}
