import { once } from "node:events";
import { Worker } from "node:worker_threads";

import { Semaphore } from "es-toolkit";

import type { GrayImage } from "./gray-image";

/** The files in `functions/models`, which `training/` produces. */
type ModelName = "detector" | "recognizer";

export type InferenceRequest = { modelName: ModelName; image: GrayImage };

/** One for each of the function's vCPUs. onnxruntime-node blocks the calling thread. */
export const WORKER_COUNT = 2;

const workerSemaphore = new Semaphore(WORKER_COUNT);
const idleWorkers: Worker[] = [];

function startWorker(): Worker {
  // The native runtime reads the process's environment, which a worker cannot change.
  process.env.ORT_DISABLE_TELEMETRY = "1";
  return new Worker(require.resolve("#models/inference-worker.js"), {
    execArgv: [],
  });
}

/** Returns the values of the model's output tensor. A worker that fails is replaced at the next call. */
export async function runModel(
  modelName: ModelName,
  image: GrayImage,
): Promise<Float32Array> {
  await workerSemaphore.acquire();
  try {
    const worker = idleWorkers.pop() ?? startWorker();
    worker.ref();
    worker.postMessage({ modelName, image } satisfies InferenceRequest);
    const [output] = await once(worker, "message");
    // An idle worker must not keep the process alive.
    worker.unref();
    idleWorkers.push(worker);
    return output;
  } finally {
    workerSemaphore.release();
  }
}
