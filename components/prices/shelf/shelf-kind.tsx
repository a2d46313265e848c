import { isKindIncluded } from "@notinha/domain/lists/item-kind";
import { getMeasureUnit } from "@notinha/domain/prices/measure-price";
import {
  parseSizeInput,
  SIZE_UNITS,
  type SizeUnit,
  suggestKinds,
} from "@notinha/domain/prices/shelf-item-input";
import type { ShelfItem } from "@notinha/domain/prices/shelf-price";
import { MAX_PRODUCT_NAME_LENGTH } from "@notinha/domain/products/product";
import { type ReactNode, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";

import { YouPaidSection } from "@/components/purchases/you-paid-section";
import { Chip, ChipRow } from "@/components/ui/chip";
import {
  CachedDataBanner,
  RemoteFallback,
} from "@/components/ui/remote-content";
import { SegmentedControl } from "@/components/ui/segmented-control";
import { TextField } from "@/components/ui/text-field";
import { useShelfPrices } from "@/hooks/prices/use-prices";
import { usePurchaseHistory } from "@/hooks/purchases/use-purchases";

import { KindOffers } from "./kind-offers";
import { VerdictCard } from "./verdict-card";

/** Asks what the item is and how much it holds, and compares it with its kind per kilogram, litre or piece. */
export function ShelfKind(): ReactNode {
  const { t } = useTranslation("prices");
  const [kindText, setKindText] = useState("");
  const [kind, setKind] = useState<string | null>(null);
  const [amountText, setAmountText] = useState("");
  const [sizeUnit, setSizeUnit] = useState<SizeUnit>("g");
  const suggestions = useMemo(() => suggestKinds(kindText), [kindText]);
  const shelfPrices = useShelfPrices(kind ? { type: "kind", kind } : null);
  const size = parseSizeInput(amountText, sizeUnit);
  const item: ShelfItem = { unit: "un", size };
  const ownProduct = usePurchaseHistory().products.find(
    ({ product }) =>
      kind &&
      isKindIncluded(kind, product.kind) &&
      getMeasureUnit(product) === getMeasureUnit(item),
  )?.product;

  function selectKind(selectedKind: string): void {
    setKind(selectedKind);
    setKindText(selectedKind);
  }

  return (
    <>
      <TextField
        label={t("shelf.kind")}
        placeholder={t("shelf.kindPlaceholder")}
        hint={
          kindText.trim() && suggestions.length === 0
            ? t("shelf.noKind")
            : undefined
        }
        maxLength={MAX_PRODUCT_NAME_LENGTH}
        autoCorrect={false}
        value={kindText}
        onChangeText={(text) => {
          setKindText(text);
          setKind(null);
        }}
        onSubmitEditing={() => suggestions[0] && selectKind(suggestions[0])}
      />
      {!kind && (
        <ChipRow>
          {suggestions.map((suggestion) => (
            <Chip
              key={suggestion}
              variant="surface"
              label={suggestion}
              onPress={() => selectKind(suggestion)}
            />
          ))}
        </ChipRow>
      )}
      {kind && (
        <>
          <TextField
            autoFocus={amountText === ""}
            label={t("shelf.size")}
            hint={size ? undefined : t("shelf.sizeHint")}
            error={amountText.trim() && !size ? t("shelf.sizeInvalid") : null}
            keyboardType="decimal-pad"
            value={amountText}
            onChangeText={setAmountText}
          />
          <SegmentedControl
            options={SIZE_UNITS.map((value) => ({
              value,
              label: t(`shelf.sizeUnits.${value}`),
            }))}
            value={sizeUnit}
            onValueChange={setSizeUnit}
          />
          <CachedDataBanner remote={shelfPrices} />
          {shelfPrices.data ? (
            <VerdictCard
              item={{ ...item, kind }}
              references={size && shelfPrices.data}
              ownPrice={null}
              hasAutoFocus={false}
            />
          ) : (
            <RemoteFallback remote={shelfPrices} />
          )}
          {size && ownProduct && <YouPaidSection product={ownProduct} />}
          <KindOffers item={item} offers={shelfPrices.data?.kindOffers ?? []} />
        </>
      )}
    </>
  );
}
