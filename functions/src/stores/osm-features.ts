import type { Coordinates } from "@notinha/domain/geography/area";
import { pinSchema } from "@notinha/domain/moderation/pin";
import { formatAddress, parseAddress } from "@notinha/domain/stores/address";
import { storeNameSchema } from "@notinha/domain/stores/store";
import { compact } from "es-toolkit";
import { z } from "zod";

import type { RowError } from "../imports/import-report";
import { decodeFile } from "../imports/read-table";

/** A grocery store as OpenStreetMap has it. */
export type MappedStore = Coordinates & {
  /** Such as `node/123`, or the name and location when the file has no ids. */
  osmId: string;
  name: string;
  address: string;
  cityName: string | null;
};

/** A polygon outside Brazil has an issue for each vertex. */
const MAX_ISSUE_COUNT = 2;

const GROCERY_SHOP_TYPES = [
  "supermarket",
  "wholesale",
  "convenience",
  "greengrocer",
  "grocery",
  "butcher",
  "bakery",
] as const;

const tagSchema = z.union([z.string(), z.number().transform(String)]).nullish();
const positionSchema = z
  .tuple([z.number(), z.number()], z.number())
  .refine(
    ([lng, lat]) => pinSchema.safeParse({ lat, lng }).success,
    "Expected [longitude, latitude] inside Brazil",
  );
const ringSchema = z.array(positionSchema).min(1);

const geometrySchema = z.discriminatedUnion("type", [
  z.object({ type: z.literal("Point"), coordinates: positionSchema }),
  z.object({ type: z.literal("LineString"), coordinates: ringSchema }),
  z.object({
    type: z.literal("Polygon"),
    coordinates: z.array(ringSchema).min(1),
  }),
  z.object({
    type: z.literal("MultiPolygon"),
    coordinates: z.array(z.array(ringSchema).min(1)).min(1),
  }),
]);

const featureSchema = z.object({
  id: tagSchema,
  geometry: geometrySchema,
  properties: z
    .object({
      "@id": tagSchema,
      name: storeNameSchema.nullish(),
      brand: storeNameSchema.nullish(),
      shop: z.enum(GROCERY_SHOP_TYPES).nullish(),
      "addr:street": tagSchema,
      "addr:housenumber": tagSchema,
      "addr:suburb": tagSchema,
      "addr:city": tagSchema,
    })
    .refine(({ name, brand }) => name ?? brand, "Expected a name or a brand"),
});

type Position = z.output<typeof positionSchema>;

function listPositions(geometry: z.output<typeof geometrySchema>): Position[] {
  switch (geometry.type) {
    case "Point":
      return [geometry.coordinates];
    case "LineString":
      return geometry.coordinates;
    case "Polygon":
      return geometry.coordinates.flat();
    case "MultiPolygon":
      return geometry.coordinates.flat().flat();
  }
}

/** Returns the middle of the bounding box. */
function getCenter(positions: Position[]): Coordinates {
  const getMiddle = (values: number[]): number =>
    (Math.min(...values) + Math.max(...values)) / 2;
  return {
    lat: getMiddle(positions.map(([, lat]) => lat)),
    lng: getMiddle(positions.map(([lng]) => lng)),
  };
}

function describeFeature({
  id,
  geometry,
  properties: tags,
}: z.output<typeof featureSchema>): MappedStore {
  const center = getCenter(listPositions(geometry));
  const name = tags.name ?? tags.brand ?? "";
  const addressParts = compact([
    tags["addr:street"],
    tags["addr:housenumber"],
    tags["addr:suburb"],
  ]);
  return {
    ...center,
    osmId: tags["@id"] ?? id ?? `${name} ${center.lat} ${center.lng}`,
    name,
    address: tags["addr:street"]
      ? formatAddress(parseAddress(addressParts.join(", ")))
      : "",
    cityName: tags["addr:city"] ?? null,
  };
}

function parseFeatures(bytes: Buffer): unknown[] {
  try {
    return z
      .object({ features: z.array(z.unknown()) })
      .parse(JSON.parse(decodeFile(bytes))).features;
  } catch (cause) {
    const reason =
      cause instanceof SyntaxError ? cause.message : "it has no features array";
    throw new Error(`The file is not a GeoJSON FeatureCollection: ${reason}.`, {
      cause,
    });
  }
}

/** Reads a FeatureCollection whose properties are OpenStreetMap tags. A bad feature does not stop the others. */
export function readMappedStores(bytes: Buffer): {
  stores: MappedStore[];
  rowErrors: RowError[];
} {
  const results = parseFeatures(bytes).map((feature) =>
    featureSchema.safeParse(feature),
  );
  return {
    stores: results.flatMap(({ data }) => (data ? describeFeature(data) : [])),
    rowErrors: results.flatMap(({ error }, index) =>
      error
        ? {
            location: `Feature ${index + 1}`,
            message: error.issues
              .slice(0, MAX_ISSUE_COUNT)
              .map(({ path, message }) => `${path.join(".")}: ${message}`)
              .join("; "),
          }
        : [],
    ),
  };
}
