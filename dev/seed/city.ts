import type { City } from "@notinha/domain/geography/area";

export const SEED_CITY: City = {
  id: "4106902",
  name: "Curitiba",
  stateCode: "PR",
  lat: -25.42778,
  lng: -49.27306,
};

/** A city with about 10 receipts a week, where Comparison has to estimate. */
export const SPARSE_SEED_CITY: City = {
  id: "4119905",
  name: "Ponta Grossa",
  stateCode: "PR",
  lat: -25.095,
  lng: -50.16194,
};
