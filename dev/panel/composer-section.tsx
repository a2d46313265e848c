import { localDateSchema } from "@notinha/domain/primitives";
import { sum } from "es-toolkit";
import { useAtom } from "jotai";
import { type ReactNode, useState } from "react";

import { devStore } from "../dev-store";
import { createCnpj } from "../receipt-generator/identifiers";
import type { SampleStore } from "../receipt-generator/sample-receipt";
import { formatItemRows, parseItemRows } from "../samples/item-rows";
import {
  RECEIPT_SAMPLES,
  type ReceiptSample,
} from "../samples/receipt-samples";
import { receiptSampleAtom } from "../samples/sample-state";
import { SEED_STORES } from "../seed/stores";
import { PanelButton, PanelChoice, PanelInput, PanelSection } from "./controls";
import { closePanel } from "./panel-state";

/** The same name and address always give the same CNPJ, so that two receipts can share a store. */
function getStore(name: string, address: string): SampleStore {
  const checksum = sum(
    [...(name + address)].map(
      (character, index) => character.charCodeAt(0) * (index + 1),
    ),
  );
  return (
    SEED_STORES.find(
      (store) => store.name === name && store.address === address,
    ) ?? { name, address, taxId: createCnpj(checksum) }
  );
}

function ComposerForm({
  sample,
  onSubmit,
}: {
  sample: ReceiptSample;
  onSubmit: (sample: ReceiptSample) => void;
}): ReactNode {
  const [storeName, setStoreName] = useState(sample.store.name);
  const [address, setAddress] = useState(sample.store.address);
  const [date, setDate] = useState(sample.date ?? "");
  const [itemRows, setItemRows] = useState(formatItemRows(sample.items));

  function submitSample(): void {
    if (date && !localDateSchema.safeParse(date).success)
      throw new Error("Use the date format yyyy-MM-dd.");
    onSubmit({
      title: "Composed receipt",
      store: getStore(storeName, address),
      date: date || null,
      items: parseItemRows(itemRows),
      photo: sample.photo,
    });
    closePanel();
  }

  return (
    <>
      <PanelInput label="Store" value={storeName} onChangeText={setStoreName} />
      <PanelInput label="Address" value={address} onChangeText={setAddress} />
      <PanelInput
        label="Date (yyyy-MM-dd)"
        placeholder="Today"
        value={date}
        onChangeText={setDate}
      />
      <PanelInput
        label="Items (description; quantity; price)"
        multiline
        numberOfLines={6}
        value={itemRows}
        onChangeText={setItemRows}
      />
      <PanelButton label="Use this receipt" onPress={submitSample} />
    </>
  );
}

export function ComposerSection(): ReactNode {
  const [sample, setSample] = useAtom(receiptSampleAtom, { store: devStore });
  return (
    <PanelSection title="Sample receipt">
      <PanelChoice
        label="In front of the camera"
        options={RECEIPT_SAMPLES.map(({ title }) => title)}
        value={sample.title}
        onChange={(title) =>
          setSample(
            RECEIPT_SAMPLES.find((preset) => preset.title === title) ?? sample,
          )
        }
      />
      <ComposerForm key={sample.title} sample={sample} onSubmit={setSample} />
    </PanelSection>
  );
}
