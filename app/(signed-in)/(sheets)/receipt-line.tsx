import { idSchema } from "@notinha/domain/primitives";
import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { ReadReceiptLoader } from "@/components/receipts/read-receipt-loader";
import { LineSheet } from "@/components/receipts/review/line-sheet";
import { NotFoundScreen } from "@/components/shell/not-found-screen";

export default function ReceiptLineRoute(): ReactNode {
  const { data: lineId } = idSchema.safeParse(useLocalSearchParams().lineId);
  if (!lineId) return <NotFoundScreen />;
  return (
    <ReadReceiptLoader>
      {(content) => <LineSheet content={content} lineId={lineId} />}
    </ReadReceiptLoader>
  );
}
