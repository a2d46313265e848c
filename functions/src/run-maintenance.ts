import { createExpiryTask } from "./core/expiry";
import { getRateLimitCollection } from "./core/rate-limit";
import type { FunctionServices } from "./core/services";
import { features } from "./features";

/** Runs every task even when one fails, then throws the failures together. */
export async function runMaintenanceTasks(
  services: FunctionServices,
): Promise<void> {
  const tasks = [
    createExpiryTask(getRateLimitCollection),
    ...features.flatMap((feature) => feature.maintenanceTasks ?? []),
  ];
  const results = await Promise.allSettled(
    tasks.map((runTask) => runTask(services)),
  );
  const errors = results.flatMap((result) =>
    result.status === "rejected" ? [result.reason] : [],
  );
  if (errors.length > 0)
    throw new AggregateError(
      errors,
      `${errors.length} maintenance tasks failed`,
    );
}
