import { idSchema } from "@notinha/domain/primitives";
import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { NotFoundScreen } from "@/components/shell/not-found-screen";
import { StoreScreen } from "@/components/prices/store/store-screen";

export default function StoreRoute(): ReactNode {
  const { data: id } = idSchema.safeParse(useLocalSearchParams().id);
  return id ? <StoreScreen storeId={id} /> : <NotFoundScreen />;
}
