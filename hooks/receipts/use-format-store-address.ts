import { getCity } from "@notinha/domain/cities/cities";
import type { StoreMatch } from "@notinha/domain/stores/store";

import { joinDetails } from "@/libs/format/join-details";

import { useUser } from "../accounts/use-user";

/** Gives the street, which tells branches apart, and the city when it is not the user's own. */
export function useFormatStoreAddress(): (store: StoreMatch) => string {
  const { homeCity } = useUser();
  return ({ address, cityId }) =>
    address && cityId === homeCity?.id
      ? address
      : joinDetails(address, getCity(cityId)?.name ?? null);
}
