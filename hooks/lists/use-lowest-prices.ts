import type { CartLine } from "@notinha/domain/estimates/cart-line";
import {
  type ComparisonItem,
  getComparisonItems,
} from "@notinha/domain/lists/comparison";
import type { ItemPrices } from "@notinha/domain/lists/comparison-operations";
import { getItemId } from "@notinha/domain/lists/list-item";
import type { ShoppingList } from "@notinha/domain/lists/shopping-list";
import { isCurrentPrice } from "@notinha/domain/prices/price";
import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";
import { zipObject } from "es-toolkit";
import { useEffect, useEffectEvent } from "react";

import { callOperation } from "@/api/operations";
import { useServices } from "@/services/services-context";

import { useArea } from "../accounts/use-user";
import { cacheKeys } from "../core/cache-keys";
import { useToday } from "../core/use-today";

type PricesByItemKey = Record<string, ItemPrices>;

/** Each getter returns null when there is nothing nearby, and undefined until the item has been looked up. */
export type LowestPrices = {
  getLowestOffer: (itemId: string) => CartLine | null | undefined;
  getEstimate: (itemId: string) => ItemPrices["estimate"] | undefined;
  /** True when the lookup failed and no earlier prices are cached. */
  hasFailed: boolean;
  refetch: () => unknown;
};

/** The quantity is part of the key, because it decides which packs are cheapest. */
function getItemKey({ subject, qty }: ComparisonItem): string {
  return `${getItemId(subject)} ${qty}`;
}

/** One cache entry serves the whole list, so its prices survive edits and stay available offline. */
export function useLowestPrices(list: ShoppingList): LowestPrices {
  const { firebase } = useServices();
  const queryClient = useQueryClient();
  const area = useArea();
  const today = useToday();
  const queryKey = cacheKeys.operationCall("getLowestPrices", [list.id, area]);
  const listItems = getComparisonItems(list.items);

  async function fetchPrices(
    items: ComparisonItem[],
  ): Promise<PricesByItemKey> {
    const { itemPrices } = await callOperation(firebase, "getLowestPrices", {
      items,
      area,
    });
    return zipObject(items.map(getItemKey), itemPrices);
  }

  const { data, dataUpdatedAt, isFetching, isLoadingError, refetch } = useQuery(
    {
      queryKey,
      queryFn: () => fetchPrices(listItems),
      enabled: listItems.length > 0,
    },
  );
  const { mutate: addPrices } = useMutation({
    mutationFn: fetchPrices,
    onSuccess: (prices) =>
      queryClient.setQueryData<PricesByItemKey>(
        queryKey,
        (cached) => ({ ...cached, ...prices }),
        { updatedAt: dataUpdatedAt },
      ),
  });

  // An added item is looked up alone, which costs a few reads where the whole list costs hundreds.
  const addedItems = listItems.filter(
    (item) => data && !(getItemKey(item) in data),
  );
  const addedKeys = addedItems.map(getItemKey).join();
  const fetchAddedPrices = useEffectEvent(() => addPrices(addedItems));
  useEffect(() => {
    if (addedKeys !== "" && !isFetching) fetchAddedPrices();
  }, [addedKeys, isFetching]);

  const pricesByItemId = new Map(
    listItems.map((item) => [
      getItemId(item.subject),
      data?.[getItemKey(item)],
    ]),
  );
  return {
    hasFailed: isLoadingError,
    refetch,
    getLowestOffer(itemId) {
      const offer = pricesByItemId.get(itemId)?.lowestOffer;
      const isStale =
        offer?.lastPrice && !isCurrentPrice(offer.lastPrice, today);
      return isStale ? null : offer;
    },
    getEstimate: (itemId) => pricesByItemId.get(itemId)?.estimate,
  };
}
