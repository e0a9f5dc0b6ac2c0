import { toBinary } from '@bufbuild/protobuf';
import { ModelProtoSchema } from 'onnx-buf';
import type * as Runtime from 'onnxruntime-node';

import type { Size } from '../geometry';
import type { GrayscaleImage } from '../image';
import { runNativeCall } from '../pool';
import type { Model } from './model';

const CHANNEL_COUNT = 3;
const LOG_LEVEL_ERROR = 3;

/** The last two dimensions of a network's output, in row-major order. */
export interface Matrix extends Size {
  data: Float32Array;
}

export type Network = (image: GrayscaleImage) => Promise<Matrix>;

/** The pixel statistics with which a model was trained, on a scale of 0 to 255. */
interface Normalization {
  mean: number;
  deviation: number;
}

export async function loadNetwork(
  model: Model,
  normalization: Normalization,
  threadCount: number
): Promise<Network> {
  const { Tensor } = await importRuntime();
  const session = await createSession(model, threadCount);

  return async image => {
    const shape = [1, CHANNEL_COUNT, image.height, image.width];
    const input = new Tensor(toChannels(image, normalization), shape);
    const [output] = Object.values(await runNativeCall(() => session.run({ x: input })));
    const [height = 1, width = 1] = output?.dims.slice(-2) ?? [];
    return { data: output?.data as Float32Array, width, height };
  };
}

function importRuntime(): Promise<typeof Runtime> {
  return runNativeCall(() => import('onnxruntime-node'));
}

/** A closure over `model` inside `loadNetwork` would keep a second copy of the weights alive. */
async function createSession(model: Model, threadCount: number): Promise<Runtime.InferenceSession> {
  const { InferenceSession } = await importRuntime();
  return runNativeCall(() =>
    InferenceSession.create(toBinary(ModelProtoSchema, model), {
      intraOpNumThreads: threadCount,
      // Memory patterns are cached per input shape, and nearly every input has a new shape.
      enableMemPattern: false,
      logSeverityLevel: LOG_LEVEL_ERROR,
      // Spinning threads double the CPU time of a scan when other work shares the cores.
      extra: { session: { intra_op: { allow_spinning: '0' } } },
    })
  );
}

/** Repeats the normalized pixels for each colour channel. */
function toChannels({ data }: GrayscaleImage, { mean, deviation }: Normalization): Float32Array {
  const values = new Float32Array(CHANNEL_COUNT * data.length);
  for (let index = 0; index < data.length; index++) {
    values[index] = ((data[index] ?? 0) - mean) / deviation;
  }
  for (let channel = 1; channel < CHANNEL_COUNT; channel++) {
    values.copyWithin(channel * data.length, 0, data.length);
  }
  return values;
}
