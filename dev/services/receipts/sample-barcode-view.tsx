import { parseGlobalGtin } from "@notinha/domain/fiscal/gtin";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { BarcodeCameraProps } from "@/services/receipts/types";

import { PanelButton, PanelInput, PanelRow } from "../../panel/controls";
import { SEED_PRODUCTS } from "../../seed/products";
import { TableScene } from "./table-scene";

const SAMPLE_PRODUCTS = SEED_PRODUCTS.filter(({ code }) =>
  parseGlobalGtin(code),
).slice(0, 2);

/** Reports the barcode of a sample product, or the digits that are typed. */
export function SampleBarcodeView({
  isTorchOn,
  onBarcodeScanned,
}: BarcodeCameraProps): ReactNode {
  return (
    <TableScene isTorchOn={isTorchOn}>
      <View style={styles.controls}>
        <PanelRow>
          {SAMPLE_PRODUCTS.map(({ code, description }) => (
            <PanelButton
              key={code}
              label={description}
              onPress={() => onBarcodeScanned(code)}
            />
          ))}
        </PanelRow>
        <PanelInput
          label="Barcode in front of the camera"
          inputMode="numeric"
          onSubmitEditing={({ nativeEvent }) =>
            onBarcodeScanned(nativeEvent.text)
          }
        />
      </View>
    </TableScene>
  );
}

const styles = StyleSheet.create({
  controls: { position: "absolute", left: 16, right: 16, bottom: 24, gap: 12 },
});
