import { expect, it, onTestFinished } from 'vitest';

import { createWorkerPool } from '../../packages/ocr/src/pool';

function createTestPool(options = {}) {
  const pool = createWorkerPool({
    workerCount: 1,
    maxQueueSize: 3,
    taskTimeoutMs: 50_000,
    cancellationTimeoutMs: 50_000,
    workerFile: new URL('fixtures/faultyWorker.ts', import.meta.url).href,
    ...options,
  });
  onTestFinished(pool.close);
  return {
    ...pool,
    runTask: (name, taskOptions, image = new Uint8Array()) =>
      pool.runTask(name, image, taskOptions),
  };
}

it('runs waiting tasks with priority first, and otherwise in order', async () => {
  const { runTask } = createTestPool();
  const completionOrder = [];

  await Promise.all(
    [false, false, true, false].map(async (hasPriority, index) => {
      await runTask('getThreadId', { hasPriority });
      completionOrder.push(index);
    })
  );

  expect(completionOrder).toEqual([0, 2, 1, 3]);
});

it('rejects with queue_full until a waiting task is aborted', async () => {
  const { runTask } = createTestPool({ maxQueueSize: 1 });
  const controller = new AbortController();
  const runningTask = runTask('getThreadId');
  const waitingTask = runTask('getThreadId', { signal: controller.signal });

  await expect(runTask('getThreadId')).rejects.toMatchObject({ code: 'queue_full' });
  controller.abort();
  await expect(waitingTask).rejects.toBe(controller.signal.reason);

  expect(await runTask('getThreadId')).toBe(await runningTask);
});

it.each(['waitUntilCancelled', 'waitInSubtask'])(
  'keeps the worker when %s is aborted',
  async taskName => {
    const { runTask } = createTestPool();
    const threadId = await runTask('getThreadId');

    await expect(runTask(taskName, { signal: AbortSignal.timeout(50) })).rejects.toThrow();

    expect(await runTask('getThreadId')).toBe(threadId);
  }
);

it.each(['exitThread', 'exitSubtaskThread'])(
  'fails one task and replaces the worker after %s',
  async taskName => {
    const { runTask } = createTestPool();

    const [before, crashed, after] = await Promise.allSettled(
      ['getThreadId', taskName, 'getThreadId'].map(name => runTask(name))
    );

    expect(crashed.status).toBe('rejected');
    expect(after.value).toBeGreaterThan(before.value);
  }
);

it('fails one task and replaces a worker that is blocked beyond taskTimeoutMs', async () => {
  const { runTask } = createTestPool({ taskTimeoutMs: 8000, cancellationTimeoutMs: 10 });

  const [before, blocked, after] = await Promise.allSettled(
    ['getThreadId', 'blockThread', 'getThreadId'].map(name => runTask(name))
  );

  expect(blocked.reason.name).toBe('TimeoutError');
  expect(after.value).toBeGreaterThan(before.value);
});

it('replaces a worker that is stuck in a native call without terminating it there', async () => {
  const { runTask } = createTestPool({ cancellationTimeoutMs: 10 });
  const sharedBytes = new Uint8Array(new SharedArrayBuffer(2));
  const threadId = await runTask('getThreadId');

  const signal = AbortSignal.timeout(1000);
  await expect(runTask('blockInNativeCall', { signal }, sharedBytes)).rejects.toThrow();

  expect(await runTask('getThreadId')).toBeGreaterThan(threadId);
  sharedBytes[0] = 1;
  await expect.poll(() => sharedBytes[1]).toBe(1);
});

it('runs concurrent subtasks on separate threads', async () => {
  const { runTask } = createTestPool();

  const threadIds = [await runTask('getThreadId'), ...(await runTask('getSubtaskThreadIds'))];

  expect(new Set(threadIds).size).toBe(3);
});

it('lets a subtask leave its native call when the worker crashes', async () => {
  const { runTask } = createTestPool();
  const sharedBytes = new Uint8Array(new SharedArrayBuffer(2));

  await expect(runTask('exitDuringSubtask', {}, sharedBytes)).rejects.toThrow();

  expect([...sharedBytes]).toEqual([1, 1]);
});

it('rejects with the cause when workerFile cannot be loaded', async () => {
  const { runTask } = createTestPool({ workerFile: new URL('missing.js', import.meta.url).href });

  await expect(runTask('getThreadId')).rejects.toThrow('missing.js');
});

it('rejects running and waiting tasks on close', async () => {
  const { runTask, close } = createTestPool();
  await runTask('getThreadId');
  const outcomes = Promise.allSettled([runTask('waitUntilCancelled'), runTask('getThreadId')]);

  await close();

  expect((await outcomes).map(outcome => outcome.status)).toEqual(['rejected', 'rejected']);
});
