import { dehydrate } from "@tanstack/react-query";
import { millisecondsInDay } from "date-fns/constants";

import { createMemoryFileStorage } from "@/test/support/memory-file-storage";

import { createPersistOptions, createQueryClient } from "../query-cache";

function countPersistedQueries(ageInDays: number): number {
  const queryClient = createQueryClient();
  queryClient.setQueryData(["prices"], [499], {
    updatedAt: Date.now() - ageInDays * millisecondsInDay,
  });
  const { dehydrateOptions } = createPersistOptions({
    fileStorage: createMemoryFileStorage(),
    path: "users/ana",
    onCorruptFile: jest.fn(),
  });
  const { queries } = dehydrate(queryClient, dehydrateOptions);
  queryClient.clear();
  return queries.length;
}

test("a result of the last 14 days is saved", () => {
  expect(countPersistedQueries(13)).toBe(1);
});

test("an older result is left out of the file", () => {
  expect(countPersistedQueries(15)).toBe(0);
});
