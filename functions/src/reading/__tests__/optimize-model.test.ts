import { readFileSync } from "node:fs";
import path from "node:path";

import { MODEL_DIRECTORY } from "../inference-pool";
import { optimizeModel } from "../optimize-model";

const WIDTH = 64;

async function runOnNoise(
  modelBytes: Uint8Array,
  height: number,
): Promise<number[]> {
  process.env.ORT_DISABLE_TELEMETRY = "1";
  const { InferenceSession, Tensor } = await import("onnxruntime-node");
  const session = await InferenceSession.create(modelBytes);
  const pixels = Float32Array.from({ length: 3 * height * WIDTH }, (_, index) =>
    Math.sin(index * index),
  );
  const outputs = await session.run({
    x: new Tensor(pixels, [1, 3, height, WIDTH]),
  });
  return Object.values(outputs).flatMap(({ data }) => [...data]);
}

it.each([
  ["ch_PP-OCRv4_det_infer.onnx", 64],
  ["ch_PP-OCRv4_rec_infer.onnx", 48],
])("keeps the output of %s", async (fileName, height) => {
  const modelBytes = readFileSync(path.join(MODEL_DIRECTORY, fileName));
  const expected = await runOnNoise(modelBytes, height);

  const actual = await runOnNoise(optimizeModel(modelBytes), height);

  const errors = actual.map((value, index) =>
    Math.abs(value - expected[index]),
  );
  expect(Math.max(...errors)).toBeLessThan(1e-4);
});
