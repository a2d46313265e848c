import type { FunctionServices } from "../core/services";

export async function processIndexingJob(
  _services: FunctionServices,
  jobId: string,
): Promise<void> {
  throw new Error(`No indexer for jobId ${jobId}`);
}
