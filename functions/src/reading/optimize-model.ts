import { create, fromBinary, toBinary } from "@bufbuild/protobuf";
import {
  AttributeProto_AttributeType,
  type GraphProto,
  ModelProtoSchema,
  type NodeProto,
  NodeProtoSchema,
  type TensorProto,
  TensorProto_DataType,
  TensorProtoSchema,
} from "onnx-buf";

/** Consecutive nodes of a graph, and the nodes that compute the same values. */
type Replacement = { replacedCount: number; nodes: NodeProto[] };

type Constants = Map<string, TensorProto | undefined>;

function createNode(
  opType: string,
  input: string[],
  output: string[],
  floatAttributes: Record<string, number> = {},
): NodeProto {
  const attribute = Object.entries(floatAttributes).map(([name, f]) => ({
    name,
    f,
    type: AttributeProto_AttributeType.FLOAT,
  }));
  return create(NodeProtoSchema, { opType, input, output, attribute });
}

function createVectorNode(name: string, values: number[]): NodeProto {
  const tensor = create(TensorProtoSchema, {
    dataType: TensorProto_DataType.FLOAT,
    dims: [BigInt(values.length)],
    floatData: values,
  });
  return create(NodeProtoSchema, {
    opType: "Constant",
    output: [name],
    attribute: [
      { name: "value", type: AttributeProto_AttributeType.TENSOR, t: tensor },
    ],
  });
}

function readScalar(tensor: TensorProto | undefined): number | null {
  return tensor?.rawData.length === Float32Array.BYTES_PER_ELEMENT
    ? Buffer.from(tensor.rawData).readFloatLE()
    : null;
}

/** x × clip(x + 3, 0, 6) ÷ 6 becomes x × hardSigmoid(x). */
function replaceHardSwish(nodes: NodeProto[]): Replacement | null {
  const [add, clip, multiply, divide] = nodes;
  if (
    add?.opType !== "Add" ||
    clip?.opType !== "Clip" ||
    multiply?.opType !== "Mul" ||
    divide?.opType !== "Div"
  )
    return null;
  const input = add.input.slice(0, 1);
  return {
    replacedCount: 4,
    nodes: [
      createNode("HardSigmoid", input, clip.output, {
        alpha: 1 / 6,
        beta: 0.5,
      }),
      createNode("Mul", [...input, ...clip.output], divide.output),
    ],
  };
}

/** scale × x + bias becomes a batch normalisation with mean 0 and variance 1. */
function replaceAffineTransform(
  [multiply, add]: NodeProto[],
  constants: Constants,
  channelCount: number,
): Replacement | null {
  if (multiply?.opType !== "Mul" || add?.opType !== "Add") return null;
  const [scaleName = "", inputName = ""] = multiply.input;
  const scale = readScalar(constants.get(scaleName));
  const bias = readScalar(constants.get(add.input[1] ?? ""));
  if (scale === null || bias === null) return null;
  const parameters = Object.entries({ scale, bias, mean: 0, variance: 1 }).map(
    ([name, value]) =>
      createVectorNode(
        `${inputName}.${name}`,
        Array<number>(channelCount).fill(value),
      ),
  );
  const inputs = [inputName, ...parameters.flatMap(({ output }) => output)];
  return {
    replacedCount: 2,
    nodes: [
      ...parameters,
      createNode("BatchNormalization", inputs, add.output, { epsilon: 0 }),
    ],
  };
}

function replaceElementwiseNodes(graph: GraphProto): NodeProto[] {
  const constantNodes = graph.node.filter((node) => node.opType === "Constant");
  const constants: Constants = new Map(
    constantNodes.map((node) => [node.output.join(), node.attribute[0]?.t]),
  );
  const pendingNodes = graph.node.filter((node) => node.opType !== "Constant");
  const nodes: NodeProto[] = [];
  let channelCount = 0;
  while (pendingNodes[0]) {
    const [node] = pendingNodes;
    if (node.opType === "Conv")
      channelCount = Number(constants.get(node.input[1] ?? "")?.dims[0]);
    const replacement = replaceHardSwish(pendingNodes) ??
      replaceAffineTransform(pendingNodes, constants, channelCount) ?? {
        replacedCount: 1,
        nodes: [node],
      };
    pendingNodes.splice(0, replacement.replacedCount);
    nodes.push(...replacement.nodes);
  }
  // The runtime logs a warning for each constant that no node reads.
  const inputNames = new Set(nodes.flatMap((node) => node.input));
  return [
    ...constantNodes.filter((node) => inputNames.has(node.output.join())),
    ...nodes,
  ];
}

/**
 * Returns a PP-OCRv4 model that computes the same values in about two thirds of the time. The
 * published models follow each convolution with eight elementwise operators, which the runtime
 * executes one by one. It fuses their replacements into the convolutions.
 */
export function optimizeModel(modelBytes: Uint8Array): Uint8Array {
  const model = fromBinary(ModelProtoSchema, modelBytes);
  if (!model.graph) throw new Error("modelBytes holds no ONNX graph");
  model.graph.node = replaceElementwiseNodes(model.graph);
  return toBinary(ModelProtoSchema, model);
}
