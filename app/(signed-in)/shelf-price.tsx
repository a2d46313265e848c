import { idSchema } from "@notinha/domain/primitives";
import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { ShelfPriceScreen } from "@/components/prices/shelf/shelf-price-screen";

export default function ShelfPriceRoute(): ReactNode {
  const { productId } = useLocalSearchParams();
  return <ShelfPriceScreen productId={idSchema.safeParse(productId).data} />;
}
