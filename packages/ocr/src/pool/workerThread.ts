import { setTimeout as delay } from 'node:timers/promises';

import { Piscina } from 'piscina';

import {
  CANCELLED_FLAG,
  createTaskFlags,
  NATIVE_CALL_FLAG,
  type TaskRequest,
  type TaskResponse,
} from './task';

const TYPESCRIPT_LOADER_URL = new URL('registerTsx.js', import.meta.url).href;
const NATIVE_CALL_POLL_INTERVAL_MS = 100;

export interface WorkerThreadOptions {
  /** Path or URL of a JavaScript or TypeScript module. */
  workerFile: string;
  workerData?: unknown;
  /** A thread that has not left a cancelled task after this time is stuck. */
  cancellationTimeoutMs: number;
}

export interface WorkerThread {
  /** Rejects if the thread crashed or is stuck. `signal` cancels the task and keeps the thread. */
  runTask: (name: string, image: Uint8Array, signal: AbortSignal) => Promise<TaskResponse>;
  terminate: () => Promise<void>;
}

/** A worker that runs from source needs the TypeScript loader. */
export function getWorkerExecArgv(workerFile: string): string[] {
  return workerFile.endsWith('.ts') ? ['--import', TYPESCRIPT_LOADER_URL] : [];
}

/** Each thread has its own Piscina, so that one can be replaced before it can be terminated. */
export function createWorkerThread(options: WorkerThreadOptions): WorkerThread {
  const { workerFile, workerData, cancellationTimeoutMs } = options;
  const piscina = new Piscina<TaskRequest, TaskResponse>({
    execArgv: getWorkerExecArgv(workerFile),
    workerData,
    minThreads: 1,
    maxThreads: 1,
    // A thread that waits in Atomics.wait collects no garbage, and so keeps the last image.
    atomics: 'disabled',
  });
  // Piscina itself replaces a thread that fails between tasks.
  piscina.on('error', (error: Error) => process.emitWarning(error));
  const flags = createTaskFlags();

  function runTask(name: string, image: Uint8Array, signal: AbortSignal): Promise<TaskResponse> {
    return new Promise((resolve, reject) => {
      let timer: NodeJS.Timeout | undefined;

      function cancelTask(): void {
        Atomics.store(flags, CANCELLED_FLAG, 1);
        timer = setTimeout(() => reject(signal.reason as Error), cancellationTimeoutMs);
      }

      Atomics.store(flags, CANCELLED_FLAG, 0);
      signal.addEventListener('abort', cancelTask);
      piscina
        .run({ image, flags }, { filename: workerFile, name })
        .finally(() => {
          clearTimeout(timer);
          signal.removeEventListener('abort', cancelTask);
        })
        .then(resolve, reject);
    });
  }

  async function terminate(): Promise<void> {
    while (Atomics.load(flags, NATIVE_CALL_FLAG)) {
      await delay(NATIVE_CALL_POLL_INTERVAL_MS, undefined, { ref: false });
    }
    await piscina.destroy();
  }

  return { runTask, terminate };
}
