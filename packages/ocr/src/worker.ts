import { constants, setPriority } from 'node:os';
import { extname } from 'node:path';

import { Piscina } from 'piscina';

import { encodeJpeg } from './image';
import { createPipeline, type Pipeline } from './pipeline';
import { createSubtaskRunner, defineTask } from './pool';

const LINE_WORKER_FILE = new URL(`lineWorker${extname(import.meta.url)}`, import.meta.url).href;

export interface WorkerSettings {
  threadCount: number;
  hasLowPriority: boolean;
}

const { threadCount, hasLowPriority } = Piscina.workerData as WorkerSettings;
let pipeline: Pipeline | undefined;

// Only Linux sets the priority per thread. The inference threads inherit it from this one.
if (hasLowPriority && process.platform === 'linux') setPriority(constants.priority.PRIORITY_LOW);

// One line is too small an input to keep several threads busy, so each thread reads its own lines.
const transcribeLatinCrop = createSubtaskRunner(
  LINE_WORKER_FILE,
  'transcribeLatinCrop',
  threadCount
);

export const recognizeText = defineTask(async image => {
  pipeline ??= await createPipeline(threadCount, transcribeLatinCrop);
  return pipeline.recognizeText(image);
});

export const convertToJpeg = defineTask(encodeJpeg);
