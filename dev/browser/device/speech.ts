import type {
  MutableObservable,
  Observable,
  SpeechListener,
  SpeechRecognition,
  SpeechRecognizer,
} from '../../../apps/mobile/src/native';
import type { DeviceSettings } from './settings';

/** The part of the Web Speech API that the DOM types lack. */
interface BrowserRecognition extends EventTarget {
  lang: string;
  continuous: boolean;
  interimResults: boolean;
  onresult: ((event: { results: SpeechRecognitionResultList }) => void) | null;
  onerror: ((event: { error: string }) => void) | null;
  onend: (() => void) | null;
  start: () => void;
  stop: () => void;
  abort: () => void;
}

declare const webkitSpeechRecognition: new () => BrowserRecognition;

function startBrowserRecognition(locale: string, listener: SpeechListener): SpeechRecognition {
  const recognition = new webkitSpeechRecognition();
  recognition.lang = locale;
  recognition.continuous = true;
  recognition.interimResults = true;
  recognition.onresult = ({ results }) =>
    listener.onTranscript(Array.from(results, result => result.item(0).transcript).join(''));
  recognition.onend = listener.onEnd;
  recognition.onerror = ({ error }) => {
    if (error === 'no-speech' || error === 'aborted') return;
    recognition.onend = null;
    listener.onError(new Error(`Speech recognition failed with ${error}`));
  };
  const completion = new Promise<void>(resolve =>
    recognition.addEventListener('end', () => resolve())
  );
  recognition.start();

  return {
    stop: () => {
      recognition.onend = null;
      recognition.stop();
      return completion;
    },
    cancel: () => {
      recognition.onend = null;
      recognition.onresult = null;
      recognition.abort();
      return completion;
    },
  };
}

/** Consumes `queuedSpeech`, whether it was set before or during the recognition. */
function startTypedRecognition(
  queuedSpeech: MutableObservable<string>,
  listener: SpeechListener
): SpeechRecognition {
  const phrases: string[] = [];

  function consumeSpeech(): void {
    const phrase = queuedSpeech.getValue();
    if (phrase === '') return;
    queuedSpeech.setValue('');
    phrases.push(phrase);
    listener.onTranscript(phrases.join(' '));
  }

  // A real recognizer delivers nothing before startRecognition() has resolved.
  const startTimer = setTimeout(consumeSpeech);
  const unsubscribe = queuedSpeech.subscribe(consumeSpeech);

  function stopListening(): Promise<void> {
    clearTimeout(startTimer);
    unsubscribe();
    return Promise.resolve();
  }

  return { stop: stopListening, cancel: stopListening };
}

export function createSpeechRecognizer(
  settings: Observable<DeviceSettings>,
  queuedSpeech: MutableObservable<string>
): SpeechRecognizer {
  return {
    isAvailable: () => {
      const { speech } = settings.getValue();
      return Promise.resolve(
        speech === 'browser' ? 'webkitSpeechRecognition' in window : speech === 'typed'
      );
    },
    startRecognition: (locale, listener) =>
      Promise.resolve(
        settings.getValue().speech === 'browser'
          ? startBrowserRecognition(locale, listener)
          : startTypedRecognition(queuedSpeech, listener)
      ),
  };
}
