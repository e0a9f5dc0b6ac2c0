import { setTimeout as delay } from 'node:timers/promises';

import { CANCELLED_FLAG, createTaskState, NATIVE_CALL_COUNT, type TaskResponse } from './task';
import { startThreads } from './threads';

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

/** Each thread has its own Piscina, so that one can be replaced before it can be terminated. */
export function createWorkerThread(options: WorkerThreadOptions): WorkerThread {
  const { workerFile, workerData, cancellationTimeoutMs } = options;
  const piscina = startThreads(workerFile, 1, workerData);
  const state = createTaskState();

  function runTask(name: string, image: Uint8Array, signal: AbortSignal): Promise<TaskResponse> {
    return new Promise((resolve, reject) => {
      let timer: ReturnType<typeof setTimeout> | undefined;

      function cancelTask(): void {
        Atomics.store(state, CANCELLED_FLAG, 1);
        timer = setTimeout(() => reject(signal.reason as Error), cancellationTimeoutMs);
      }

      Atomics.store(state, CANCELLED_FLAG, 0);
      signal.addEventListener('abort', cancelTask);
      piscina
        .run({ input: image, state }, { filename: workerFile, name })
        .finally(() => {
          clearTimeout(timer);
          signal.removeEventListener('abort', cancelTask);
        })
        .then(resolve, reject);
    });
  }

  async function terminate(): Promise<void> {
    Atomics.store(state, CANCELLED_FLAG, 1);
    while (Atomics.load(state, NATIVE_CALL_COUNT) > 0) {
      await delay(NATIVE_CALL_POLL_INTERVAL_MS, undefined, { ref: false });
    }
    await piscina.destroy();
  }

  return { runTask, terminate };
}
