import type { CatalogIndex } from "@notinha/domain/products/catalog-index";
import {
  getConfirmedProductId,
  type LearnedMatch,
} from "@notinha/domain/products/learned-match";
import type { NamedLine } from "@notinha/domain/products/line-name";
import {
  createProductMatch,
  matchLineText,
  matchLooseGoods,
} from "@notinha/domain/products/match-line";
import type { ProductMatch } from "@notinha/domain/products/product";

import { getDocumentsById } from "../core/collection";
import type { FunctionServices } from "../core/services";
import { addImportedNames } from "./catalog-entries";
import { getLearnedMatchCollection } from "./collections";
import {
  appliesToLine,
  listMatchKeys,
  type PrintedLine,
} from "./learned-matches";
import { loadCatalogIndex } from "./load-catalog";
import { getOwnProductNames } from "./name-proposals";

type MatchRequest = {
  userId: string;
  taxId: string | null;
  lines: PrintedLine[];
};

function matchFirstProduct(
  index: CatalogIndex,
  productIds: (string | null | undefined)[],
): ProductMatch | null {
  const [product] = productIds.flatMap(
    (id) => (id && index.getProduct(id)) || [],
  );
  return product ? createProductMatch(product) : null;
}

function matchLine(
  index: CatalogIndex,
  line: NamedLine,
  learnedMatches: LearnedMatch[],
  userId: string,
): ProductMatch {
  return (
    matchFirstProduct(
      index,
      learnedMatches.map((match) => getConfirmedProductId(match, userId)),
    ) ??
    matchLooseGoods(index, line) ??
    matchFirstProduct(index, [
      index.getProductByBarcode(line.barcode ?? "")?.id,
      ...learnedMatches.map(({ productId }) => productId),
    ]) ??
    matchLineText(index, line)
  );
}

/** Proposes a product for each line, in the order that docs/matching.md gives. It writes nothing. */
export async function matchProducts(
  services: FunctionServices,
  { userId, taxId, lines }: MatchRequest,
): Promise<ProductMatch[]> {
  const { firestore } = services;
  const index = await loadCatalogIndex(services);
  const lacksKnownBarcode = ({ barcode }: PrintedLine) =>
    !index.getProductByBarcode(barcode ?? "");
  const keyIds = lines
    .filter(lacksKnownBarcode)
    .flatMap((line) => listMatchKeys(line, taxId).map(({ id }) => id));
  const [namedLines, learnedMatches, ownNames] = await Promise.all([
    addImportedNames(firestore, lines, lacksKnownBarcode),
    getDocumentsById(getLearnedMatchCollection(firestore), keyIds),
    getOwnProductNames(firestore, userId),
  ]);

  return namedLines.map((line) => {
    const lineMatches = listMatchKeys(line, taxId).flatMap((key) => {
      const match = learnedMatches.get(key.id);
      return match && appliesToLine(match, key, line) ? [match] : [];
    });
    const match = matchLine(index, line, lineMatches, userId);
    const ownName = ownNames.get(match.productId ?? "");
    return { ...match, productName: ownName ?? match.productName };
  });
}
