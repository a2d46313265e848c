import { deburr } from "es-toolkit";

import type { City } from "../geography/area";
import { foldText } from "../reading/keywords";
import { getEditSimilarity } from "../search/word-similarity";
import { areAddressesAlike, formatAddress, parseAddress } from "./address";
import type { PrintedStore, StoreChoice, StoreTexts } from "./store";
import { listDistinctiveWords } from "./store-name";
import {
  createNeutralName,
  renameNeutralStore,
  type SourcedTexts,
  type TextSource,
} from "./store-texts";

/** What a user typed for a store. A field that they left as it was is null. */
export type TypedTexts = { name: string | null; address: string | null };

/** One letter in five: a word of four letters must be printed, but for characters that OCR confuses. */
const MIN_TYPED_WORD_SIMILARITY = 0.8;
/** Comparison ignores other characters, so they could carry a message. */
const PLAIN_TEXT_PATTERN = /^[A-Za-zÀ-ÿ\d .,'’&/º°-]+$/;

export function hasTypedText(texts: TypedTexts | null | undefined): boolean {
  return Boolean(texts?.name ?? texts?.address);
}

/** Returns the texts of `choice` that neither the store nor the app's own proposal supplied, or null when it has none. */
export function findTypedTexts(
  choice: StoreChoice,
  store: StoreTexts,
  printedStore: PrintedStore | null,
  city: City,
): TypedTexts | null {
  const texts = choice.type === "new" ? choice : choice.correction;
  if (!texts) return null;
  // A new store's form starts with the print, or with a neutral name.
  const proposed = choice.type === "new" ? printedStore : null;
  const neutralNames = [texts.address, printedStore?.address ?? ""].map(
    (address) => createNeutralName(address, city),
  );
  const untypedNames = [store.name, proposed?.name, ...neutralNames];
  const untypedAddresses = [store.address, proposed?.address, ""];
  return {
    name: untypedNames.includes(texts.name) ? null : texts.name,
    address: untypedAddresses.includes(texts.address) ? null : texts.address,
  };
}

/** True when `typedText` only respells `printedText`, so that no message can ride on a real name. */
function agreesWithPrint(typedText: string, printedText: string): boolean {
  const printedWords = listDistinctiveWords(printedText);
  const typedWords = listDistinctiveWords(typedText);
  const isPrinted = (word: string): boolean =>
    printedWords.some((printedWord) =>
      /\d/.test(word)
        ? word === printedWord
        : getEditSimilarity(
            foldText(word.toUpperCase()),
            foldText(printedWord.toUpperCase()),
          ) >= MIN_TYPED_WORD_SIMILARITY,
    );
  return (
    PLAIN_TEXT_PATTERN.test(typedText) &&
    typedWords.length > 0 &&
    typedWords.length === printedWords.length &&
    typedWords.every(isPrinted)
  );
}

/** Ignores case and accents only. */
function areTextsEqual(first: string | null, second: string): boolean {
  return (
    first !== null &&
    deburr(first).toLowerCase() === deburr(second).toLowerCase()
  );
}

/** Returns the source that a typed text becomes public with, or null. One user's spelling stays open to later readings. */
function getTypedSource(
  source: TextSource,
  isPrinted: boolean,
  isSeconded: boolean,
): TextSource | null {
  if (source === "moderator") return null;
  if (isSeconded) return "confirmed";
  return isPrinted && source !== "confirmed" ? "inherited" : null;
}

function normalizeAddress(address: string | null): string | null {
  return address && formatAddress(parseAddress(address));
}

/** Returns the store's public texts, with those of `typedTexts` that the print or another user's proposal agrees with. */
export function applyTypedTexts(
  store: SourcedTexts,
  { name, address: typedAddress }: TypedTexts,
  {
    printedStore,
    otherProposals,
    city,
  }: {
    printedStore: PrintedStore | null;
    otherProposals: TypedTexts[];
    city: City;
  },
): SourcedTexts {
  const address = normalizeAddress(typedAddress);
  const printedAddress = printedStore?.address ?? "";
  const nameSource =
    name &&
    getTypedSource(
      store.nameSource,
      agreesWithPrint(name, printedStore?.name ?? ""),
      otherProposals.some((other) => areTextsEqual(other.name, name)),
    );
  const addressSource =
    address &&
    getTypedSource(
      store.addressSource,
      agreesWithPrint(address, printedAddress) &&
        areAddressesAlike(address, printedAddress),
      otherProposals.some((other) =>
        areTextsEqual(normalizeAddress(other.address), address),
      ),
    );
  return renameNeutralStore(
    {
      ...store,
      ...(nameSource && { name, nameSource }),
      ...(addressSource && { address, addressSource }),
    },
    city,
  );
}

/** Returns the part of a proposal that the store's public texts do not already say. */
export function removePublicTexts(
  { name, address }: TypedTexts,
  store: StoreTexts,
): TypedTexts {
  return {
    name: areTextsEqual(name, store.name) ? null : name,
    address: areTextsEqual(normalizeAddress(address), store.address)
      ? null
      : address,
  };
}
