export { createSubtaskRunner } from './subtaskRunner';
export { defineTask, runNativeCall } from './task';
export { getWorkerExecArgv } from './threads';
export { createWorkerPool, type TaskOptions } from './workerPool';
