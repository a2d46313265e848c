import {
  type Coordinates,
  coordinatesSchema,
} from "@notinha/domain/geography/area";
import { mapKindSchema } from "@notinha/domain/map/operations";
import { idSchema } from "@notinha/domain/primitives";
import { z } from "zod";

const focusSchema = z.object({
  storeId: idSchema,
  lat: z.coerce.number().pipe(coordinatesSchema.shape.lat),
  lng: z.coerce.number().pipe(coordinatesSchema.shape.lng),
});

/** Neither field clears the filter. */
export type MapFilter = { productId?: string; kind?: string };

export type MapParams = {
  productId: string | null;
  /** Any brand of a kind. Null when `productId` is set. */
  kind: string | null;
  /** A store to centre on, inside the radius or not. */
  focus: (Coordinates & { storeId: string }) | null;
};

/** Any link can open Map, so a malformed parameter counts as absent. */
export function parseMapParams(params: Record<string, unknown>): MapParams {
  const productId = idSchema.safeParse(params.productId).data ?? null;
  return {
    productId,
    kind: productId
      ? null
      : (mapKindSchema.safeParse(params.kind).data ?? null),
    focus: focusSchema.safeParse(params).data ?? null,
  };
}
