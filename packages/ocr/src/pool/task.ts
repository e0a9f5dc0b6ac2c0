import { OcrError, type OcrErrorCode } from '../errors';

/** Indexes into a task's flags, which the pool and the worker share. */
export const CANCELLED_FLAG = 0;
export const NATIVE_CALL_FLAG = 1;

export interface TaskRequest {
  image: Uint8Array;
  flags: Uint8Array;
}

/** An `OcrError` travels as data because structured cloning drops its class and `code`. */
export type TaskResponse =
  | { status: 'completed'; value: unknown }
  | { status: 'refused'; code: OcrErrorCode; message: string }
  | { status: 'cancelled' };

export function createTaskFlags(): Uint8Array {
  return new Uint8Array(new SharedArrayBuffer(2));
}

/** A worker runs one task at a time. */
let currentFlags = createTaskFlags();

/** Wraps `handler` as an export of a worker file. */
export function defineTask(
  handler: (image: Uint8Array) => Promise<unknown>
): (request: TaskRequest) => Promise<TaskResponse> {
  return async ({ image, flags }) => {
    currentFlags = flags;
    try {
      return { status: 'completed', value: await handler(image) };
    } catch (error) {
      if (Atomics.load(flags, CANCELLED_FLAG)) return { status: 'cancelled' };
      if (!(error instanceof OcrError)) throw error;
      return { status: 'refused', code: error.code, message: error.message };
    }
  };
}

/**
 * Terminating a thread inside ONNX Runtime aborts the whole process, so the pool waits for `call`.
 * Throws instead of calling if the current task has been cancelled.
 */
export async function runNativeCall<Value>(call: () => Promise<Value>): Promise<Value> {
  Atomics.store(currentFlags, NATIVE_CALL_FLAG, 1);
  try {
    if (Atomics.load(currentFlags, CANCELLED_FLAG)) throw new Error('The task was cancelled');
    return await call();
  } finally {
    Atomics.store(currentFlags, NATIVE_CALL_FLAG, 0);
  }
}
