import { base, Faker } from "@faker-js/faker";
import type { LocalDate } from "@notinha/domain/primitives";

import { createAccessKey, createCnpj, createGtin } from "./identifiers";
import type { SampleItem, SampleReceipt } from "./sample-receipt";

const PACKAGED_PRODUCTS = [
  "ARROZ BRANCO",
  "FEIJAO PRETO",
  "LEITE INT",
  "CAFE TORR",
  "OLEO SOJA",
  "ACUCAR REF",
  "MAC ESPAG",
  "BISC RECH",
  "DET LIQ",
  "SABAO PO",
  "PAPEL HIG",
  "REFRIG COLA",
  "CERV PILSEN",
  "IOG MORANGO",
  "MOLHO TOM",
  "FAR TRIGO",
  "CR DENTAL",
  "SUCO UVA",
];
const BRANDS = [
  "SERRANO",
  "BOA VIDA",
  "TOTAL",
  "PRIMOR",
  "DA VILA",
  "REAL",
  "3 RIOS",
  "ESTRELA",
];
const SIZES = [
  "1KG",
  "5KG",
  "500G",
  "90G",
  "1L",
  "1,5L",
  "350ML",
  "12UN",
  "C/4",
  "6X200ML",
];
const WEIGHED_PRODUCTS = [
  "BANANA PRATA",
  "TOMATE ITALIANO",
  "CEBOLA KG",
  "PAO FRANCES",
  "MACA GALA",
  "QJO MUSSARELA",
  "BATATA LAVADA",
  "COXA FRANGO KG",
];
const COUNT_UNITS = ["UN", "UN", "UN", "PC", "CX", "LT"];
const WEIGHED_PROBABILITY = 0.2;
const DISCOUNT_PROBABILITY = 0.08;
const REPEAT_PROBABILITY = 0.1;

function createWeighedItem(faker: Faker): SampleItem {
  return {
    code: String(faker.number.int({ min: 100, max: 99_999 })),
    description: faker.helpers.arrayElement(WEIGHED_PRODUCTS),
    qty: faker.number.int({ min: 80, max: 3200 }) / 1000,
    unit: "KG",
    unitPriceCents: faker.number.int({ min: 199, max: 6999 }),
  };
}

function createPackagedItem(faker: Faker): SampleItem {
  const unitPriceCents = faker.number.int({ min: 99, max: 3999 });
  return {
    code: createGtin(faker.number.int(1e8)),
    description: [PACKAGED_PRODUCTS, BRANDS, SIZES]
      .map((words) => faker.helpers.arrayElement(words))
      .join(" "),
    qty: faker.helpers.arrayElement([1, 1, 1, 1, 2, 2, 3, 6, 12]),
    unit: faker.helpers.arrayElement(COUNT_UNITS),
    unitPriceCents,
    discountCents: faker.datatype.boolean(DISCOUNT_PROBABILITY)
      ? Math.round(unitPriceCents / 5)
      : 0,
  };
}

/** Includes weighed, discounted and consecutively repeated items. The same `seed` gives the same receipt. */
export function createRandomReceipt(
  seed: number,
  lineCount: number,
  date: LocalDate,
): SampleReceipt {
  const faker = new Faker({ locale: base, seed });
  const items: SampleItem[] = [];
  while (items.length < lineCount) {
    const previousItem = items.at(-1);
    if (previousItem && faker.datatype.boolean(REPEAT_PROBABILITY))
      items.push(previousItem);
    else if (faker.datatype.boolean(WEIGHED_PROBABILITY))
      items.push(createWeighedItem(faker));
    else items.push(createPackagedItem(faker));
  }
  const taxId = createCnpj(seed);
  return {
    store: {
      name: "SUPERMERCADO BOA COMPRA LTDA",
      taxId,
      address: "RUA DAS ACACIAS, 120, CENTRO, CAMPINAS - SP",
    },
    date,
    time: "09:40:12",
    accessKey: createAccessKey(taxId, date, seed),
    items,
  };
}
