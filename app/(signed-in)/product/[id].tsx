import { idSchema } from "@notinha/domain/primitives";
import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { ProductScreen } from "@/components/prices/product/product-screen";
import { NotFoundScreen } from "@/components/shell/not-found-screen";

export default function ProductRoute(): ReactNode {
  const { data: id } = idSchema.safeParse(useLocalSearchParams().id);
  return id ? <ProductScreen productId={id} /> : <NotFoundScreen />;
}
