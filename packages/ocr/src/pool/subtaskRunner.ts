import { createSubtaskRequest, stopNativeCalls } from './task';
import { startThreads } from './threads';

/**
 * Lets a worker run parts of its tasks in parallel, on threads that end with it.
 * `name` is the export of `workerFile` that `defineTask` created.
 */
export function createSubtaskRunner(
  workerFile: string,
  name: string,
  threadCount: number
): <Value>(input: unknown) => Promise<Value> {
  const piscina = startThreads(workerFile, threadCount);
  // A worker that crashes terminates its threads, which must not be inside a native call then.
  process.once('exit', stopNativeCalls);

  return async <Value>(input: unknown) => {
    const response = await piscina
      .run(createSubtaskRequest(input), { filename: workerFile, name })
      .catch((error: unknown) => {
        // A thread's uncaught exception would lose its message when it is cloned a second time.
        throw new Error(`Subtask ${name} failed: ${String(error)}`, { cause: error });
      });
    if (response.status !== 'completed') throw new Error(`Subtask ${name} was ${response.status}`);
    return response.value as Value;
  };
}
