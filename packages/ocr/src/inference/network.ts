import { toBinary } from '@bufbuild/protobuf';
import { ModelProtoSchema } from 'onnx-buf';
import { InferenceSession, Tensor } from 'onnxruntime-node';

import type { Size } from '../geometry';
import type { GrayscaleImage } from '../image';
import type { Model } from './model';

const CHANNEL_COUNT = 3;
const LOG_LEVEL_ERROR = 3;

/** The last two dimensions of a network's output, in row-major order. */
export interface Matrix extends Size {
  data: Float32Array;
}

export type Network = (image: GrayscaleImage) => Promise<Matrix>;

export async function loadNetwork(model: Model, threadCount: number): Promise<Network> {
  const session = await InferenceSession.create(toBinary(ModelProtoSchema, model), {
    intraOpNumThreads: threadCount,
    // Memory patterns are cached per input shape, and nearly every input has a new shape.
    enableMemPattern: false,
    logSeverityLevel: LOG_LEVEL_ERROR,
    // Otherwise the threads of one session keep spinning while the other session runs.
    extra: { session: { force_spinning_stop: '1' } },
  });

  return async image => {
    const [output] = Object.values(await session.run({ x: toTensor(image) })) as [Tensor];
    const [height = 1, width = 1] = output.dims.slice(-2);
    return { data: output.data as Float32Array, width, height };
  };
}

/** Scales pixels to [-1, 1] and repeats them for each colour channel. */
function toTensor({ data, width, height }: GrayscaleImage): Tensor {
  const values = new Float32Array(CHANNEL_COUNT * data.length);
  for (let index = 0; index < data.length; index++) values[index] = (data[index] ?? 0) / 127.5 - 1;
  for (let channel = 1; channel < CHANNEL_COUNT; channel++) {
    values.copyWithin(channel * data.length, 0, data.length);
  }
  return new Tensor(values, [1, CHANNEL_COUNT, height, width]);
}
