import type { City } from "@notinha/domain/geography/area";

import { createCnpj } from "../receipt-generator/identifiers";
import type { SampleStore } from "../receipt-generator/sample-receipt";
import { SEED_CITY, SPARSE_SEED_CITY } from "./city";

export type SeedStore = SampleStore & {
  /** `address` without the city. */
  streetAddress: string;
  cityId: string;
  lat: number;
  lng: number;
  /** The chain's prices relative to the city's average. */
  priceFactor: number;
};

type Branch = [street: string, neighborhood: string, lat: number, lng: number];

type Chain = { name: string; priceFactor: number; branches: Branch[] };

/** Fictional chains on real streets of Curitiba. */
const CHAINS: Chain[] = [
  {
    name: "Mercado Boa Prosa",
    priceFactor: 0.97,
    branches: [
      ["Rua Mateus Leme, 812", "São Francisco", -25.4196, -49.2709],
      ["Rua Holanda, 1040", "Boa Vista", -25.3921, -49.2447],
      ["Rua Brigadeiro Franco, 3390", "Rebouças", -25.4478, -49.2716],
    ],
  },
  {
    name: "Atacado Gralha Azul",
    priceFactor: 0.92,
    branches: [
      [
        "Avenida Prefeito Omar Sabbag, 905",
        "Jardim Botânico",
        -25.4409,
        -49.2452,
      ],
      ["Avenida Marechal Floriano Peixoto, 5120", "Hauer", -25.4741, -49.2513],
      ["Avenida Winston Churchill, 1870", "Pinheirinho", -25.5102, -49.2944],
    ],
  },
  {
    name: "Super Ipê Roxo",
    priceFactor: 1.02,
    branches: [
      ["Rua Padre Anchieta, 1655", "Bigorrilho", -25.4304, -49.2962],
      ["Avenida João Gualberto, 1730", "Juvevê", -25.4118, -49.2584],
      ["Avenida República Argentina, 1228", "Água Verde", -25.4572, -49.2878],
      ["Avenida Manoel Ribas, 5480", "Santa Felicidade", -25.4052, -49.3268],
    ],
  },
  {
    name: "Empório Manacá",
    priceFactor: 1.13,
    branches: [
      ["Avenida do Batel, 1510", "Batel", -25.4421, -49.2871],
      ["Rua Itupava, 1190", "Alto da XV", -25.4227, -49.2486],
    ],
  },
  {
    name: "Supermercado Grimpa",
    priceFactor: 1,
    branches: [
      ["Rua Marechal Deodoro, 960", "Centro", -25.4312, -49.2628],
      ["Rua Jacarezinho, 1085", "Mercês", -25.4171, -49.2989],
      ["Avenida Anita Garibaldi, 1960", "Ahú", -25.3972, -49.2631],
      ["Rua João Bettega, 744", "Portão", -25.4793, -49.2961],
    ],
  },
  {
    name: "Mercadão do Piá",
    priceFactor: 0.95,
    branches: [
      ["Rua Nilo Peçanha, 1620", "Bom Retiro", -25.4041, -49.2792],
      ["Rua Imaculada Conceição, 1315", "Prado Velho", -25.4556, -49.2541],
      ["Rua Luiz França, 2210", "Cajuru", -25.4573, -49.2162],
    ],
  },
  {
    name: "Armazém Dona Zuleica",
    priceFactor: 1.07,
    branches: [
      ["Alameda Princesa Izabel, 420", "Mercês", -25.4289, -49.2822],
      ["Rua Fagundes Varela, 1470", "Jardim Social", -25.4112, -49.2371],
    ],
  },
  {
    name: "Hiper Sabiá",
    priceFactor: 0.99,
    branches: [
      ["Avenida Nossa Senhora Aparecida, 870", "Seminário", -25.4489, -49.3051],
      ["Avenida Victor Ferreira do Amaral, 1630", "Tarumã", -25.4281, -49.2298],
      ["Avenida Comendador Franco, 4650", "Uberaba", -25.4772, -49.2214],
      ["Rua Raposo Tavares, 1190", "Pilarzinho", -25.3903, -49.2881],
    ],
  },
];

/** Fictional chains on real streets of Ponta Grossa. The most visited come first. */
const SPARSE_CITY_CHAINS: Chain[] = [
  {
    name: "Supermercado Vila Velha",
    priceFactor: 1,
    branches: [
      ["Avenida Vicente Machado, 610", "Centro", -25.0936, -50.1648],
      [
        "Avenida General Carlos Cavalcanti, 2150",
        "Uvaranas",
        -25.0915,
        -50.1296,
      ],
    ],
  },
  {
    name: "Atacado Campos Gerais",
    priceFactor: 0.9,
    branches: [
      ["Avenida Visconde de Mauá, 2480", "Oficinas", -25.1198, -50.1561],
      ["Avenida Dom Pedro II, 1120", "Nova Rússia", -25.0812, -50.1869],
    ],
  },
  {
    name: "Mercado Tropeiro",
    priceFactor: 0.95,
    branches: [
      ["Avenida Monteiro Lobato, 1340", "Jardim Carvalho", -25.0731, -50.1512],
    ],
  },
  {
    name: "Empório Furnas",
    priceFactor: 1.14,
    branches: [["Rua Balduíno Taques, 1890", "Órfãs", -25.0824, -50.1633]],
  },
  {
    name: "Mercadinho da Ronda",
    priceFactor: 1.05,
    branches: [
      ["Avenida Visconde de Taunay, 1460", "Ronda", -25.1027, -50.1775],
    ],
  },
];

/** Keeps the seed's identifiers apart from the low numbers that tests use. */
export const SEED_IDENTIFIER_OFFSET = 900_000;

function listStores(
  city: City,
  chains: Chain[],
  firstChainIndex: number,
): SeedStore[] {
  return chains.flatMap(({ name, priceFactor, branches }, index) =>
    branches.map(([street, neighborhood, lat, lng], branchIndex) => ({
      name,
      taxId: createCnpj(
        SEED_IDENTIFIER_OFFSET + firstChainIndex + index,
        branchIndex + 1,
      ),
      address: `${street}, ${neighborhood}, ${city.name} - ${city.stateCode}`,
      streetAddress: `${street}, ${neighborhood}`,
      cityId: city.id,
      lat,
      lng,
      priceFactor,
    })),
  );
}

export const SEED_STORES = listStores(SEED_CITY, CHAINS, 0);
export const SPARSE_CITY_STORES = listStores(
  SPARSE_SEED_CITY,
  SPARSE_CITY_CHAINS,
  CHAINS.length,
);
