import { findNearestCity, getCapital, getCity } from "../cities/cities";
import type { City, Coordinates } from "../geography/area";
import { getDistanceMeters } from "../geography/distance";
import { findCepRegion, type State, STATES } from "../geography/states";
import type { ReceiptReading } from "../reading/receipt-reading";
import { findCepPrefix, readPrintedAddress } from "./address";
import { FEDERAL_DISTRICT_ID } from "./address-city";
import { applyChainName } from "./chain-names";
import type { PrintedStore, StoreMatch } from "./store";
import { formatStoreName } from "./store-name";

/** A CEP prefix this near the user's city is taken to be in it, even when another city's centre is nearer. */
const MAX_HOME_CEP_METERS = 15_000;

export type PrintedHeader = Pick<
  ReceiptReading,
  "storeName" | "taxId" | "address" | "accessKey" | "misreadKeyStateId"
>;

/** Returns the city that the CEP or the key's state leaves no doubt about. */
function findImpliedCity(
  cepPrefix: string | null,
  keyStateId: string | null,
): City | null {
  if (keyStateId === FEDERAL_DISTRICT_ID) return getCapital(keyStateId);
  const region = cepPrefix ? findCepRegion(cepPrefix) : null;
  return region?.isCapital ? getCapital(region.stateId) : null;
}

function guessCity(
  cepPrefix: string | null,
  cepCenter: Coordinates | null,
  homeCity: City | null,
): City | null {
  if (cepCenter)
    return homeCity &&
      getDistanceMeters(homeCity, cepCenter) <= MAX_HOME_CEP_METERS
      ? homeCity
      : findNearestCity(cepCenter);
  const region = cepPrefix ? findCepRegion(cepPrefix) : null;
  if (!region) return homeCity;
  // A CEP of the capital would have decided already.
  const isElsewhere =
    !homeCity?.id.startsWith(region.stateId) ||
    homeCity === getCapital(region.stateId);
  return isElsewhere ? null : homeCity;
}

/**
 * Reads the store that `header` describes. `city` is the printed one, or else a guess from the imported centre of the
 * CEP prefix or from the user's city. It is never in another state than the access key. A misread key only rules out the user's city.
 */
export function describePrintedStore(
  header: PrintedHeader,
  homeCityId: string | null,
  cepCenter: Coordinates | null = null,
): { printedStore: PrintedStore; city: City | null } {
  const stateId = header.accessKey?.slice(0, 2) ?? null;
  const keepInState = (city: City | null): City | null =>
    city?.id.startsWith(stateId ?? "") ? city : null;
  const homeCity = homeCityId?.startsWith(
    stateId ?? header.misreadKeyStateId ?? "",
  )
    ? getCity(homeCityId)
    : null;
  const cepPrefix = findCepPrefix(header.address ?? "");
  const { address, city } = readPrintedAddress(header.address ?? "", {
    nearbyCity: homeCity,
    stateId,
  });
  const printedCity = city ?? keepInState(findImpliedCity(cepPrefix, stateId));
  return {
    printedStore: {
      name: applyChainName(
        formatStoreName(header.storeName ?? ""),
        header.taxId,
      ),
      address,
      cityId: printedCity?.id ?? null,
      stateId:
        stateId ??
        findCepRegion(cepPrefix ?? "")?.stateId ??
        header.misreadKeyStateId ??
        null,
      cepPrefix,
    },
    city: printedCity ?? keepInState(guessCity(cepPrefix, cepCenter, homeCity)),
  };
}

/** Returns the state of a store that a tax id identifies, so that at most its city has to be asked. */
export function findIssuerState({
  taxId,
  printedStore,
}: {
  taxId: string | null;
  printedStore: PrintedStore | null;
}): State | null {
  if (!taxId) return null;
  return STATES.find(({ id }) => id === printedStore?.stateId) ?? null;
}

/** For a ready receipt that was stored without its header: a proposed new store was built from the header alone. */
export function recoverPrintedStore(
  store: StoreMatch | null,
): PrintedStore | null {
  return store?.id === null
    ? {
        name: store.name,
        address: store.address,
        cityId: null,
        stateId: null,
        cepPrefix: null,
      }
    : null;
}
