import type { ProductMatch } from "@notinha/domain/products/product";

import type { FunctionServices } from "../../core/services";
import type { PrintedLine } from "../learned-matches";
import { matchProducts } from "../match-products";
import { prepareProducts } from "../prepare-products";

type LineOptions = Partial<PrintedLine> & {
  userId?: string;
  taxId?: string;
  /** The user's answer in Review, in place of the match. */
  choice?: Pick<ProductMatch, "productId" | "productName">;
};

function buildRequest(
  rawText: string,
  { userId = "ana", taxId = "11222333000181", ...fields }: LineOptions,
) {
  const { code = null, barcode = null, unit = "un" } = fields;
  return { userId, taxId, lines: [{ rawText, code, barcode, unit }] };
}

export async function matchPrintedLine(
  services: FunctionServices,
  rawText: string,
  options: LineOptions = {},
) {
  const [match] = await matchProducts(services, buildRequest(rawText, options));
  return match;
}

/** Matches a line and publishes it, as a receipt does, and returns its product. */
export async function publishPrintedLine(
  services: FunctionServices,
  rawText: string,
  options: LineOptions = {},
) {
  const request = buildRequest(rawText, options);
  const choice =
    options.choice ?? (await matchPrintedLine(services, rawText, options));
  return services.firestore.runTransaction(async (transaction) => {
    const { result, write } = await prepareProducts(services, transaction, {
      ...request,
      lines: request.lines.map((line) => ({ ...line, ...choice })),
    });
    write();
    return result[0];
  });
}
