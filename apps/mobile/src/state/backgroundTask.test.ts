import { afterEach, beforeEach, expect, it, vi } from 'vitest';

import { createObservable } from '../native';
import { createBackgroundTask, triggerOnReconnect } from './backgroundTask';

beforeEach(() => void vi.useFakeTimers({ now: 0 }));
afterEach(() => void vi.useRealTimers());

it('coalesces the requests made during a run into one further run', async () => {
  const run = vi.fn(() => new Promise<void>(resolve => setTimeout(resolve, 100)));
  const task = createBackgroundTask(run, []);
  task.start();
  task.requestRun();
  task.requestRun();
  expect(run).toHaveBeenCalledTimes(1);

  await vi.runAllTimersAsync();

  expect(run).toHaveBeenCalledTimes(2);
  expect(task.status.getValue()).toBe('idle');
});

it('doubles the retry delay up to five minutes', async () => {
  const startSeconds: number[] = [];
  createBackgroundTask(async () => {
    startSeconds.push(Date.now() / 1000);
    throw new Error('Unreachable');
  }, []).start();

  await vi.advanceTimersByTimeAsync(1_200_000);

  expect(startSeconds).toEqual([0, 1, 3, 7, 15, 31, 63, 127, 255, 511, 811, 1111]);
});

it('runs on a trigger without waiting for the retry, and not after it is stopped', async () => {
  const isOnline = createObservable(false);
  const run = vi.fn(() => Promise.reject(new Error('Unreachable')));
  const stopTask = createBackgroundTask(run, [triggerOnReconnect({ isOnline })]).start();
  await vi.advanceTimersByTimeAsync(1);

  isOnline.setValue(true);
  stopTask();
  await vi.runAllTimersAsync();

  expect(run).toHaveBeenCalledTimes(2);
});

it('passes on the first error of a series of failed runs', async () => {
  const error = new TypeError('Defect');
  const onError = vi.fn();
  createBackgroundTask(() => Promise.reject(error), []).start(onError);

  await vi.advanceTimersByTimeAsync(60_000);

  expect(onError.mock.calls).toEqual([[error]]);
});
