import type { ReceiptDetail } from "@notinha/domain/receipts/receipt";
import type { StoreSelection } from "@notinha/domain/receipts/review/review-draft";
import { findIssuerState } from "@notinha/domain/stores/printed-store";
import type { StoreMatch } from "@notinha/domain/stores/store";
import { useRouter } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useFormatStoreAddress } from "@/hooks/receipts/use-format-store-address";
import { useIsLayoutNarrow } from "@/hooks/ui/use-is-layout-narrow";

import { StoreAvatar } from "../ui/avatar";
import { Button } from "../ui/button";
import { Chip } from "../ui/chip";
import { IconButton } from "../ui/icon-button";
import { IconTile } from "../ui/icon-tile";
import { Row } from "../ui/row";

/** The receipt's store, with the button that changes it. */
export function ReceiptStoreRow({
  detail,
  store,
}: {
  detail: ReceiptDetail;
  store: StoreMatch | null;
}): ReactNode {
  const { t } = useTranslation("receipts");
  const router = useRouter();
  const formatStoreAddress = useFormatStoreAddress();
  const isNarrow = useIsLayoutNarrow();
  const accessibilityLabel = t(
    store ? "store.changeLabel" : "store.chooseLabel",
  );
  const openStoreSheet = (): void =>
    router.push(`/receipt-store?receiptId=${detail.id}`);
  const [missingTitle, missingMessage] = findIssuerState(detail)
    ? [
        detail.printedStore?.name ?? t("store.missingTitle"),
        t("store.cityMissing"),
      ]
    : [t("store.missingTitle"), t("store.missingMessage")];
  return (
    <Row
      title={store?.name ?? missingTitle}
      subtitle={store ? formatStoreAddress(store) : missingMessage}
      leading={
        store ? (
          <StoreAvatar name={store.name} />
        ) : (
          <IconTile icon="store-search" accent="orange" />
        )
      }
      trailingControl={
        isNarrow ? (
          <IconButton
            variant="plain"
            icon="pencil-outline"
            color="primary"
            label={accessibilityLabel}
            onPress={openStoreSheet}
          />
        ) : (
          <Button
            variant="text"
            label={t(store ? "store.change" : "store.choose")}
            accessibilityLabel={accessibilityLabel}
            onPress={openStoreSheet}
          />
        )
      }
    />
  );
}

export function PinChip({
  receiptId,
  selection,
}: {
  receiptId: string;
  selection: StoreSelection;
}): ReactNode {
  const { t } = useTranslation("receipts");
  const router = useRouter();
  const isConfirmed = selection.pin !== null;
  const actionKey =
    selection.store.locationPrecision === "exact" ? "pin.adjust" : "pin.place";
  return (
    <Chip
      icon={isConfirmed ? "map-marker-check" : "map-marker-outline"}
      label={t(isConfirmed ? "pin.confirmed" : actionKey)}
      isSelected={isConfirmed}
      onPress={() => router.push(`/store-pin?receiptId=${receiptId}`)}
    />
  );
}
