import {
  appendModel,
  loadNetwork,
  optimizeGraph,
  readDictionary,
  readModel,
  type Model,
  type Network,
} from '../inference';

const NORMALIZATION = { mean: 127.5, deviation: 127.5 };
/** The height at which PP-OCRv4 was trained. */
const FULL_HEIGHT = 48;
/** Takes two thirds of the work, and loses only faint punctuation. */
const REDUCED_HEIGHT = 32;
const VERTICAL_STRIDE = 16;

export interface RecognitionNetwork {
  runNetwork: Network;
  inputHeight: number;
  /** The character of each output class. Class 0 is the CTC blank. */
  alphabet: string[];
}

/** Loads PP-OCRv4 with the Latin head in place of its Chinese classifier. */
export async function loadLatinNetwork(threadCount: number): Promise<RecognitionNetwork> {
  const [model, head] = await Promise.all([readModel('recognizer'), readModel('latinHead')]);
  setInputHeight(model, REDUCED_HEIGHT);
  appendModel(model, head);
  optimizeGraph(model.graph);
  const characters = head.metadataProps.find(({ key }) => key === 'alphabet')?.value ?? '';
  return {
    runNetwork: await loadNetwork(model, NORMALIZATION, threadCount),
    inputHeight: REDUCED_HEIGHT,
    alphabet: ['', ...Array.from(characters)],
  };
}

/** Loads PP-OCRv4 as published. It reads each character outside ASCII as a space. */
export async function loadAsciiNetwork(threadCount: number): Promise<RecognitionNetwork> {
  const [model, dictionary] = await Promise.all([readModel('recognizer'), readDictionary()]);
  optimizeGraph(model.graph);
  const characters = dictionary.map(entry => /^[!-~]$/.exec(entry.normalize('NFKC'))?.[0] ?? ' ');
  return {
    runNetwork: await loadNetwork(model, NORMALIZATION, threadCount),
    inputHeight: FULL_HEIGHT,
    alphabet: ['', ...characters, ' '],
  };
}

/** The height appears in the declared input shape and in the pooling that merges the rows. */
function setInputHeight({ graph }: Model, height: number): void {
  const inputType = graph.input[0]?.type?.value;
  if (inputType?.case === 'tensorType') inputType.value.shape = undefined;
  const pooling = graph.node.find(node => node.opType === 'AveragePool');
  for (const { name, ints } of pooling?.attribute ?? []) {
    if (name === 'kernel_shape' || name === 'strides') ints[0] = BigInt(height / VERTICAL_STRIDE);
  }
}
