import { Piscina } from 'piscina';

import type { TaskRequest, TaskResponse } from './task';

const TYPESCRIPT_LOADER_URL = new URL('registerTsx.js', import.meta.url).href;
/** V8's default grows to 48 MB in each thread, and pixels are stored outside the heap anyway. */
const YOUNG_GENERATION_SIZE_MB = 12;

/** A worker that runs from source needs the TypeScript loader. */
export function getWorkerExecArgv(workerFile: string): string[] {
  return workerFile.endsWith('.ts') ? ['--import', TYPESCRIPT_LOADER_URL] : [];
}

/** Each task must name `workerFile` too, so that a load error rejects that task. */
export function startThreads(
  workerFile: string,
  threadCount: number,
  workerData?: unknown
): Piscina<TaskRequest, TaskResponse> {
  const piscina = new Piscina<TaskRequest, TaskResponse>({
    execArgv: getWorkerExecArgv(workerFile),
    workerData,
    minThreads: threadCount,
    maxThreads: threadCount,
    // A thread that waits in Atomics.wait collects no garbage, and so keeps the last image.
    atomics: 'disabled',
    resourceLimits: { maxYoungGenerationSizeMb: YOUNG_GENERATION_SIZE_MB },
  });
  // Piscina itself replaces a thread that fails between tasks.
  return piscina.on('error', (error: Error) => process.emitWarning(error));
}
