import { afterEach, beforeEach, expect, it, vi } from 'vitest';

import type { SpeechListener } from '../native';
import { startDictation, type DictationMode } from './dictation';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

function startTestDictation(mode: DictationMode) {
  const listeners: SpeechListener[] = [];
  const recognition = { stop: vi.fn(async () => {}), cancel: vi.fn(async () => {}) };
  const speech = {
    isAvailable: async () => true,
    async startRecognition(_locale: string, listener: SpeechListener) {
      listeners.push(listener);
      return recognition;
    },
  };
  const dictation = startDictation(speech, { locale: 'vi-VN', mode, onTranscript: () => {} });
  return { dictation, listeners, recognition };
}

it('finishes hands-free 1.5 s after the last change of the transcript', async () => {
  const { dictation, listeners, recognition } = startTestDictation('handsFree');
  listeners[0].onTranscript('phở');
  await vi.advanceTimersByTimeAsync(1400);
  listeners[0].onTranscript('phở 45k');
  await vi.advanceTimersByTimeAsync(1499);
  listeners[0].onTranscript('phở 45k');
  expect(recognition.stop).not.toHaveBeenCalled();

  await vi.advanceTimersByTimeAsync(1);
  listeners[0].onEnd();

  expect(await dictation.result).toEqual({ transcript: 'phở 45k', hasFailed: false });
  expect(recognition.stop).toHaveBeenCalledOnce();
});

it('stops hands-free with an empty transcript when the user says nothing', async () => {
  const { dictation } = startTestDictation('handsFree');
  await vi.runAllTimersAsync();
  expect(await dictation.result).toMatchObject({ transcript: '' });
});

it('records across a pause while the button is held', async () => {
  const { dictation, listeners, recognition } = startTestDictation('holding');
  listeners[0].onTranscript('lunch');
  listeners[0].onEnd();
  await vi.runAllTimersAsync();
  recognition.stop.mockImplementation(async () => listeners[1].onTranscript('45k'));

  dictation.finish();

  expect(await dictation.result).toMatchObject({ transcript: 'lunch 45k' });
});

it('releases the recognizer and resolves with null when cancelled', async () => {
  const { dictation, listeners, recognition } = startTestDictation('handsFree');
  listeners[0].onTranscript('lunch');
  dictation.cancel();
  await vi.runAllTimersAsync();
  expect(await dictation.result).toBeNull();
  expect(recognition.cancel).toHaveBeenCalledOnce();
});

it('keeps the partial transcript when the recognizer fails', async () => {
  const { dictation, listeners } = startTestDictation('handsFree');
  listeners[0].onTranscript('lunch');
  listeners[0].onError(new Error('Network error'));
  expect(await dictation.result).toEqual({ transcript: 'lunch', hasFailed: true });
});
