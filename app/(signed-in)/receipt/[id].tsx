import { idSchema } from "@notinha/domain/primitives";
import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { ReceiptScreen } from "@/components/receipts/receipt-screen";
import { NotFoundScreen } from "@/components/shell/not-found-screen";

export default function ReceiptRoute(): ReactNode {
  const { data: id } = idSchema.safeParse(useLocalSearchParams().id);
  return id ? <ReceiptScreen key={id} receiptId={id} /> : <NotFoundScreen />;
}
