import Voice, { type SpeechResultsEvent } from '@react-native-voice/voice';
import { Platform } from 'react-native';

import type { SpeechListener, SpeechRecognition, SpeechRecognizer } from '../speech';

const FINAL_RESULT_TIMEOUT_MS = 2000;

/** Messages start with the system's code: 6 and 7 on Android, 203 and 1110 on iOS mean no speech. */
const NO_SPEECH_ERROR = /^(6|7|203|1110)\//;

/** Must precede `Voice.start()`, which subscribes the handlers that are set at that moment. */
function setHandlers({ onTranscript, onEnd, onError }: SpeechListener): void {
  const deliverTranscript = ({ value }: SpeechResultsEvent): void => {
    if (value?.[0]) onTranscript(value[0]);
  };
  if (Platform.OS === 'ios') {
    Voice.onSpeechResults = deliverTranscript;
    Voice.onSpeechEnd = onEnd;
  } else {
    // Android sends onSpeechResults once, after onSpeechEnd.
    Voice.onSpeechPartialResults = deliverTranscript;
    Voice.onSpeechResults = event => {
      deliverTranscript(event);
      onEnd();
    };
  }
  Voice.onSpeechError = ({ error }) => {
    const reason = error?.message ?? error?.code ?? 'no error code';
    if (NO_SPEECH_ERROR.test(reason)) onEnd();
    else onError(new Error(`Speech recognition failed with ${reason}`));
  };
}

export function createSpeechRecognizer(): SpeechRecognizer {
  // Voice.destroy() removes the library's subscriptions when it settles, so a start has to wait.
  let teardown: Promise<unknown> = Promise.resolve();

  async function startRecognition(
    locale: string,
    listener: SpeechListener
  ): Promise<SpeechRecognition> {
    await teardown;
    let isActive = true;
    let reportEnd = (error?: Error): void => (error ? listener.onError(error) : listener.onEnd());

    function releaseRecognizer(): void {
      isActive = false;
      teardown = Promise.allSettled([Voice.destroy()]);
    }

    function endRecognition(error?: Error): void {
      if (!isActive) return;
      releaseRecognizer();
      reportEnd(error);
    }

    setHandlers({
      onTranscript: transcript => {
        if (isActive) listener.onTranscript(transcript);
      },
      onEnd: () => endRecognition(),
      onError: endRecognition,
    });
    try {
      await Voice.start(locale);
    } catch (error) {
      releaseRecognizer();
      throw error;
    }

    return {
      stop: async () => {
        if (!isActive) return;
        await new Promise<void>(resolve => {
          reportEnd = () => resolve();
          setTimeout(() => {
            endRecognition();
            resolve();
          }, FINAL_RESULT_TIMEOUT_MS);
          Voice.stop().catch(() => endRecognition());
        });
      },
      cancel: async () => {
        if (isActive) releaseRecognizer();
        await teardown;
      },
    };
  }

  return {
    startRecognition,
    // On iOS the library's check prompts for authorization, which Permissions requests instead.
    isAvailable: async () => Platform.OS === 'ios' || Boolean(await Voice.isAvailable()),
  };
}
