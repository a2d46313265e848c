import { memoize } from "es-toolkit";
import { InferenceSession, Tensor } from "onnxruntime-node";

import type { GrayImage } from "./gray-image";

/** The files in `functions/models`, which `training/` produces. */
type ModelName = "detector" | "recognizer";

/** The function has two vCPUs. */
const THREAD_COUNT = 2;

const loadSession = memoize((modelName: ModelName) => {
  // The runtime reads this when it creates its first session.
  process.env.ORT_DISABLE_TELEMETRY = "1";
  return InferenceSession.create(require.resolve(`#models/${modelName}.onnx`), {
    intraOpNumThreads: THREAD_COUNT,
    // A memory pattern is kept for each input size, and nearly every input has a new size.
    enableMemPattern: false,
    // A spinning thread would take the core on which images are resized.
    extra: { session: { intra_op: { allow_spinning: "0" } } },
  });
});

/** Returns the values of the model's output tensor. */
export async function runModel(
  modelName: ModelName,
  { data, width, height }: GrayImage,
): Promise<Float32Array> {
  const session = await loadSession(modelName);
  const { output } = await session.run({
    image: new Tensor(new Float32Array(data), [1, 1, height, width]),
  });
  if (!(output?.data instanceof Float32Array))
    throw new Error(`The ${modelName} model has no float32 tensor "output"`);
  return output.data;
}
