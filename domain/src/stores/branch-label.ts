import { countBy } from "es-toolkit";

import { type Address, parseAddress } from "./address";
import type { StoreSummary } from "./store";

type Branch = Pick<StoreSummary, "name" | "address">;

function selectBranchName(
  name: string,
  { street, neighborhood }: Pick<Address, "street" | "neighborhood">,
  isNeighborhoodShared: boolean,
): string | null {
  const branchName = (!isNeighborhoodShared && neighborhood) || street;
  return name.includes(branchName) ? null : branchName;
}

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
  return selectBranchName(
    store.name,
    { street, neighborhood },
    isNeighborhoodShared,
  );
}

/** Names a branch in one line: "Mercadão do Piá (Cajuru)". */
export function formatStoreLabel(
  store: Branch,
  listedStores: Branch[] = [],
): string {
  const branchName = getBranchName(store, listedStores);
  return branchName ? `${store.name} (${branchName})` : store.name;
}

/** Returns `getBranchName` of each of `stores` among the others. It parses each address once, so it suits thousands. */
export function listBranchNames(stores: Branch[]): (string | null)[] {
  const branches = stores.map((store) => ({
    name: store.name,
    ...parseAddress(store.address),
  }));
  const getKey = ({ name, neighborhood }: (typeof branches)[number]): string =>
    `${name}\n${neighborhood}`;
  const branchCounts = countBy(branches, getKey);
  return branches.map((branch) =>
    selectBranchName(branch.name, branch, branchCounts[getKey(branch)] !== 1),
  );
}
