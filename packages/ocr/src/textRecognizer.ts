import { availableParallelism } from 'node:os';
import { extname } from 'node:path';

import type { OcrResult } from '@homnay/contracts';

import { createWorkerPool, type TaskOptions } from './pool';
import type { WorkerSettings } from './worker';

const DEFAULT_WORKER_FILE = new URL(`worker${extname(import.meta.url)}`, import.meta.url);
const DEFAULT_THREAD_COUNT = 2;
const MAX_DEFAULT_WORKER_COUNT = 4;
const QUEUE_SIZE_PER_WORKER = 16;
const TASK_TIMEOUT_MS = 40_000;
const CANCELLATION_TIMEOUT_MS = 10_000;

export interface TextRecognizerOptions {
  /** Concurrent scans. Defaults to one per `threadCount` cores, and at most 4. */
  workerCount?: number;
  /** Inference threads of each worker. Defaults to 2. */
  threadCount?: number;
  /** Waiting tasks beyond this number fail with `queue_full`. */
  maxQueueSize?: number;
  /** On Linux, lets the process's other threads run before the workers. Defaults to false. */
  hasLowPriority?: boolean;
  /** Path or URL of `@homnay/ocr/worker`. In a bundle, defaults to `worker.js` beside it. */
  workerFile?: string | URL;
}

export interface TextRecognizer {
  /** An image without text resolves with no lines. */
  recognizeText: (image: Uint8Array, options?: TaskOptions) => Promise<OcrResult>;
  /** Applies the EXIF orientation, limits the resolution and removes all metadata. */
  convertToJpeg: (image: Uint8Array, options?: TaskOptions) => Promise<Uint8Array>;
  /** Rejects unfinished tasks and stops the workers. */
  close: () => Promise<void>;
}

/** Workers start on first use and stay loaded until `close`. */
export function createTextRecognizer(options: TextRecognizerOptions = {}): TextRecognizer {
  const coreCount = availableParallelism();
  const {
    threadCount = Math.min(DEFAULT_THREAD_COUNT, coreCount),
    workerCount = Math.min(Math.ceil(coreCount / threadCount), MAX_DEFAULT_WORKER_COUNT),
    maxQueueSize = workerCount * QUEUE_SIZE_PER_WORKER,
    hasLowPriority = false,
    workerFile = DEFAULT_WORKER_FILE,
  } = options;

  const pool = createWorkerPool({
    workerCount,
    maxQueueSize,
    taskTimeoutMs: TASK_TIMEOUT_MS,
    cancellationTimeoutMs: CANCELLATION_TIMEOUT_MS,
    workerFile: String(workerFile),
    workerData: { threadCount, hasLowPriority } satisfies WorkerSettings,
  });
  // ONNX Runtime reads the process's environment, which only the main thread can change.
  process.env.ORT_DISABLE_TELEMETRY = '1';

  return {
    recognizeText: (image, taskOptions) => pool.runTask('recognizeText', image, taskOptions),
    convertToJpeg: (image, taskOptions) => pool.runTask('convertToJpeg', image, taskOptions),
    close: pool.close,
  };
}
