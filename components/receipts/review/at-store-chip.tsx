import { isPurchaseMinutesAgo } from "@notinha/domain/stores/recent-purchase";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { ReadReceipt } from "@/hooks/receipts/use-receipt";
import { useAtStorePin } from "@/hooks/receipts/use-store-pin";
import { useStoreSelector } from "@/hooks/receipts/use-store-selection";
import { useServices } from "@/services/services-context";

import { Chip } from "../../ui/chip";

/** Places the pin at the device with one tap, for a store without one and a purchase of minutes ago. */
export function AtStoreChip({ content }: { content: ReadReceipt }): ReactNode {
  const { t } = useTranslation("receipts");
  const { clock } = useServices();
  const selector = useStoreSelector(content);
  const { pinAtDevice, isLocating } = useAtStorePin(selector);
  const { selection } = selector;
  const isOffered =
    selection?.pin === null &&
    selection.store.locationPrecision !== "exact" &&
    isPurchaseMinutesAgo(
      content.receipt.purchasedAt,
      content.detail.purchaseTime,
      clock.getTime(),
    );
  if (!isOffered) return null;
  return (
    <Chip
      isSuggested
      icon={isLocating ? "crosshairs" : "crosshairs-gps"}
      label={t(isLocating ? "pin.locating" : "pin.atStore")}
      onPress={pinAtDevice}
    />
  );
}
