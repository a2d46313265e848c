import type { moderationOperations } from "@notinha/domain/moderation/operations";

import type { OperationHandlers } from "../core/feature";
import type { FunctionServices } from "../core/services";
import { requireProduct } from "../products/get-products";
import { searchCatalog } from "../products/search-catalog";
import { runAction } from "./run-action";

const MAX_PRODUCT_COUNT = 30;

type Handlers = OperationHandlers<typeof moderationOperations>;

async function getNamedProduct(
  services: FunctionServices,
  productId: string,
): Promise<{ id: string; name: string }> {
  const { id, canonicalName } = await requireProduct(services, productId);
  return { id, name: canonicalName };
}

export const findProducts: Handlers["findProducts"] = async (
  services,
  _moderator,
  { query },
) => ({ products: await searchCatalog(services, query, MAX_PRODUCT_COUNT) });

export const renameProduct: Handlers["renameProduct"] = (
  services,
  moderator,
  { actionId, productId, name },
) =>
  runAction(
    services,
    { id: actionId, moderatorId: moderator.id },
    async () => ({
      type: "renameProduct",
      product: await getNamedProduct(services, productId),
      name,
    }),
  );

export const mergeProducts: Handlers["mergeProducts"] = (
  services,
  moderator,
  { actionId, sourceProductId, targetProductId },
) =>
  runAction(
    services,
    { id: actionId, moderatorId: moderator.id },
    async () => ({
      type: "mergeProducts",
      // The source's id is not resolved: if it was merged meanwhile, its replacement must not be merged in its place.
      source: {
        ...(await getNamedProduct(services, sourceProductId)),
        id: sourceProductId,
      },
      target: await getNamedProduct(services, targetProductId),
    }),
  );
