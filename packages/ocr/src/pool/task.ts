import { OcrError, type OcrErrorCode } from '../errors';

export interface TaskRequest {
  image: Uint8Array;
  /** One element in shared memory, which the pool sets to 1 to cancel the task. */
  cancellationFlag: Int32Array;
}

/** An `OcrError` travels as data because structured cloning drops its class and `code`. */
export type TaskResponse<Value> =
  { value: Value } | { error: { code: OcrErrorCode; message: string } };

/** Throws if the task has been cancelled. Long tasks call it between steps. */
export type CancellationCheck = () => void;

/** Wraps `handler` as an export of a worker file. */
export function defineTask<Value>(
  handler: (image: Uint8Array, throwIfCancelled: CancellationCheck) => Promise<Value>
): (request: TaskRequest) => Promise<TaskResponse<Value>> {
  return async ({ image, cancellationFlag }) => {
    function throwIfCancelled(): void {
      if (Atomics.load(cancellationFlag, 0) === 1) throw new Error('The task was cancelled');
    }

    try {
      return { value: await handler(image, throwIfCancelled) };
    } catch (error) {
      if (!(error instanceof OcrError)) throw error;
      return { error: { code: error.code, message: error.message } };
    }
  };
}
