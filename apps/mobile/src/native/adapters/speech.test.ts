import { afterEach, describe, expect, it, vi } from 'vitest';

import { createSpeechRecognizer } from './speech';

/** The tests call the handlers in the order that the library's native modules emit their events. */
async function startRecognition(platform: string, emitStartEvent = voice => voice.onSpeechStart()) {
  const voice = {
    start: async () => emitStartEvent(voice),
    stop: async () => {},
    destroy: vi.fn(async () => {}),
  };
  const events: string[] = [];
  const recognition = await createSpeechRecognizer(voice, platform).startRecognition('vi-VN', {
    onTranscript: transcript => events.push(transcript),
    onEnd: () => events.push('end'),
    onError: ({ message }) => events.push(message),
  });
  return { voice, events, recognition };
}

afterEach(() => vi.useRealTimers());

describe('createSpeechRecognizer', () => {
  it('ends with the final result on Android', async () => {
    const { voice, events } = await startRecognition('android');

    voice.onSpeechPartialResults({ value: [''] });
    voice.onSpeechPartialResults({ value: ['coffee'] });
    voice.onSpeechEnd?.({});
    voice.onSpeechResults({ value: ['coffee 30k', 'coffee 13k'] });

    expect(events).toEqual(['coffee', 'coffee 30k', 'end']);
    expect(voice.destroy).toHaveBeenCalledOnce();
  });

  it('delivers the result that follows stop() on iOS, without reporting an end', async () => {
    const { voice, events, recognition } = await startRecognition('ios');
    voice.onSpeechResults({ value: ['coffee'] });

    const completion = recognition.stop();
    voice.onSpeechResults({ value: ['coffee 30k'] });
    voice.onSpeechEnd({});
    await completion;

    expect(events).toEqual(['coffee', 'coffee 30k']);
  });

  it('releases the microphone when no result follows stop()', async () => {
    const { voice, recognition } = await startRecognition('android');
    vi.useFakeTimers();

    await Promise.all([recognition.stop(), vi.runAllTimersAsync()]);

    expect(voice.destroy).toHaveBeenCalledOnce();
  });

  it('resolves a pending stop() on cancel(), and delivers nothing more', async () => {
    const { voice, events, recognition } = await startRecognition('ios');

    await Promise.all([recognition.stop(), recognition.cancel()]);
    voice.onSpeechResults({ value: ['coffee'] });

    expect(events).toEqual([]);
  });

  it.each([
    ['android', '7/No match', 'end'],
    ['ios', '1110/No speech detected', 'end'],
    ['android', '2/Network error', 'Speech recognition failed with 2/Network error'],
  ])('reports the %s error %s as %s', async (platform, message, expectedEvent) => {
    const { voice, events } = await startRecognition(platform);

    voice.onSpeechError({ error: { message } });

    expect(events).toEqual([expectedEvent]);
  });

  it('rejects when an error precedes the start event', async () => {
    const emitError = voice => voice.onSpeechError({ error: { code: 'input' } });

    await expect(startRecognition('ios', emitError)).rejects.toThrow('failed with input');
  });
});
