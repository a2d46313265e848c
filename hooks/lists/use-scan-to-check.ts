import type { CartLine } from "@notinha/domain/estimates/cart-line";
import { findProductItems } from "@notinha/domain/lists/bought-items";
import {
  createProductSubject,
  type ProductSubject,
} from "@notinha/domain/lists/list-item";
import { getSubjectTitle } from "@notinha/domain/lists/list-text";
import type { ShoppingList } from "@notinha/domain/lists/shopping-list";
import { useTranslation } from "react-i18next";
import { toast } from "sonner-native";

import { usePurchaseHistory } from "../purchases/use-purchases";
import { useBarcodeLookup } from "./use-barcode-lookup";
import { useItemActions } from "./use-item-actions";

/** Checks the item that a barcode fulfils. The cart's products and those that the user has bought need no connection. */
export function useScanToCheck(
  list: ShoppingList,
  lines: CartLine[],
): { checkBarcode: (barcode: string) => void; isLoading: boolean } {
  const { t } = useTranslation("lists");
  const { addItems, setItemsChecked } = useItemActions();
  const history = usePurchaseHistory();
  const { lookUpBarcode, isLoading } = useBarcodeLookup(
    checkProduct,
    t("shopping.barcodeUnknown"),
  );

  function offerProduct(subject: ProductSubject): void {
    const toastId = toast(t("shopping.notListed", { name: subject.name }), {
      action: {
        label: t("addToList.add"),
        onClick() {
          addItems(list.id, [{ subject, qty: 1, checked: true }]);
          toast.dismiss(toastId);
        },
      },
    });
  }

  function checkProduct(subject: ProductSubject): void {
    const items = findProductItems(list.items, {
      ...subject,
      productName: subject.name,
    });
    const item = items.find(({ checked }) => !checked) ?? items[0];
    if (!item) return offerProduct(subject);
    const name = getSubjectTitle(item.subject);
    if (!item.checked) setItemsChecked(list.id, [item], true);
    toast.success(
      t(item.checked ? "shopping.alreadyChecked" : "shopping.checked", {
        name,
      }),
    );
  }

  return {
    isLoading,
    checkBarcode(barcode) {
      const product = [...lines, ...history.products].find(
        (known) => known.product.barcode === barcode && known.product.id,
      )?.product;
      if (product?.id)
        checkProduct(createProductSubject({ ...product, id: product.id }));
      else lookUpBarcode(barcode);
    },
  };
}
