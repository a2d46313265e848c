import { compact } from "es-toolkit";
import { z } from "zod";

import type { City } from "../geography/area";
import { arePlacesAlike, formatAddress, parseAddress } from "./address";
import { countDefects, selectBestReading } from "./best-reading";
import {
  MAX_STORE_NAME_LENGTH,
  type PrintedStore,
  type StoreTexts,
} from "./store";
import {
  areStoreNamesAlike,
  formatStoreName,
  listDistinctiveWords,
} from "./store-name";
import { hasSeveralBanners } from "./trade-names";

/**
 * Where a public name or address comes from, weakest first.
 * - `neutral`: nothing legible is known yet.
 * - `printed`: the best of the store's own readings.
 * - `inherited`: from another branch's print, one user's respelling, or of unknown origin. Readings only correct its spelling.
 * - `confirmed`: imported, or typed by two users.
 * - `moderator`: final.
 */
export const textSourceSchema = z.enum([
  "neutral",
  "printed",
  "inherited",
  "confirmed",
  "moderator",
]);
export type TextSource = z.infer<typeof textSourceSchema>;

export type SourcedTexts = StoreTexts & {
  nameSource: TextSource;
  addressSource: TextSource;
};

function isSourceConfirmed(source: TextSource): boolean {
  return source === "confirmed" || source === "moderator";
}

/** Names a store by its public address. Store names are data, so it is Portuguese for every user. */
export function createNeutralName(address: string, city: City): string {
  const { street } = parseAddress(address);
  const isFeminineType =
    /^(Rua|Avenida|Alameda|Rodovia|Estrada|Travessa|Praça) /.test(street);
  const name = isFeminineType
    ? `Mercado na ${street}`
    : `Mercado em ${city.name}`;
  return name.slice(0, MAX_STORE_NAME_LENGTH).trim();
}

function removeNeighborhood({ name, address }: StoreTexts): string {
  const { neighborhood } = parseAddress(address);
  if (!neighborhood || !name.endsWith(` ${neighborhood}`)) return name;
  const chainName = name.slice(0, -neighborhood.length).replace(/[\s-]+$/, "");
  return listDistinctiveWords(chainName).length > 0 ? chainName : name;
}

/** Returns the name that a company's branches give a new one, without any branch's own neighbourhood. */
export function findChainName(
  branches: SourcedTexts[],
  printedName: string | null,
): Pick<SourcedTexts, "name" | "nameSource"> | null {
  const namedBranches = branches.filter(
    ({ nameSource }) => nameSource !== "neutral",
  );
  if (
    compact([printedName, ...namedBranches.map(({ name }) => name)]).some(
      hasSeveralBanners,
    )
  )
    return null;
  const confirmedBranches = namedBranches.filter(({ nameSource }) =>
    isSourceConfirmed(nameSource),
  );
  const isConfirmed = confirmedBranches.length > 0;
  const name = selectBestReading(
    (isConfirmed ? confirmedBranches : namedBranches).map(removeNeighborhood),
  );
  if (!name) return null;
  if (isConfirmed) return { name, nameSource: "confirmed" };
  const isPrintMoreLegible =
    printedName !== null && countDefects(printedName) < countDefects(name);
  return isPrintMoreLegible ? null : { name, nameSource: "inherited" };
}

/** Chooses the street, the number and the neighbourhood separately, since a photo often shows only some of them well. */
function mergeAddresses(addresses: string[]): string {
  const parts = addresses.map(parseAddress);
  const selectPart = (texts: (string | undefined)[]): string =>
    selectBestReading(compact(texts)) ?? "";
  return formatAddress({
    street: selectPart(parts.map(({ street }) => street)),
    houseNumber:
      Number(
        selectPart(parts.map(({ houseNumber }) => houseNumber?.toString())),
      ) || null,
    neighborhood: selectPart(parts.map(({ neighborhood }) => neighborhood)),
  });
}

function improveAddress(
  { address, addressSource }: SourcedTexts,
  readings: string[],
): Pick<SourcedTexts, "address" | "addressSource"> {
  if (readings.length === 0 || isSourceConfirmed(addressSource))
    return { address, addressSource };
  if (addressSource !== "inherited" || address === "")
    return { address: mergeAddresses(readings), addressSource: "printed" };
  const { street } = parseAddress(address);
  const spellings = readings.filter((reading) =>
    arePlacesAlike(parseAddress(reading).street, street),
  );
  return {
    address:
      spellings.length > 0 ? mergeAddresses([address, ...spellings]) : address,
    addressSource,
  };
}

function improveName(
  { name, nameSource }: SourcedTexts,
  readings: string[],
): Pick<SourcedTexts, "name" | "nameSource"> {
  if (isSourceConfirmed(nameSource)) return { name, nameSource };
  if (nameSource === "inherited" && formatStoreName(name) !== null) {
    const spellings = readings.filter((reading) =>
      areStoreNamesAlike(reading, name),
    );
    return {
      name: selectBestReading([name, ...spellings]) ?? name,
      nameSource,
    };
  }
  const bestName = selectBestReading(readings);
  return bestName
    ? { name: bestName, nameSource: "printed" }
    : { name, nameSource };
}

/** A neutral name follows the store's address and city. */
export function renameNeutralStore<Texts extends SourcedTexts>(
  texts: Texts,
  city: City,
): Texts {
  return texts.nameSource === "neutral"
    ? { ...texts, name: createNeutralName(texts.address, city) }
    : texts;
}

/** Returns the public name and address that `readings` give a store. */
export function improveStoreTexts(
  texts: SourcedTexts,
  readings: PrintedStore[],
  city: City,
): SourcedTexts {
  return renameNeutralStore(
    {
      ...improveName(texts, compact(readings.map(({ name }) => name))),
      ...improveAddress(texts, compact(readings.map(({ address }) => address))),
    },
    city,
  );
}
