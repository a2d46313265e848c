import { getQueryWords } from "../search/filter-by-query";
import { getCompanyPrefix } from "./company-prefix";
import { getStoredBaseKind } from "./describe-product";
import type { ProductSummary } from "./product";
import { translateTerm } from "./vocabulary/foreign-words";

/** `mergedIntoId` is set on a duplicate that a moderator merged into another product. */
export type CatalogProduct = ProductSummary & { mergedIntoId: string | null };

/**
 * The catalogue in memory, as an inverted index that serves both search and matching.
 * A product is known by its position; a changed product takes a new position and leaves its old one empty.
 */
export class CatalogIndex {
  private readonly productsByPosition: (CatalogProduct | null)[] = [];
  private readonly positionsById = new Map<string, number>();
  private readonly idsByBarcode = new Map<string, string>();
  private readonly positionsByKind = new Map<string, number[]>();
  private readonly positionsByTerm = new Map<string, number[]>();
  private readonly termsByInitial = new Map<string, string[]>();
  private readonly termCounts: number[] = [];
  private readonly companyPrefixes: (string | null)[] = [];

  constructor(products: CatalogProduct[] = []) {
    products.forEach((product) => this.setProduct(product));
  }

  get positionCount(): number {
    return this.productsByPosition.length;
  }

  removeProduct(id: string): void {
    const position = this.positionsById.get(id);
    if (position !== undefined) this.productsByPosition[position] = null;
  }

  setProduct(product: CatalogProduct): void {
    this.removeProduct(product.id);
    const position = this.productsByPosition.push(product) - 1;
    this.positionsById.set(product.id, position);
    if (product.barcode) this.idsByBarcode.set(product.barcode, product.id);

    const { canonicalName, brand, kind, mergedIntoId } = product;
    const broaderKind = getStoredBaseKind(kind ?? "")?.broaderKind?.label;
    const words = mergedIntoId
      ? []
      : getQueryWords([canonicalName, brand, kind, broaderKind].join(" "));
    const terms = new Set([...words, ...words.map(translateTerm)]);
    this.termCounts.push(terms.size);
    this.companyPrefixes.push(getCompanyPrefix(product.barcode));
    if (kind && !mergedIntoId)
      appendValue(this.positionsByKind, kind, position);
    for (const term of terms) {
      if (!this.positionsByTerm.has(term))
        appendValue(this.termsByInitial, term.charAt(0), term);
      appendValue(this.positionsByTerm, term, position);
    }
  }

  getProductAt(position: number): CatalogProduct | null {
    return this.productsByPosition[position] ?? null;
  }

  getTermCountAt(position: number): number {
    return this.termCounts[position] ?? 0;
  }

  getCompanyPrefixAt(position: number): string | null {
    return this.companyPrefixes[position] ?? null;
  }

  /** Returns the product as stored, even when it was merged. */
  getStoredProduct(id: string): CatalogProduct | null {
    const position = this.positionsById.get(id);
    return position === undefined ? null : this.getProductAt(position);
  }

  /** Follows merges. */
  getProduct(id: string): CatalogProduct | null {
    const product = this.getStoredProduct(id);
    return product?.mergedIntoId
      ? this.getProduct(product.mergedIntoId)
      : product;
  }

  getProductByBarcode(barcode: string): CatalogProduct | null {
    const id = this.idsByBarcode.get(barcode);
    return id ? this.getProduct(id) : null;
  }

  listProducts(): CatalogProduct[] {
    return this.productsByPosition.filter((product) => product !== null);
  }

  listKinds(): string[] {
    return [...this.positionsByKind.keys()];
  }

  listProductsOfKind(kind: string): CatalogProduct[] {
    return (this.positionsByKind.get(kind) ?? []).flatMap(
      (position) => this.getProductAt(position) ?? [],
    );
  }

  listTerms(): string[] {
    return [...this.positionsByTerm.keys()];
  }

  listTermsWithInitial(initial: string): readonly string[] {
    return this.termsByInitial.get(initial) ?? [];
  }

  listPositions(term: string): readonly number[] {
    return this.positionsByTerm.get(term) ?? [];
  }
}

function appendValue<Value>(
  lists: Map<string, Value[]>,
  key: string,
  value: Value,
): void {
  const list = lists.get(key);
  if (list) list.push(value);
  else lists.set(key, [value]);
}
