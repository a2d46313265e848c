import type { Firestore } from "firebase-admin/firestore";

import { listData } from "../core/collection";
import { iteratePages } from "../core/iterate-pages";
import { getStoreCollection } from "./collections";
import { writeStoreCells } from "./store-cells";

const PAGE_SIZE = 5000;

/** Writes every store to its cell again, and returns the number of listed stores. */
export async function rebuildStoreCells(firestore: Firestore): Promise<number> {
  let listedCount = 0;
  for await (const page of iteratePages(
    getStoreCollection(firestore),
    PAGE_SIZE,
  )) {
    const stores = listData(page);
    await writeStoreCells(firestore, stores);
    listedCount += stores.filter(({ isListed }) => isListed).length;
  }
  return listedCount;
}
