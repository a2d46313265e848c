// @ts-check
// JavaScript, because Node loads a worker's file as it is, without the bundler.
const { join } = require("node:path");
const { parentPort } = require("node:worker_threads");

const { InferenceSession, Tensor } = require("onnxruntime-node");

/** @typedef {import("../src/reading/run-model").InferenceRequest} InferenceRequest */

/** @type {Partial<Record<InferenceRequest["modelName"], InferenceSession>>} */
const sessions = {};

/** @param {InferenceRequest} request */
async function answerRequest({ modelName, image: { data, width, height } }) {
  const session = (sessions[modelName] ??= await InferenceSession.create(
    join(__dirname, `${modelName}.onnx`),
    // A memory pattern is kept for each input size, and nearly every input has a new size.
    { intraOpNumThreads: 1, enableMemPattern: false },
  ));
  const { output } = await session.run({
    image: new Tensor(new Float32Array(data), [1, 1, height, width]),
  });
  parentPort?.postMessage(output?.data);
}

parentPort?.on("message", answerRequest);
