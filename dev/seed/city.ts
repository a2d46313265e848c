import type { City } from "@notinha/domain/geography/area";

export const SEED_CITY: City = {
  id: "4106902",
  name: "Curitiba",
  stateCode: "PR",
  lat: -25.42778,
  lng: -49.27306,
};
