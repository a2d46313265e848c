import type { ProductCategory } from "@notinha/domain/products/product";
import { Image } from "expo-image";
import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import { SvgXml } from "react-native-svg";

import { findPicture } from "@/libs/pictures/find-picture";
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

const PICTURE_SIZE = "86%";

type ProductIconProps = {
  category: ProductCategory;
  /** A product's name or a kind, which chooses the picture. */
  name?: string;
  imageUrl?: string | null;
  size?: TileSize;
};

export function ProductIcon({
  category,
  name,
  imageUrl,
  size = "md",
}: ProductIconProps): ReactNode {
  const [failedUrl, setFailedUrl] = useState<string | null>(null);
  if (!imageUrl || imageUrl === failedUrl) {
    const picture = name && findPicture(name);
    if (!picture) return <IconTile {...CATEGORY_TILES[category]} size={size} />;
    return (
      <View aria-hidden style={[getTileShape(size), styles.picture]}>
        <SvgXml xml={picture} width={PICTURE_SIZE} height={PICTURE_SIZE} />
      </View>
    );
  }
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

const styles = StyleSheet.create({
  picture: { alignItems: "center", justifyContent: "center" },
});
