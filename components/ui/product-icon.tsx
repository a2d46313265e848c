import type { ProductCategory } from "@notinha/domain/products/product";
import { Image } from "expo-image";
import { type ReactNode, useState } from "react";

import type { AccentName } from "@/libs/theme/accents";
import type { TileSize } from "@/libs/theme/tokens";

import type { IconName } from "./icon";
import { getTileShape, IconTile } from "./icon-tile";

const CATEGORY_TILES: Record<
  ProductCategory,
  { icon: IconName; accent: AccentName }
> = {
  produce: { icon: "food-apple", accent: "green" },
  meat: { icon: "food-steak", accent: "red" },
  fish: { icon: "fish", accent: "blue" },
  deli: { icon: "sausage", accent: "pink" },
  dairy: { icon: "cow", accent: "blue" },
  eggs: { icon: "egg", accent: "orange" },
  bakery: { icon: "baguette", accent: "brown" },
  grains: { icon: "rice", accent: "amber" },
  pasta: { icon: "pasta", accent: "orange" },
  pantry: { icon: "food-variant", accent: "amber" },
  condiments: { icon: "shaker", accent: "red" },
  coffee: { icon: "coffee", accent: "brown" },
  snacks: { icon: "cookie", accent: "orange" },
  sweets: { icon: "candy", accent: "pink" },
  frozen: { icon: "snowflake", accent: "blue" },
  beverages: { icon: "bottle-soda-classic", accent: "red" },
  alcohol: { icon: "glass-mug-variant", accent: "amber" },
  cleaning: { icon: "spray-bottle", accent: "teal" },
  personalCare: { icon: "lotion", accent: "indigo" },
  pharmacy: { icon: "pill", accent: "purple" },
  baby: { icon: "baby-bottle", accent: "pink" },
  pet: { icon: "paw", accent: "brown" },
  household: { icon: "lightbulb", accent: "indigo" },
  other: { icon: "basket", accent: "teal" },
};

type ProductIconProps = {
  category: ProductCategory;
  imageUrl?: string | null;
  size?: TileSize;
};

export function ProductIcon({
  category,
  imageUrl,
  size = "md",
}: ProductIconProps): ReactNode {
  const [failedUrl, setFailedUrl] = useState<string | null>(null);
  if (!imageUrl || imageUrl === failedUrl)
    return <IconTile {...CATEGORY_TILES[category]} size={size} />;
  return (
    <Image
      aria-hidden
      source={imageUrl}
      recyclingKey={imageUrl}
      style={getTileShape(size)}
      onError={() => setFailedUrl(imageUrl)}
    />
  );
}
