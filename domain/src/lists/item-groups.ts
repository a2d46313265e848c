import { uniq } from "es-toolkit";

import type { ProductCategory } from "../products/product";
import type { ListItem } from "./shopping-list";

/** In the order of a walk through a store. Categories share an aisle, so that a short list has few headings. */
const AISLES_BY_CATEGORY = {
  produce: "produce",
  meat: "chilled",
  fish: "chilled",
  deli: "chilled",
  dairy: "chilled",
  eggs: "chilled",
  bakery: "bakery",
  grains: "grocery",
  pasta: "grocery",
  pantry: "grocery",
  condiments: "grocery",
  coffee: "grocery",
  snacks: "grocery",
  sweets: "grocery",
  beverages: "drinks",
  alcohol: "drinks",
  cleaning: "home",
  household: "home",
  personalCare: "care",
  pharmacy: "care",
  baby: "care",
  frozen: "frozen",
  pet: "other",
  other: "other",
} as const satisfies Record<ProductCategory, string>;

type Aisle = (typeof AISLES_BY_CATEGORY)[ProductCategory];
export type ItemGroup = { key: Aisle | "checked"; items: ListItem[] };

/** Groups the items that are still to buy by aisle, and puts those for which `isInCart` holds last. */
export function groupItems(
  items: ListItem[],
  isInCart = (item: ListItem): boolean => item.checked,
): ItemGroup[] {
  const getKey = (item: ListItem): ItemGroup["key"] =>
    isInCart(item) ? "checked" : AISLES_BY_CATEGORY[item.subject.category];
  return [...uniq(Object.values(AISLES_BY_CATEGORY)), "checked" as const]
    .map((key) => ({
      key,
      items: items.filter((item) => getKey(item) === key),
    }))
    .filter((group) => group.items.length > 0);
}
