import { OcrError, type OcrErrorCode } from '../errors';

/** Indexes into a task's state, which the pool, the worker and its subtask threads share. */
export const CANCELLED_FLAG = 0;
export const NATIVE_CALL_COUNT = 1;

export interface TaskRequest<Input = unknown> {
  input: Input;
  state: Int32Array;
}

/** An `OcrError` travels as data because structured cloning drops its class and `code`. */
export type TaskResponse =
  | { status: 'completed'; value: unknown }
  | { status: 'refused'; code: OcrErrorCode; message: string }
  | { status: 'cancelled' };

export function createTaskState(): Int32Array {
  return new Int32Array(new SharedArrayBuffer(2 * Int32Array.BYTES_PER_ELEMENT));
}

/** A thread runs one task at a time. */
let currentState = createTaskState();
/** This thread's share of `NATIVE_CALL_COUNT`. */
let ownNativeCallCount = 0;

// A thread that crashes never returns from its pending calls.
process.once('exit', () => addNativeCalls(-ownNativeCallCount));

/** Wraps `handler` as an export of a worker file. */
export function defineTask<Input = Uint8Array>(
  handler: (input: Input) => Promise<unknown>
): (request: TaskRequest<Input>) => Promise<TaskResponse> {
  return async ({ input, state }) => {
    currentState = state;
    try {
      return { status: 'completed', value: await handler(input) };
    } catch (error) {
      if (Atomics.load(state, CANCELLED_FLAG)) return { status: 'cancelled' };
      if (!(error instanceof OcrError)) throw error;
      return { status: 'refused', code: error.code, message: error.message };
    }
  };
}

/** A subtask shares the state of the current task, and so is cancelled with it. */
export function createSubtaskRequest(input: unknown): TaskRequest {
  return { input, state: currentState };
}

/**
 * Terminating a thread inside ONNX Runtime aborts the whole process, so the pool waits for `call`.
 * Throws instead of calling if the current task has been cancelled.
 */
export async function runNativeCall<Value>(call: () => Promise<Value>): Promise<Value> {
  addNativeCalls(1);
  try {
    if (Atomics.load(currentState, CANCELLED_FLAG)) throw new Error('The task was cancelled');
    return await call();
  } finally {
    addNativeCalls(-1);
  }
}

/** Cancels the current task and blocks until its other threads have left their native calls. */
export function stopNativeCalls(): void {
  Atomics.store(currentState, CANCELLED_FLAG, 1);
  let count: number;
  while ((count = Atomics.load(currentState, NATIVE_CALL_COUNT)) > ownNativeCallCount) {
    Atomics.wait(currentState, NATIVE_CALL_COUNT, count);
  }
}

function addNativeCalls(count: number): void {
  ownNativeCallCount += count;
  Atomics.add(currentState, NATIVE_CALL_COUNT, count);
  Atomics.notify(currentState, NATIVE_CALL_COUNT);
}
