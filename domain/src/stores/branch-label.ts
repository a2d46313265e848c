import { parseAddress } from "./address";
import type { StoreSummary } from "./store";

type Branch = Pick<StoreSummary, "name" | "address">;

/**
 * Returns what tells a store from its chain's other branches: its neighbourhood, or its street when it has no
 * neighbourhood or shares it with another branch in `listedStores`. Returns null when the name already says it.
 */
export function getBranchName(
  store: Branch,
  listedStores: Branch[] = [],
): string | null {
  const { street, neighborhood } = parseAddress(store.address);
  const isNeighborhoodShared = listedStores.some(
    ({ name, address }) =>
      name === store.name &&
      address !== store.address &&
      parseAddress(address).neighborhood === neighborhood,
  );
  const branchName = (!isNeighborhoodShared && neighborhood) || street;
  return store.name.includes(branchName) ? null : branchName;
}

/** Names a branch in one line: "Mercadão do Piá (Cajuru)". */
export function formatStoreLabel(
  store: Branch,
  listedStores: Branch[] = [],
): string {
  const branchName = getBranchName(store, listedStores);
  return branchName ? `${store.name} (${branchName})` : store.name;
}
