import type { default as Voice, SpeechResultsEvent } from '@react-native-voice/voice';

import type { SpeechListener, SpeechRecognition, SpeechRecognizer } from '../speech';

type VoiceModule = typeof Voice;

const FINAL_RESULT_TIMEOUT_MS = 2000;

/** Messages start with the system's code: 6 and 7 on Android, 203 and 1110 on iOS mean no speech. */
const NO_SPEECH_ERROR = /^(6|7|203|1110)\//;

/** Must precede `voice.start()`, which subscribes the handlers that are set at that moment. */
function setHandlers(
  voice: VoiceModule,
  platform: string,
  { onTranscript, onEnd, onError }: SpeechListener
): void {
  const deliverTranscript = ({ value }: SpeechResultsEvent): void => {
    if (value?.[0]) onTranscript(value[0]);
  };
  if (platform === 'ios') {
    voice.onSpeechResults = deliverTranscript;
    voice.onSpeechEnd = () => onEnd();
  } else {
    // Android sends onSpeechResults once, after onSpeechEnd.
    voice.onSpeechPartialResults = deliverTranscript;
    voice.onSpeechResults = event => {
      deliverTranscript(event);
      onEnd();
    };
  }
  voice.onSpeechError = ({ error }) => {
    const reason = error?.message ?? error?.code ?? 'no error code';
    if (NO_SPEECH_ERROR.test(reason)) onEnd();
    else onError(new Error(`Speech recognition failed with ${reason}`));
  };
}

export function createSpeechRecognizer(voice: VoiceModule, platform: string): SpeechRecognizer {
  // voice.destroy() removes the library's subscriptions when it settles, so a start has to wait.
  let teardown: Promise<unknown> = Promise.resolve();

  async function startRecognition(
    locale: string,
    listener: SpeechListener
  ): Promise<SpeechRecognition> {
    await teardown;
    let isActive = true;
    let completion: Promise<void> | undefined;
    // The end is reported to the pending start, then to the listener, then to the pending stop.
    let reportEnd: (error?: Error) => void;

    function endRecognition(error?: Error): void {
      if (!isActive) return;
      isActive = false;
      teardown = Promise.allSettled([voice.destroy()]);
      reportEnd(error);
    }

    function requestEnd(sendRequest: () => void): Promise<void> {
      if (!isActive) return Promise.resolve();
      completion ??= new Promise(resolve => (reportEnd = () => resolve()));
      sendRequest();
      return completion;
    }

    setHandlers(voice, platform, {
      onTranscript: transcript => {
        if (isActive) listener.onTranscript(transcript);
      },
      onEnd: endRecognition,
      onError: endRecognition,
    });
    // On iOS start() resolves before recording begins, when destroy() would leave the microphone on.
    await new Promise((resolve, reject) => {
      voice.onSpeechStart = resolve;
      reportEnd = error => reject(error ?? new Error('Speech recognition ended before it started'));
      voice.start(locale).catch((error: unknown) => endRecognition(error as Error));
    });
    reportEnd = error => (error ? listener.onError(error) : listener.onEnd());

    return {
      cancel: () => requestEnd(endRecognition),
      stop: () =>
        requestEnd(() => {
          setTimeout(endRecognition, FINAL_RESULT_TIMEOUT_MS);
          voice.stop().catch(() => endRecognition());
        }),
    };
  }

  return {
    startRecognition,
    // On iOS the library's check prompts for authorization, which Permissions requests instead.
    isAvailable: async () => platform === 'ios' || Boolean(await voice.isAvailable()),
  };
}
