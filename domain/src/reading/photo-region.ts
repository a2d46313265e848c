import { z } from "zod";

/** A rectangle of the receipt's photo at `imageIndex`, in fractions of that photo's width and height. */
export const photoRegionSchema = z.object({
  imageIndex: z.int().min(0),
  left: z.number(),
  top: z.number(),
  width: z.number(),
  height: z.number(),
});
export type PhotoRegion = z.infer<typeof photoRegionSchema>;

/** Returns the bounds of the `regions` that are in the same photo as the last, or null without any. */
export function mergeRegions(regions: PhotoRegion[]): PhotoRegion | null {
  const imageIndex = regions.at(-1)?.imageIndex;
  if (imageIndex === undefined) return null;
  const parts = regions.filter((region) => region.imageIndex === imageIndex);
  const left = Math.min(...parts.map((part) => part.left));
  const top = Math.min(...parts.map((part) => part.top));
  return {
    imageIndex,
    left,
    top,
    width: Math.max(...parts.map((part) => part.left + part.width)) - left,
    height: Math.max(...parts.map((part) => part.top + part.height)) - top,
  };
}
