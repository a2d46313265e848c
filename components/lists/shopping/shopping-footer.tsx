import type { CartLine } from "@notinha/domain/estimates/cart-line";
import type { ShoppingList } from "@notinha/domain/lists/shopping-list";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { BarcodeScanner } from "@/components/receipts/scan/barcode-scanner";
import { Button } from "@/components/ui/button";
import { IconButton } from "@/components/ui/icon-button";
import { useScanToCheck } from "@/hooks/lists/use-scan-to-check";
import { useOpenTab } from "@/hooks/ui/use-open-tab";
import { SPACING } from "@/libs/theme/tokens";

export function ShoppingFooter({
  list,
  lines,
}: {
  list: ShoppingList;
  lines: CartLine[];
}): ReactNode {
  const { t } = useTranslation("lists");
  const openTab = useOpenTab();
  const { checkBarcode, isLoading } = useScanToCheck(list, lines);
  const [isScanning, setIsScanning] = useState(false);
  return (
    <View style={styles.footer}>
      <IconButton
        size="large"
        icon="barcode-scan"
        color="primary"
        label={t("detail.scanBarcode")}
        isLoading={isLoading}
        onPress={() => setIsScanning(true)}
      />
      <Button
        label={t("shopping.finish")}
        style={styles.finish}
        onPress={() => openTab("/scan")}
      />
      <BarcodeScanner
        isVisible={isScanning}
        onBarcodeScanned={checkBarcode}
        onClose={() => setIsScanning(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  finish: { flex: 1 },
});
