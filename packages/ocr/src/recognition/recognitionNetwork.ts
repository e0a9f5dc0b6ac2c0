import type { GrayscaleImage } from '../image';
import {
  appendModel,
  loadNetwork,
  optimizeGraph,
  readDictionary,
  readModel,
  type Model,
} from '../inference';
import { decodeCtc, type Transcription } from './ctc';

const NORMALIZATION = { mean: 127.5, deviation: 127.5 };
/** The height at which PP-OCRv4 was trained. */
export const ASCII_INPUT_HEIGHT = 48;
/** Takes two thirds of the work, and loses only faint punctuation. */
export const LATIN_INPUT_HEIGHT = 32;
const VERTICAL_STRIDE = 16;

/** Reads one line of text, cropped to the network's input height. */
export type TranscribeCrop = (crop: GrayscaleImage) => Promise<Transcription>;

/** Loads PP-OCRv4 with the Latin head in place of its Chinese classifier. */
export async function loadLatinNetwork(): Promise<TranscribeCrop> {
  const [model, head] = await Promise.all([readModel('recognizer'), readModel('latinHead')]);
  setInputHeight(model, LATIN_INPUT_HEIGHT);
  appendModel(model, head);
  const characters = head.metadataProps.find(({ key }) => key === 'alphabet')?.value ?? '';
  return loadTranscriber(model, Array.from(characters), 1);
}

/** Loads PP-OCRv4 as published. It reads each character outside ASCII as a space. */
export async function loadAsciiNetwork(threadCount: number): Promise<TranscribeCrop> {
  const [model, dictionary] = await Promise.all([readModel('recognizer'), readDictionary()]);
  const characters = dictionary.map(entry => /^[!-~]$/.exec(entry.normalize('NFKC'))?.[0] ?? ' ');
  return loadTranscriber(model, [...characters, ' '], threadCount);
}

/** `characters` lists the output classes after class 0, which is the CTC blank. */
async function loadTranscriber(
  model: Model,
  characters: string[],
  threadCount: number
): Promise<TranscribeCrop> {
  optimizeGraph(model.graph);
  const runNetwork = await loadNetwork(model, NORMALIZATION, threadCount);
  const alphabet = ['', ...characters];
  return async crop => decodeCtc(await runNetwork(crop), alphabet);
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
