import { MaterialCommunityIcons } from "@expo/vector-icons";
import { getBrasiliaDate } from "@notinha/domain/calendar";
import { sumBy } from "es-toolkit";
import { useAtomValue } from "jotai";
import {
  type ReactNode,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
} from "react";
import { StyleSheet, Text, View } from "react-native";

import { formatAmount } from "@/libs/format/numbers";
import type { ReceiptCameraProps } from "@/services/receipts/types";

import { devStore } from "../../dev-store";
import { createAccessKey } from "../../receipt-generator/identifiers";
import { getLineTotalCents } from "../../receipt-generator/sample-receipt";
import type { ReceiptSample } from "../../samples/receipt-samples";
import { receiptSampleAtom } from "../../samples/sample-state";
import { devClock } from "../core/clock";
import { callControl } from "../core/stack";
import { TableScene } from "./table-scene";

const FRAME_INTERVAL_MS = 600;
const MAX_SHOWN_ITEM_COUNT = 11;

function SamplePaper({ sample }: { sample: ReceiptSample }): ReactNode {
  const items =
    sample.photo === "summary" || sample.photo === "paymentSlip"
      ? []
      : sample.items;
  return (
    <View
      aria-hidden
      style={[styles.paper, sample.photo === "blurry" && styles.blurry]}
    >
      <Text allowFontScaling={false} style={[styles.print, styles.heading]}>
        {sample.store.name.toUpperCase()}
      </Text>
      <Text allowFontScaling={false} style={[styles.print, styles.address]}>
        {sample.store.address}
      </Text>
      {items.slice(0, MAX_SHOWN_ITEM_COUNT).map((item, index) => (
        <View key={index} style={styles.item}>
          <Text allowFontScaling={false} numberOfLines={1} style={styles.print}>
            {item.description}
          </Text>
          <Text allowFontScaling={false} style={[styles.print, styles.price]}>
            {formatAmount("pt", getLineTotalCents(item))}
          </Text>
        </View>
      ))}
      <View style={[styles.item, styles.total]}>
        <Text allowFontScaling={false} style={[styles.print, styles.heading]}>
          TOTAL R$
        </Text>
        <Text allowFontScaling={false} style={[styles.print, styles.heading]}>
          {formatAmount("pt", sumBy(sample.items, getLineTotalCents))}
        </Text>
      </View>
      {sample.photo !== "paymentSlip" && (
        <MaterialCommunityIcons name="qrcode" size={64} style={styles.qrCode} />
      )}
    </View>
  );
}

/** Shows the dev panel's sample on a table. The dev backend renders the photo itself. */
export function SampleReceiptView({
  ref,
  isTorchOn,
  onReady,
  onQrCodeScanned,
}: ReceiptCameraProps): ReactNode {
  const sample = useAtomValue(receiptSampleAtom, { store: devStore });
  // A long sample has several photos, one for each press of the shutter.
  const remainingPhotos = useRef<string[]>([]);

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      if (remainingPhotos.current.length === 0)
        remainingPhotos.current = await callControl("photographSample", sample);
      const photo = remainingPhotos.current.shift();
      if (!photo) throw new Error("photographSample returned no photo");
      return photo;
    },
  }));

  const reportReady = useEffectEvent(onReady);
  const reportFrame = useEffectEvent(() => {
    if (sample.photo === "clear")
      onQrCodeScanned(
        createAccessKey(
          sample.store.taxId,
          getBrasiliaDate(devClock.getTime()),
          1,
        ),
      );
  });
  useEffect(() => {
    remainingPhotos.current = [];
    reportReady();
    const timer = setInterval(() => reportFrame(), FRAME_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [sample]);

  return (
    <TableScene isTorchOn={isTorchOn}>
      <SamplePaper sample={sample} />
    </TableScene>
  );
}

const styles = StyleSheet.create({
  paper: {
    position: "absolute",
    top: "17%",
    left: "22%",
    width: "56%",
    height: "51.5%",
    gap: 9,
    padding: 16,
    overflow: "hidden",
    borderRadius: 3,
    backgroundColor: "#F8F6EE",
    boxShadow: "0 12px 32px rgba(0, 0, 0, 0.5)",
    transform: [{ rotate: "1.5deg" }],
  },
  blurry: { filter: "blur(3px)" },
  print: { fontFamily: "monospace", fontSize: 9, color: "#55534D" },
  heading: { fontSize: 10, fontWeight: "700", textAlign: "center" },
  address: {
    paddingBottom: 10,
    textAlign: "center",
    borderBottomWidth: 1,
    borderStyle: "dashed",
    borderColor: "#BDB9AE",
  },
  item: { flexDirection: "row", justifyContent: "space-between", gap: 8 },
  price: { flexShrink: 0 },
  total: { marginTop: "auto" },
  qrCode: { alignSelf: "center", color: "#55534D" },
});
