import { idSchema } from "@notinha/domain/primitives";
import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { AddPhotoScreen } from "@/components/receipts/scan/add-photo-screen";
import { NotFoundScreen } from "@/components/shell/not-found-screen";

export default function AddPhotoRoute(): ReactNode {
  const { data: receiptId } = idSchema.safeParse(
    useLocalSearchParams().receiptId,
  );
  return receiptId ? (
    <AddPhotoScreen receiptId={receiptId} />
  ) : (
    <NotFoundScreen />
  );
}
