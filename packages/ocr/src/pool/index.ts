export { defineTask, runNativeCall } from './task';
export { createWorkerPool, type TaskOptions } from './workerPool';
export { getWorkerExecArgv } from './workerThread';
