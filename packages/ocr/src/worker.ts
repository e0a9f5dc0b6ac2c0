import { constants, setPriority } from 'node:os';

import { Piscina } from 'piscina';

import { encodeJpeg } from './image';
import { createPipeline, type Pipeline } from './pipeline';
import { defineTask } from './pool';

export interface WorkerSettings {
  threadCount: number;
  hasLowPriority: boolean;
}

const { threadCount, hasLowPriority } = Piscina.workerData as WorkerSettings;
let pipeline: Pipeline | undefined;

// Only Linux sets the priority per thread. The inference threads inherit it from this one.
if (hasLowPriority && process.platform === 'linux') setPriority(constants.priority.PRIORITY_LOW);

export const recognizeText = defineTask(async image => {
  pipeline ??= await createPipeline(threadCount);
  return pipeline.recognizeText(image);
});

export const convertToJpeg = defineTask(encodeJpeg);
