import {
  type ProductCategory,
  productCategorySchema,
} from "../products/product";
import type { ListItem } from "./shopping-list";

type ItemGroup = { key: ProductCategory | "checked"; items: ListItem[] };

/** Groups the items that are still to buy by category, in a fixed order, and puts the checked ones last. */
export function groupItems(items: ListItem[]): ItemGroup[] {
  const groups: ItemGroup[] = [
    ...productCategorySchema.options.map((category) => ({
      key: category,
      items: items.filter(
        ({ checked, subject }) => !checked && subject.category === category,
      ),
    })),
    { key: "checked", items: items.filter(({ checked }) => checked) },
  ];
  return groups.filter((group) => group.items.length > 0);
}
