import {
  createObservable,
  type EventSource,
  type Observable,
  type Services,
  type Unsubscribe,
} from '../native';

const INITIAL_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 5 * 60_000;

type TaskStatus = 'idle' | 'running' | 'failed';

/** Calls `requestRun` whenever a task may have work to do. */
export type TaskTrigger = (requestRun: () => void) => Unsubscribe;

type ErrorListener = (error: unknown) => void;

export interface BackgroundTask {
  status: Observable<TaskStatus>;
  /** Runs the task now or, if it is running, once more afterwards. */
  requestRun: () => void;
  /**
   * Runs the task once, and then on every trigger until the returned function is called. `onError`
   * receives the first error of each series of failed runs.
   */
  start: (onError?: ErrorListener) => Unsubscribe;
}

/**
 * Runs `run` one call at a time, and retries it with exponential backoff when it rejects. `signal`
 * aborts when the task is stopped.
 */
export function createBackgroundTask(
  run: (signal: AbortSignal) => Promise<void>,
  triggers: TaskTrigger[]
): BackgroundTask {
  const status = createObservable<TaskStatus>('idle');
  /** Null while the task is stopped. */
  let activation: { signal: AbortSignal; onError?: ErrorListener } | null = null;
  let isRunRequested = false;
  let failureCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  function finishRun(hasFailed: boolean): void {
    failureCount = hasFailed ? failureCount + 1 : 0;
    status.setValue(hasFailed ? 'failed' : 'idle');
    if (isRunRequested) {
      requestRun();
    } else if (hasFailed && activation) {
      const delayMs = INITIAL_RETRY_DELAY_MS * 2 ** (failureCount - 1);
      retryTimer = setTimeout(requestRun, Math.min(delayMs, MAX_RETRY_DELAY_MS));
    }
  }

  function requestRun(): void {
    if (!activation) return;
    isRunRequested = status.getValue() === 'running';
    if (isRunRequested) return;
    clearTimeout(retryTimer);
    status.setValue('running');
    run(activation.signal).then(
      () => finishRun(false),
      (error: unknown) => {
        if (failureCount === 0) activation?.onError?.(error);
        finishRun(true);
      }
    );
  }

  function start(onError?: ErrorListener): Unsubscribe {
    const abortController = new AbortController();
    activation = { signal: abortController.signal, onError };
    const subscriptions = triggers.map(trigger => trigger(requestRun));
    requestRun();
    return () => {
      activation = null;
      abortController.abort();
      clearTimeout(retryTimer);
      for (const unsubscribe of subscriptions) unsubscribe();
    };
  }

  return { status, requestRun, start };
}

export function triggerOnForeground({ lifecycle }: Pick<Services, 'lifecycle'>): TaskTrigger {
  return triggerOnEvent(lifecycle, state => state === 'active');
}

export function triggerOnReconnect({ isOnline }: Pick<Services, 'isOnline'>): TaskTrigger {
  return triggerOnEvent(isOnline, Boolean);
}

export function triggerOnEvent<Event>(
  source: EventSource<Event>,
  isRelevant: (event: Event) => boolean
): TaskTrigger {
  return requestRun =>
    source.subscribe(event => {
      if (isRelevant(event)) requestRun();
    });
}
