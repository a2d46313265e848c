import { useRouter } from "expo-router";
import type { ReactNode } from "react";

import { Button } from "@/components/ui/button";

type ShopButtonProps = { listId: string; storeId: string; label: string };

export function ShopButton({
  listId,
  storeId,
  label,
}: ShopButtonProps): ReactNode {
  const router = useRouter();
  return (
    <Button
      icon="cart-outline"
      label={label}
      onPress={() => router.push(`/shop/${listId}?storeId=${storeId}`)}
    />
  );
}
