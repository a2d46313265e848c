import { searchCities } from "@notinha/domain/cities/cities";
import type { City } from "@notinha/domain/geography/area";

export function findCity(name: string): City {
  const [city] = searchCities(name);
  if (!city) throw new Error(`No city is named ${name}`);
  return city;
}
