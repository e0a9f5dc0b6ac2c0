import { Piscina } from 'piscina';

import { encodeJpeg } from './image';
import { createPipeline, type Pipeline } from './pipeline';
import { defineTask } from './pool';

export interface WorkerSettings {
  threadCount: number;
}

const { threadCount } = Piscina.workerData as WorkerSettings;
let pipeline: Pipeline | undefined;

export const recognizeText = defineTask(async (image, throwIfCancelled) => {
  pipeline ??= await createPipeline(threadCount);
  return pipeline.recognizeText(image, throwIfCancelled);
});

export const convertToJpeg = defineTask(encodeJpeg);
