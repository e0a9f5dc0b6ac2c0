import PQueue from 'p-queue';
import { Piscina } from 'piscina';

import { OcrError } from '../errors';
import type { TaskRequest, TaskResponse } from './task';

const TYPESCRIPT_LOADER_URL = new URL('registerTsx.js', import.meta.url).href;

interface WorkerPoolOptions {
  workerCount: number;
  maxQueueSize: number;
  /** A task that runs longer is rejected and cancelled. */
  taskTimeoutMs: number;
  /** A worker that has not left a cancelled task after this time is replaced. */
  cancellationTimeoutMs: number;
  /** Path or URL of a JavaScript or TypeScript module. */
  workerFile: string;
  workerData?: unknown;
}

export interface TaskOptions {
  /** Aborting rejects at once with the signal's reason, and keeps the worker. */
  signal?: AbortSignal;
  /** Runs the task before waiting tasks without priority. */
  hasPriority?: boolean;
}

interface WorkerPool {
  /** Runs the worker file's export `name`, which `defineTask` created. */
  runTask: <Value>(name: string, image: Uint8Array, options?: TaskOptions) => Promise<Value>;
  close: () => Promise<void>;
}

export function createWorkerPool(options: WorkerPoolOptions): WorkerPool {
  const { workerCount, maxQueueSize, taskTimeoutMs, cancellationTimeoutMs, workerFile } = options;
  // Piscina's own queue does not keep the order of abortable tasks, so tasks wait in this one.
  const queue = new PQueue({ concurrency: workerCount, timeout: taskTimeoutMs });
  const threads = new Piscina<TaskRequest, TaskResponse<unknown>>({
    filename: workerFile,
    execArgv: workerFile.endsWith('.ts') ? ['--import', TYPESCRIPT_LOADER_URL] : [],
    workerData: options.workerData,
    minThreads: 0,
    maxThreads: workerCount,
    idleTimeout: Infinity,
    atomics: 'disabled',
  });
  const unfinishedTasks = new Set<AbortController>();

  function abortTasks(reason: Error): void {
    // Waiting tasks are aborted first so that none starts in a freed slot.
    for (const task of [...unfinishedTasks].reverse()) task.abort(reason);
  }

  // Emitted for a worker without a task, such as one that cannot load `workerFile`.
  threads.on('error', (error: Error) => {
    if (threads.threads.length === 0) abortTasks(error);
  });

  async function runOnWorker(
    name: string,
    image: Uint8Array,
    cancellation: AbortSignal
  ): Promise<unknown> {
    const cancellationFlag = new Int32Array(new SharedArrayBuffer(Int32Array.BYTES_PER_ELEMENT));
    const termination = new AbortController();
    let terminationTimer: NodeJS.Timeout | undefined;

    function cancelTask(): void {
      Atomics.store(cancellationFlag, 0, 1);
      terminationTimer = setTimeout(() => termination.abort(), cancellationTimeoutMs);
    }

    cancellation.addEventListener('abort', cancelTask);
    try {
      const request = { image, cancellationFlag };
      const response = await threads.run(request, { name, signal: termination.signal });
      if ('error' in response) throw new OcrError(response.error.code, response.error.message);
      return response.value;
    } finally {
      cancellation.removeEventListener('abort', cancelTask);
      clearTimeout(terminationTimer);
    }
  }

  async function runTask<Value>(
    name: string,
    image: Uint8Array,
    { signal, hasPriority = false }: TaskOptions = {}
  ): Promise<Value> {
    if (unfinishedTasks.size >= workerCount + maxQueueSize) {
      throw new OcrError('queue_full', `The queue has reached maxQueueSize ${maxQueueSize}`);
    }

    const task = new AbortController();
    unfinishedTasks.add(task);
    try {
      return (await queue.add(() => runOnWorker(name, image, task.signal), {
        signal: signal ? AbortSignal.any([signal, task.signal]) : task.signal,
        priority: Number(hasPriority),
      })) as Value;
    } finally {
      // After an abort or a timeout the worker is still running the task.
      task.abort();
      unfinishedTasks.delete(task);
    }
  }

  async function close(): Promise<void> {
    abortTasks(new Error('The worker pool was closed'));
    await threads.close();
  }

  return { runTask, close };
}
