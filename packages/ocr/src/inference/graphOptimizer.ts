import { create, type MessageInitShape } from '@bufbuild/protobuf';
import {
  AttributeProto_AttributeType as AttributeType,
  TensorProto_DataType as DataType,
  NodeProtoSchema,
  TensorProtoSchema,
  type GraphProto,
  type NodeProto,
} from 'onnx-buf';

import { computeSum } from '../statistics';

interface Constant {
  shape: number[];
  values: Float32Array;
}

/** `x * scale + shift` with two scalars. */
interface Affine {
  scale: number;
  shift: number;
}

/** Every rewritten operator has one output and at least one input. */
type Node = NodeProto & { input: [string, ...string[]]; output: [string] };

/**
 * PP-OCRv4 surrounds each convolution with eight elementwise operators, which take about as long
 * as the convolution. These rewrites compute the same function in forms that ONNX Runtime fuses.
 */
export function optimizeGraph(graph: GraphProto): void {
  foldAffineIntoPreviousConvolution(graph);
  expressHardSwishAsGate(graph);
  foldAffineIntoNextConvolution(graph);
  expressAffineAsConvolution(graph);
}

function foldAffineIntoPreviousConvolution(graph: GraphProto): void {
  replaceChains(graph, ['Conv', 'Mul', 'Add'], ([convolution, multiply, add]) => {
    const affine = readAffine(graph, multiply, add);
    const [weights, bias] = readConstants(graph, convolution);
    if (!affine || !weights || !bias) return null;
    applyAffine(weights.values, { ...affine, shift: 0 });
    applyAffine(bias.values, affine);
    return [{ ...convolution, output: add.output }];
  });
}

/** `x * clip(x + 3, 0, 6) / 6` equals `x * HardSigmoid(x)` with a slope of 1/6. */
function expressHardSwishAsGate(graph: GraphProto): void {
  replaceChains(graph, ['Add', 'Clip', 'Mul', 'Div'], ([add, clip, multiply, divide]) => [
    {
      opType: 'HardSigmoid',
      input: [add.input[0]],
      output: clip.output,
      attribute: [
        { name: 'alpha', type: AttributeType.FLOAT, f: 1 / 6 },
        { name: 'beta', type: AttributeType.FLOAT, f: 1 / 2 },
      ],
    },
    { ...multiply, output: divide.output },
  ]);
}

/** Only into 1x1 kernels: a larger kernel pads with zeros, to which the shift does not apply. */
function foldAffineIntoNextConvolution(graph: GraphProto): void {
  replaceChains(
    graph,
    ['Mul', 'Mul', 'Add', 'Conv'],
    ([activation, multiply, add, convolution]) => {
      const affine = readAffine(graph, multiply, add);
      const [weights, bias] = readConstants(graph, convolution);
      const [, channelCount = 0, ...kernelShape] = weights?.shape ?? [];
      if (!affine || !weights || !bias || kernelShape.some(size => size > 1)) return null;
      bias.values.forEach((value, index) => {
        const kernel = weights.values.subarray(index * channelCount, (index + 1) * channelCount);
        bias.values[index] = value + affine.shift * computeSum(kernel);
      });
      applyAffine(weights.values, { ...affine, shift: 0 });
      return [
        activation,
        { ...convolution, input: convolution.input.with(0, activation.output[0]) },
      ];
    }
  );
}

/** Unlike Mul and Add, a depthwise convolution keeps the runtime's blocked memory layout. */
function expressAffineAsConvolution(graph: GraphProto): void {
  replaceChains(graph, ['Conv', 'HardSigmoid', 'Mul', 'Mul', 'Add'], nodes => {
    const [convolution, gate, activation, multiply, add] = nodes;
    const affine = readAffine(graph, multiply, add);
    const channelCount = readConstants(graph, convolution)[0]?.shape[0];
    if (!affine || !channelCount) return null;
    const [name] = add.output;
    const input = [
      activation.output[0],
      addConstant(graph, `${name}.scale`, [channelCount, 1, 1, 1], affine.scale),
      addConstant(graph, `${name}.shift`, [channelCount], affine.shift),
    ];
    const attribute = [{ name: 'group', type: AttributeType.INT, i: BigInt(channelCount) }];
    return [convolution, gate, activation, { opType: 'Conv', input, output: [name], attribute }];
  });
}

/** Replaces each run of nodes with `opTypes` in which every node reads its predecessor. */
function replaceChains<const OpTypes extends readonly string[]>(
  graph: GraphProto,
  opTypes: OpTypes,
  createReplacement: (nodes: {
    [Index in keyof OpTypes]: Node;
  }) => MessageInitShape<typeof NodeProtoSchema>[] | null
): void {
  for (let start = 0; start + opTypes.length <= graph.node.length; start++) {
    const nodes = graph.node.slice(start, start + opTypes.length);
    const isChain = nodes.every(
      ({ opType, input }, index) =>
        opType === opTypes[index] &&
        (nodes[index - 1]?.output.every(name => input.includes(name)) ?? true)
    );
    const replacement = isChain && createReplacement(nodes as { [Index in keyof OpTypes]: Node });
    if (!replacement) continue;
    graph.node.splice(
      start,
      nodes.length,
      ...replacement.map(node => create(NodeProtoSchema, node))
    );
  }
}

/** Returns the constant inputs of `node`. Writing to their `values` changes the graph. */
function readConstants(graph: GraphProto, node: Node): Constant[] {
  return node.input.flatMap(name => {
    const tensor = graph.initializer.find(initializer => initializer.name === name);
    if (!tensor) return [];
    // The copy has the alignment that Float32Array requires.
    tensor.rawData = new Uint8Array(tensor.rawData);
    return { shape: tensor.dims.map(Number), values: new Float32Array(tensor.rawData.buffer) };
  });
}

function readAffine(graph: GraphProto, multiply: Node, add: Node): Affine | null {
  const [scale, shift] = [multiply, add].map(node => {
    const values = readConstants(graph, node)[0]?.values;
    return values?.length === 1 ? values[0] : undefined;
  });
  return scale === undefined || shift === undefined ? null : { scale, shift };
}

function applyAffine(values: Float32Array, { scale, shift }: Affine): void {
  values.set(values.map(value => value * scale + shift));
}

/** Adds a tensor that is filled with `value`, and returns its name. */
function addConstant(graph: GraphProto, name: string, shape: number[], value: number): string {
  const values = new Float32Array(shape.reduce((product, size) => product * size)).fill(value);
  const rawData = new Uint8Array(values.buffer);
  const dims = shape.map(BigInt);
  graph.initializer.push(
    create(TensorProtoSchema, { name, dims, dataType: DataType.FLOAT, rawData })
  );
  return name;
}
