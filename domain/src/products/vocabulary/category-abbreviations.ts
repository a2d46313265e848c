import type { ProductCategory } from "../product";

const NON_FOOD_CATEGORIES: ProductCategory[] = [
  "baby",
  "cleaning",
  "household",
  "personalCare",
];

/**
 * Abbreviations whose meaning depends on the category of the goods, in the notation of descriptors.ts. They override
 * that file, and a later row overrides an earlier one. A spelling that the vocabulary lacks is a plain word.
 */
const SPELLINGS_BY_CATEGORIES: [ProductCategory[], string][] = [
  [
    [
      "coffee",
      "condiments",
      "pantry",
      "pet",
      "cleaning",
      "baby",
      "dairy",
      "beverages",
      "grains",
      "personalCare",
    ],
    "Sachê|sc",
  ],
  [["bakery", "grains", "pasta", "snacks"], "Sem Glúten|s g"],
  [["meat", "fish", "frozen", "deli", "eggs"], "Lar|lar"],
  [["produce"], "Verde|vd"],
  [["fish", "produce"], "Descascado|desc"],
  [["alcohol"], "Tinto|tt, Seco|sc"],

  [["coffee"], "Vácuo|vc, Intenso|int"],
  [["dairy"], "Baunilha|bau, Maçã|mac, Mamão|mam"],
  [
    ["pet"],
    "Adulto|ad, Carne|car|cne|crn|carn, Castrado|cast|castr, Filhotes|fil|filh, Gatos|gat, Salmão|salm",
  ],
  [
    NON_FOOD_CATEGORIES,
    "Amend|amend, Def|def, Ft|ft, Gts|gts, Int|int, Lv|lv, Ret|ret, Temp|temp, Tp|tp, T1|t1",
  ],
  [
    ["cleaning"],
    "Cozinha|coz, Gatilho|gt|gat, Lar|lar, Lavanda|lav, Refil|rf|ref, Squeeze|sq",
  ],
  [["household"], "Azul|az, Pt|pt, Rosa|rs|rsa, Vd|vd"],
  [
    ["personalCare"],
    "Cast|cast, Crem|crem, Ext|ext, Perf|perf, Refil|rf|ref, Rexona|rex",
  ],
];

/** Spellings by category and abbreviation, joined by a space. */
const SPELLINGS = new Map(
  SPELLINGS_BY_CATEGORIES.flatMap(([categories, text]) =>
    text.split(", ").flatMap((entry) => {
      const [spelling = "", ...abbreviations] = entry.split("|");
      return categories.flatMap((category) =>
        abbreviations.map(
          (abbreviation) => [`${category} ${abbreviation}`, spelling] as const,
        ),
      );
    }),
  ),
);

/** Returns what `abbreviation` stands for in `category`: "cast" is a nut in a biscuit, and "castrado" in pet food. */
export function findCategorySpelling(
  abbreviation: string,
  category: ProductCategory,
): string | undefined {
  return SPELLINGS.get(`${category} ${abbreviation}`);
}
