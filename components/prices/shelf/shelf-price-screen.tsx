import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { BarcodeScanner } from "@/components/receipts/scan/barcode-scanner";
import { EmptyState } from "@/components/ui/empty-state";
import { IconButton } from "@/components/ui/icon-button";
import { Screen } from "@/components/ui/screen";

import { ShelfKind } from "./shelf-kind";
import { ShelfProduct, type ShelfProductSubject } from "./shelf-product";

/** Without `productId` it opens the scanner. */
export function ShelfPriceScreen({
  productId,
}: {
  productId?: string;
}): ReactNode {
  const { t } = useTranslation("prices");
  const [subject, setSubject] = useState<
    ShelfProductSubject | "noBarcode" | null
  >(productId ? { type: "product", productId } : null);
  const [isScanning, setIsScanning] = useState(!productId);
  const openScanner = (): void => setIsScanning(true);

  function renderContent(): ReactNode {
    if (subject === "noBarcode") return <ShelfKind />;
    // The key clears the typed price when another product is scanned.
    if (subject)
      return <ShelfProduct key={JSON.stringify(subject)} subject={subject} />;
    return (
      <EmptyState
        illustration="search"
        icon="barcode-scan"
        title={t("shelf.emptyTitle")}
        message={t("shelf.emptyMessage")}
        action={{
          label: t("shelf.scan"),
          icon: "barcode-scan",
          onPress: openScanner,
        }}
        secondaryAction={{
          label: t("shelf.noBarcode"),
          onPress: () => setSubject("noBarcode"),
        }}
      />
    );
  }

  return (
    <Screen
      title={t("shelf.title")}
      actions={
        subject && (
          <IconButton
            icon="barcode-scan"
            label={t("shelf.scanAnother")}
            onPress={openScanner}
          />
        )
      }
    >
      {renderContent()}
      <BarcodeScanner
        isVisible={isScanning}
        onBarcodeScanned={(barcode) => setSubject({ type: "barcode", barcode })}
        onClose={() => setIsScanning(false)}
      />
    </Screen>
  );
}
