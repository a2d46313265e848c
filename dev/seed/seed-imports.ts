import type { FunctionServices } from "@notinha/functions/core/services";
import {
  importCepPrefixes,
  importNeighborhoods,
} from "@notinha/functions/stores/import-centers";
import { importStores } from "@notinha/functions/stores/import-stores";

import { SEED_CITY } from "./city";

// Fictional samples of the three files that an operator imports.

const NEIGHBORHOODS = `ibgeCode;bairro;latitude;longitude
${SEED_CITY.id};Vila do Pinhão;-25,4012;-49,2355
${SEED_CITY.id};Jardim das Gralhas;-25,4633;-49,2702
${SEED_CITY.id};Alto da Geada;-25,4105;-49,3110`;

const CEP_PREFIXES = `cepPrefix;latitude;longitude
82991;-25,4020;-49,2361
82992;-25,4641;-49,2690`;

const STORES = [
  [
    "Mercado Erva-Mate",
    "Rua do Chimarrão",
    "120",
    "Vila do Pinhão",
    -25.4008,
    -49.2349,
  ],
  [
    "Super Barreado",
    "Avenida do Fandango",
    "2300",
    "Jardim das Gralhas",
    -25.4629,
    -49.2711,
  ],
] as const;

export async function seedImports(services: FunctionServices): Promise<void> {
  const features = STORES.map(
    ([name, street, houseNumber, suburb, lat, lng], index) => ({
      type: "Feature",
      id: `node/${index + 1}`,
      geometry: { type: "Point", coordinates: [lng, lat] },
      properties: {
        shop: "supermarket",
        name,
        "addr:street": street,
        "addr:housenumber": houseNumber,
        "addr:suburb": suburb,
      },
    }),
  );
  await importNeighborhoods(services.firestore, Buffer.from(NEIGHBORHOODS));
  await importCepPrefixes(services.firestore, Buffer.from(CEP_PREFIXES));
  await importStores(
    services,
    Buffer.from(JSON.stringify({ type: "FeatureCollection", features })),
  );
}
