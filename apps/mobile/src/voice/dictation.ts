import type { SpeechRecognition, SpeechRecognizer } from '../native';

const SILENCE_TIMEOUT_MS = 1500;
const FIRST_WORD_TIMEOUT_MS = 10_000;

export type DictationMode = 'holding' | 'handsFree';

export interface DictationResult {
  transcript: string;
  hasFailed: boolean;
}

interface DictationOptions {
  locale: string;
  mode: DictationMode;
  onTranscript: (transcript: string) => void;
}

export interface Dictation {
  /** Resolves with null after `cancel`. Never rejects. */
  result: Promise<DictationResult | null>;
  finish: () => void;
  cancel: () => void;
}

/** Records one message: until `finish` or, in `handsFree` mode, until the silence timeout. */
export function startDictation(
  speech: SpeechRecognizer,
  { locale, mode, onTranscript }: DictationOptions
): Dictation {
  let completedText = '';
  let transcript = '';
  let isRecording = true;
  let silenceTimer: ReturnType<typeof setTimeout> | undefined;
  let resolveResult: (result: DictationResult | null) => void;
  const result = new Promise<DictationResult | null>(resolve => {
    resolveResult = resolve;
  });

  function settleResult(outcome: DictationResult | null): void {
    isRecording = false;
    clearTimeout(silenceTimer);
    resolveResult(outcome);
  }

  function handleError(): null {
    settleResult({ transcript, hasFailed: true });
    return null;
  }

  function restartSilenceTimer(timeoutMs: number): void {
    clearTimeout(silenceTimer);
    if (isRecording && mode === 'handsFree') silenceTimer = setTimeout(finish, timeoutMs);
  }

  function handleTranscript(text: string): void {
    const nextTranscript = `${completedText} ${text}`.trim();
    // Recognizers repeat an unchanged transcript during silence.
    if (nextTranscript === transcript) return;
    transcript = nextTranscript;
    onTranscript(transcript);
    restartSilenceTimer(SILENCE_TIMEOUT_MS);
  }

  function handleEnd(): void {
    if (mode === 'handsFree') {
      finish();
    } else if (isRecording && transcript !== completedText) {
      // Android ends at the first pause, although the user still holds the button.
      completedText = transcript;
      recognition = startRecognition();
    }
  }

  function startRecognition(): Promise<SpeechRecognition | null> {
    const listener = { onTranscript: handleTranscript, onEnd: handleEnd, onError: handleError };
    return speech.startRecognition(locale, listener).catch(handleError);
  }

  function finish(): void {
    if (!isRecording) return;
    isRecording = false;
    recognition
      .then(started => started?.stop())
      .then(() => settleResult({ transcript, hasFailed: false }), handleError);
  }

  function cancel(): void {
    settleResult(null);
    recognition.then(started => started?.cancel()).catch(handleError);
  }

  let recognition = startRecognition();
  restartSilenceTimer(FIRST_WORD_TIMEOUT_MS);
  return { result, finish, cancel };
}
