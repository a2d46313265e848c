import { getCity } from "@notinha/domain/cities/cities";
import { pinSchema } from "@notinha/domain/moderation/pin";
import {
  getNeighborhoodKey,
  type Neighborhood,
} from "@notinha/domain/stores/neighborhoods";
import { createTextSchema } from "@notinha/domain/text";
import { groupBy, mapValues, sortBy, uniqBy } from "es-toolkit";
import { z } from "zod";

import { countCellSchema, decimalCellSchema } from "../imports/cell-schemas";
import type { RowError } from "../imports/import-report";
import { readTable } from "../imports/read-table";
import type { CepCenter } from "./collections";

const MAX_NEIGHBORHOOD_NAME_LENGTH = 100;
/** Towns have one CEP, or a few for their districts, and such a prefix's centre is a median 5 km from the town's. */
const MAX_CITY_WIDE_CEP_COUNT = 3;

const coordinateColumns = {
  latitude: decimalCellSchema.pipe(pinSchema.shape.lat),
  longitude: decimalCellSchema.pipe(pinSchema.shape.lng),
};

const neighborhoodRowSchema = z.object({
  ibgeCode: countCellSchema
    .transform(String)
    .refine(getCity, "No city has this IBGE code"),
  bairro: createTextSchema(MAX_NEIGHBORHOOD_NAME_LENGTH).min(1),
  ...coordinateColumns,
  addressCount: countCellSchema,
});

const cepPrefixRowSchema = z.object({
  // Spreadsheets drop the leading zero of São Paulo's prefixes.
  cepPrefix: z
    .string()
    .regex(/^\d{4,5}$/, "Expected the first five digits of a CEP")
    .transform((digits) => digits.padStart(5, "0")),
  ...coordinateColumns,
  cepCount: countCellSchema,
});

/** Keeps the first of a neighbourhood's spellings. */
export function removeRepeatedNeighborhoods(
  neighborhoods: Neighborhood[],
): Neighborhood[] {
  return uniqBy(neighborhoods, ({ name }) => getNeighborhoodKey(name));
}

/** Of a neighbourhood's spellings, the one with the most addresses is kept. */
export function readNeighborhoodTable(bytes: Buffer): {
  neighborhoodsByCityId: Record<string, Neighborhood[]>;
  rowCount: number;
  rowErrors: RowError[];
} {
  const { rows, rowErrors } = readTable(bytes, neighborhoodRowSchema);
  const neighborhoodsByCityId = mapValues(
    groupBy(rows, ({ ibgeCode }) => ibgeCode),
    (cityRows) =>
      removeRepeatedNeighborhoods(
        sortBy(cityRows, [({ addressCount }) => -(addressCount ?? 0)]).map(
          (row) => ({
            name: row.bairro,
            lat: row.latitude,
            lng: row.longitude,
            addressCount: row.addressCount,
          }),
        ),
      ),
  );
  return { neighborhoodsByCityId, rowCount: rows.length, rowErrors };
}

export function readCepPrefixTable(bytes: Buffer): {
  centersByPrefix: Map<string, CepCenter>;
  rowErrors: RowError[];
} {
  const { rows, rowErrors } = readTable(bytes, cepPrefixRowSchema);
  const centersByPrefix = new Map(
    rows.map(({ cepPrefix, latitude, longitude, cepCount }) => [
      cepPrefix,
      {
        lat: latitude,
        lng: longitude,
        isCityWide: cepCount !== null && cepCount <= MAX_CITY_WIDE_CEP_COUNT,
      },
    ]),
  );
  return { centersByPrefix, rowErrors };
}
