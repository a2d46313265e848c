import { listIndexedCities } from "@notinha/domain/cities/cities";
import {
  type City,
  citySchema,
  MAX_RADIUS_KM,
} from "@notinha/domain/geography/area";
import { getDistanceMeters } from "@notinha/domain/geography/distance";
import { defineCollection } from "@notinha/functions/core/collection";
import type { FunctionServices } from "@notinha/functions/core/services";
import { z } from "zod";

import { SEED_CITY, SPARSE_SEED_CITY } from "../seed/city";

/** The areas of two cities do not overlap at any radius. */
const MIN_DISTANCE_METERS = 2 * MAX_RADIUS_KM * 1000;
/** One short word without accents fits on a receipt's address row, and needs no escaping in a pattern. */
const CITY_NAME_PATTERN = /^[a-z]{6,10}$/i;

const getReservationCollection = defineCollection(
  "devCityReservations",
  z.object({ cities: z.array(citySchema) }),
);

function findFreeCity(reservedCities: City[]): City | undefined {
  return listIndexedCities()
    .map(({ city }) => city)
    .find(
      (city) =>
        CITY_NAME_PATTERN.test(city.name) &&
        reservedCities.every(
          (reserved) => getDistanceMeters(city, reserved) > MIN_DISTANCE_METERS,
        ),
    );
}

/** Returns a city far from the seeded ones and from every city that an earlier call returned. */
export function reserveCity({ firestore }: FunctionServices): Promise<City> {
  const reference = getReservationCollection(firestore).doc("state");
  return firestore.runTransaction(async (transaction) => {
    const cities = (await transaction.get(reference)).data()?.cities ?? [
      SEED_CITY,
      SPARSE_SEED_CITY,
    ];
    const city = findFreeCity(cities);
    if (!city)
      throw new Error(
        "Every city is reserved. Delete the stack's data directory.",
      );
    transaction.set(reference, { cities: [...cities, city] });
    return city;
  });
}
