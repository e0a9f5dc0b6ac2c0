export interface SpeechListener {
  /** Receives the whole transcript so far. */
  onTranscript: (transcript: string) => void;
  /** The recognizer stopped by itself, with or without a transcript. */
  onEnd: () => void;
  onError: (error: Error) => void;
}

export interface SpeechRecognition {
  /** Stops recording, and resolves once the final transcript has been delivered. */
  stop: () => Promise<void>;
  /** Stops recording and delivers nothing more. */
  cancel: () => Promise<void>;
}

export interface SpeechRecognizer {
  isAvailable: () => Promise<boolean>;
  /** `locale` is a BCP 47 tag such as `vi-VN`. */
  startRecognition: (locale: string, listener: SpeechListener) => Promise<SpeechRecognition>;
}
