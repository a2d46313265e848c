import {
  getComparisonItems,
  type Offer,
} from "@notinha/domain/lists/comparison";
import {
  type ComparableSubject,
  getItemId,
} from "@notinha/domain/lists/list-item";
import type { ShoppingList } from "@notinha/domain/lists/shopping-list";
import { isCurrentPrice } from "@notinha/domain/prices/price";
import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";
import { useEffect, useEffectEvent } from "react";

import { callOperation } from "@/api/operations";
import { useServices } from "@/services/services-context";

import { cacheKeys } from "../core/cache-keys";
import { useToday } from "../core/use-today";
import { useArea } from "../accounts/use-user";

type OffersByItemId = Record<string, Offer | null>;

type LowestPrices = {
  /** Returns null without a current price nearby, and undefined until the item has been looked up. */
  getLowestOffer: (itemId: string) => Offer | null | undefined;
  refetch: () => unknown;
};

/** One cache entry serves the whole list, so its prices survive edits and stay available offline. */
export function useLowestPrices(list: ShoppingList): LowestPrices {
  const { firebase } = useServices();
  const queryClient = useQueryClient();
  const area = useArea();
  const today = useToday();
  const queryKey = cacheKeys.operationCall("getLowestPrices", [list.id, area]);
  const listSubjects = getComparisonItems(list.items).map(
    ({ subject }) => subject,
  );

  async function fetchOffers(
    subjects: ComparableSubject[],
  ): Promise<OffersByItemId> {
    const input = { subjects, area };
    return (await callOperation(firebase, "getLowestPrices", input))
      .offersByItemId;
  }

  const { data, dataUpdatedAt, isFetching, refetch } = useQuery({
    queryKey,
    queryFn: () => fetchOffers(listSubjects),
    enabled: listSubjects.length > 0,
  });
  const { mutate: addOffers } = useMutation({
    mutationFn: fetchOffers,
    onSuccess: (offers) =>
      queryClient.setQueryData<OffersByItemId>(
        queryKey,
        (cached) => ({ ...cached, ...offers }),
        { updatedAt: dataUpdatedAt },
      ),
  });

  // An added item is looked up alone, which costs a few reads where the whole list costs hundreds.
  const addedSubjects = listSubjects.filter(
    (subject) => data && !(getItemId(subject) in data),
  );
  const addedItemIds = addedSubjects.map(getItemId).join();
  const fetchAddedOffers = useEffectEvent(() => addOffers(addedSubjects));
  useEffect(() => {
    if (addedItemIds !== "" && !isFetching) fetchAddedOffers();
  }, [addedItemIds, isFetching]);

  return {
    refetch,
    getLowestOffer(itemId) {
      const offer = data?.[itemId];
      return offer && (isCurrentPrice(offer, today) ? offer : null);
    },
  };
}
