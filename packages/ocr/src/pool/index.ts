export { defineTask, type CancellationCheck } from './task';
export { createWorkerPool, type TaskOptions } from './workerPool';
