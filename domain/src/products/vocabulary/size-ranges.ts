import type { PackSize, ProductCategory } from "../product";
import { getKindEntry, type Kind, requireKind } from "./lexicon";

/** The smallest and largest single pack that a supermarket sells, in grams or millilitres. */
type SizeRange = [min: number, max: number];

const SIZE_RANGES_BY_CATEGORY: Partial<Record<ProductCategory, SizeRange>> = {
  produce: [30, 25_000],
  meat: [80, 25_000],
  fish: [50, 10_000],
  deli: [15, 6000],
  dairy: [30, 5000],
  grains: [15, 30_000],
  pasta: [30, 5000],
  frozen: [20, 20_000],
  beverages: [5, 25_000],
  alcohol: [40, 50_000],
  cleaning: [8, 25_000],
  personalCare: [1, 5000],
};

const KINDS_BY_SIZE_RANGE: [SizeRange, string][] = [
  [[100, 30_000], "Açúcar, Sal Grosso, Carvão"],
  [
    [200, 30_000],
    "Arroz, Feijão, Farinha de Trigo, Farinha de Mandioca, Farinha de Milho, Fubá, Flocão, Sabão em Pó",
  ],
  [
    [150, 20_000],
    "Água Mineral, Água Sanitária, Cerveja, Detergente, Leite, Óleo de Soja, Refrigerante, Sabão Líquido, Vinagre, Vinho",
  ],
  [
    [100, 5000],
    "Azeite, Creme de Leite, Leite Condensado, Leite em Pó, Manteiga, Margarina, Molho de Tomate, Pão de Forma, Requeijão",
  ],
  [[100, 20_000], "Amaciante, Desinfetante"],
  [[1000, 300_000], "Saco de Lixo"],
  [[200, 50_000], "Batata, Batata Baroa"],
  [[1, 400], "Esponja"],
  [[40, 5000], "Café"],
  [[40, 600], "Sabonete, Desodorante"],
  [[80, 2000], "Sabão em Barra"],
  [[5, 120], "Refresco em Pó"],
  [[18, 400], "Creme Dental"],
  [[8, 1000], "Gelatina"],
];

/** Kinds that are always measured in one unit. */
const KINDS_BY_UNIT = {
  ml: `
    Água de Coco, Água Mineral, Água Sanitária, Água Tônica, Amaciante, Azeite, Bebida Ice, Cachaça, Cerveja,
    Chá Gelado, Colônia, Condicionador, Desinfetante, Energético, Enxaguante Bucal, Espumante, Gin, Isotônico, Leite,
    Leite de Coco, Licor, Limpador, Lustra-Móveis, Molho Shoyu, Néctar, Óleo, Refrigerante, Sabão Líquido,
    Sabonete Líquido, Shampoo, Suco, Uísque, Vinagre, Vinho, Vodca`,
  g: `
    Achocolatado em Pó, Açúcar, Arroz, Atum, Aveia, Azeitona, Batata Chips, Batata Palha, Biscoito, Bolo,
    Café, Cereal Matinal, Chocolate, Coco Ralado, Cream Cheese, Creme de Leite, Creme Dental, Doce de Leite, Ervilha,
    Extrato de Tomate, Farofa, Feijão, Flocão, Fubá, Gelatina, Geleia, Goiabada, Hambúrguer, Ketchup, Lasanha,
    Leite Condensado, Leite em Pó, Macarrão, Maionese, Manteiga, Margarina, Milho Verde, Mistura para Bolo,
    Molho de Tomate, Mostarda, Panetone, Pão, Pizza, Queijo, Refresco em Pó, Requeijão,
    Sabão em Pó, Sabonete, Salgadinho, Sardinha, Tapioca, Torrada`,
};

/** A heavier bar is laundry soap, which the same abbreviation names. */
const MAX_USUAL_AMOUNTS_BY_KIND = new Map([["Sabonete", 180]]);

const UNITS_BY_KIND = new Map(
  (["g", "ml"] as const).flatMap((unit) =>
    KINDS_BY_UNIT[unit]
      .trim()
      .split(/,\s+/)
      .map((label) => [requireKind(label).label, unit] as const),
  ),
);

const SIZE_RANGES_BY_KIND = new Map(
  KINDS_BY_SIZE_RANGE.flatMap(([range, labels]) =>
    labels
      .split(", ")
      .map((label) => [requireKind(label).label, range] as const),
  ),
);

/** False for a size that only a misreading gives, such as sugar of 18 g, and for a volume of loose goods. */
export function isPlausibleSize(
  kind: Kind,
  { amount, unit }: PackSize,
): boolean {
  if (unit === "un") return true;
  if (kind.isLoose && unit === "ml") return false;
  const [min, max] = getKindEntry(SIZE_RANGES_BY_KIND, kind) ??
    SIZE_RANGES_BY_CATEGORY[kind.category] ?? [0, Infinity];
  return amount >= min && amount <= max;
}

export function getUsualUnit(kind: Kind): "g" | "ml" | undefined {
  return getKindEntry(UNITS_BY_KIND, kind);
}

/** False when the size belongs to another kind: milk of 750 g is a powder. */
export function isUsualSize(kind: Kind, { amount, unit }: PackSize): boolean {
  if (unit === "un") return true;
  const maxAmount = MAX_USUAL_AMOUNTS_BY_KIND.get(kind.label) ?? Infinity;
  return unit === (getUsualUnit(kind) ?? unit) && amount <= maxAmount;
}
