import { getCity } from "../cities/cities";
import type { City } from "../geography/area";
import type { ReceiptReading } from "../reading/receipt-reading";
import { readPrintedAddress } from "./address";
import { formatStoreName } from "./store-name";

export type PrintedHeader = Pick<
  ReceiptReading,
  "storeName" | "taxId" | "address" | "accessKey"
>;

/** Returns the name, address and city of the store that `header` describes. */
export function describePrintedStore(
  header: PrintedHeader,
  fallbackCityId: string | null,
): { name: string | null; address: string; city: City | null } {
  const stateId = header.accessKey?.slice(0, 2) ?? null;
  const isFallbackInState = fallbackCityId?.startsWith(stateId ?? "");
  const fallbackCity =
    fallbackCityId && isFallbackInState ? getCity(fallbackCityId) : null;
  const { address, city } = readPrintedAddress(header.address ?? "", {
    nearbyCity: fallbackCity,
    stateId,
  });
  return {
    name: formatStoreName(header.storeName ?? ""),
    address,
    city: city ?? fallbackCity,
  };
}
