import { findBaseKind } from "./describe-product";
import { isIllegible } from "./legibility";
import { findLooseGoods } from "./loose-goods";
import { chooseName, createReading, type NameReading } from "./name-readings";
import { parseDescription } from "./parse-description";
import type { SaleUnit } from "./product";
import { FALLBACK_NAME } from "./product-name";
import { respellProductName } from "./respell-name";
import { agreesWithPrint, createNeutralProductName } from "./typed-name";

/** `importedName` is the operator's catalogue's name for the barcode. `rawText` is empty for a line that a user added. */
export type NamedLine = {
  rawText: string;
  barcode: string | null;
  unit: SaleUnit;
  importedName: string | null;
};

type PublicName = {
  /** The name that applies while there are no `readings`. */
  name: string;
  readings: NameReading[];
  /** A typed name that needs a second user or a moderator. */
  proposedName: string | null;
};

/** Loose goods are named by their kind, and an illegible print names nothing. */
export function listLineReadings(line: NamedLine): NameReading[] {
  if (findLooseGoods(line)) return [];
  const { rawText, importedName } = line;
  return [
    ...(importedName ? [createReading(importedName, "import")] : []),
    ...(isIllegible(parseDescription(rawText))
      ? []
      : [createReading(rawText, "print")]),
  ];
}

/** Returns the name that Review proposes for a line's new product. */
export function proposeLineName(line: NamedLine): string {
  return (
    findLooseGoods(line)?.name ??
    chooseName(listLineReadings(line)) ??
    chooseName([createReading(line.rawText, "print")]) ??
    FALLBACK_NAME
  );
}

/** Decides what others may see of a line that its owner published as a new product named `productName`. */
export function decidePublicName(
  line: NamedLine,
  productName: string,
): PublicName {
  const name = respellProductName(productName);
  const readings = listLineReadings(line);
  const printedName = findLooseGoods(line)?.name ?? chooseName(readings);
  if (name === printedName) return { name, readings, proposedName: null };
  const isTyped = name !== proposeLineName(line);
  if (isTyped && agreesWithPrint(name, line.rawText))
    return {
      name,
      readings: [createReading(name, "typed"), ...readings],
      proposedName: null,
    };

  const typedKind = findBaseKind(name);
  const isOtherProduct =
    typedKind !== null && typedKind !== findBaseKind(printedName ?? "");
  if (printedName && !isOtherProduct)
    return { name: printedName, readings, proposedName: name };
  const neutralName = createNeutralProductName(name);
  return {
    name: neutralName,
    readings: [createReading(neutralName, "print")],
    proposedName: isTyped && name !== neutralName ? name : null,
  };
}
