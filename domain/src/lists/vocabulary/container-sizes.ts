import type { PackSize } from "../../products/product";

type ContainerSize = { families: string[]; words: string[]; size: PackSize };

const CANNED_DRINKS = "Água Tônica, Cerveja, Refrigerante, Suco";

const ROWS: [
  families: string,
  words: string,
  amount: number,
  unit: PackSize["unit"],
][] = [
  [CANNED_DRINKS, "lata latinha", 350, "ml"],
  ["Cerveja", "latao", 473, "ml"],
  ["Cerveja", "neck longneck", 330, "ml"],
  ["Cerveja", "garrafa", 600, "ml"],
  ["Cerveja", "litrao", 1_000, "ml"],
  ["Cerveja", "caixa caixinha cx", 12, "un"],
  ["Água Mineral", "galao garrafao", 20_000, "ml"],
  ["Água Mineral", "garrafinha", 500, "ml"],
  ["Achocolatado", "toddynho caixinha", 200, "ml"],
  ["Suco", "suquinho", 200, "ml"],
  ["Ovo", "bandeja cartela pente", 30, "un"],
];

/** The size that a word implies for a family of kinds, when none is written. The words are normalised and singular. */
export const CONTAINER_SIZES: ContainerSize[] = ROWS.map(
  ([families, words, amount, unit]) => ({
    families: families.split(", "),
    words: words.split(" "),
    size: { amount, unit },
  }),
);
