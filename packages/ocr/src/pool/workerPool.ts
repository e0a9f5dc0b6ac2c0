import PQueue from 'p-queue';

import { OcrError } from '../errors';
import type { TaskResponse } from './task';
import { createWorkerThread, type WorkerThread, type WorkerThreadOptions } from './workerThread';

interface WorkerPoolOptions extends WorkerThreadOptions {
  workerCount: number;
  maxQueueSize: number;
  /** A task that runs longer is rejected and cancelled. */
  taskTimeoutMs: number;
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

interface Task {
  name: string;
  image: Uint8Array;
  cancellation: AbortController;
}

export function createWorkerPool(options: WorkerPoolOptions): WorkerPool {
  const { workerCount, maxQueueSize, taskTimeoutMs } = options;
  const queue = new PQueue({ concurrency: workerCount });
  const idleThreads: WorkerThread[] = [];
  const unfinishedTasks = new Set<Task>();

  async function runOnThread({ name, image, cancellation }: Task): Promise<TaskResponse> {
    const thread = idleThreads.pop() ?? createWorkerThread(options);
    const timer = setTimeout(() => {
      const message = `${name} exceeded taskTimeoutMs ${taskTimeoutMs}`;
      cancellation.abort(new DOMException(message, 'TimeoutError'));
    }, taskTimeoutMs);
    try {
      const response = await thread.runTask(name, image, cancellation.signal);
      idleThreads.push(thread);
      return response;
    } catch (error) {
      void thread.terminate();
      throw error;
    } finally {
      clearTimeout(timer);
    }
  }

  /** A cancelled task settles at once, but holds its slot until its thread is free. */
  function scheduleTask(task: Task, priority: number): Promise<TaskResponse> {
    return new Promise((resolve, reject) => {
      const removal = new AbortController();
      let isWaiting = true;
      task.cancellation.signal.addEventListener('abort', () => {
        resolve({ status: 'cancelled' });
        if (isWaiting) removal.abort();
      });

      function startTask(): Promise<TaskResponse> {
        isWaiting = false;
        return runOnThread(task);
      }

      queue.add(startTask, { priority, signal: removal.signal }).then(resolve, reject);
    });
  }

  async function runTask<Value>(
    name: string,
    image: Uint8Array,
    { signal, hasPriority = false }: TaskOptions = {}
  ): Promise<Value> {
    signal?.throwIfAborted();
    if (queue.pending + queue.size >= workerCount + maxQueueSize) {
      throw new OcrError('queue_full', `The queue has reached maxQueueSize ${maxQueueSize}`);
    }

    const task = { name, image, cancellation: new AbortController() };
    const cancelTask = (): void => task.cancellation.abort(signal?.reason);
    signal?.addEventListener('abort', cancelTask);
    unfinishedTasks.add(task);
    const response = await scheduleTask(task, Number(hasPriority)).finally(() => {
      signal?.removeEventListener('abort', cancelTask);
      unfinishedTasks.delete(task);
    });

    if (response.status === 'cancelled') throw task.cancellation.signal.reason;
    if (response.status === 'refused') throw new OcrError(response.code, response.message);
    return response.value as Value;
  }

  async function close(): Promise<void> {
    for (const task of unfinishedTasks) task.cancellation.abort(new Error('The pool was closed'));
    await queue.onIdle();
    await Promise.all(idleThreads.splice(0).map(thread => thread.terminate()));
  }

  return { runTask, close };
}
