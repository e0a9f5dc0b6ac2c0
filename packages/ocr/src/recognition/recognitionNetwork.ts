import {
  appendModel,
  loadNetwork,
  optimizeGraph,
  readModel,
  type Model,
  type Network,
} from '../inference';

/** PP-OCRv4 was trained at 48 pixels. It reads Latin text at 32 with two thirds of the work. */
export const INPUT_HEIGHT = 32;
/** Input columns per row of the output. */
export const STEP_WIDTH = 8;
const NORMALIZATION = { mean: 127.5, deviation: 127.5 };
const VERTICAL_STRIDE = 16;

interface RecognitionNetwork {
  runNetwork: Network;
  /** The character of each output class. Class 0 is the CTC blank. */
  alphabet: string[];
}

/** Loads PP-OCRv4 with the Latin head in place of its Chinese classifier. */
export async function loadRecognitionNetwork(threadCount: number): Promise<RecognitionNetwork> {
  const [model, head] = await Promise.all([readModel('recognizer'), readModel('latinHead')]);
  setInputHeight(model);
  appendModel(model, head);
  optimizeGraph(model.graph);
  const characters = head.metadataProps.find(({ key }) => key === 'alphabet')?.value ?? '';
  return {
    runNetwork: await loadNetwork(model, NORMALIZATION, threadCount),
    alphabet: ['', ...Array.from(characters)],
  };
}

/** The height appears in the declared input shape and in the pooling that merges the rows. */
function setInputHeight({ graph }: Model): void {
  const inputType = graph.input[0]?.type?.value;
  if (inputType?.case === 'tensorType') inputType.value.shape = undefined;
  const pooling = graph.node.find(node => node.opType === 'AveragePool');
  for (const { name, ints } of pooling?.attribute ?? []) {
    if (name === 'kernel_shape' || name === 'strides')
      ints[0] = BigInt(INPUT_HEIGHT / VERTICAL_STRIDE);
  }
}
