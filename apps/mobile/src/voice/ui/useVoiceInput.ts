import type { Language } from '@homnay/contracts';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useEffectEvent, useRef, useState } from 'react';

import { useLanguage } from '../../i18n';
import type { Services } from '../../native';
import { useServices } from '../../state';
import {
  startDictation,
  type Dictation,
  type DictationMode,
  type DictationResult,
} from '../dictation';

const SPEECH_LOCALES: Record<Language, string> = {
  en: 'en-US',
  vi: 'vi-VN',
  es: 'es-ES',
  fr: 'fr-FR',
};

type VoiceFailure = 'denied' | 'failed' | 'silent';

export interface VoiceInput {
  /** Null while not recording. */
  mode: DictationMode | null;
  transcript: string;
  failure: VoiceFailure | null;
  start: (mode: DictationMode) => void;
  finish: () => void;
  /** Discards the recording, and clears `failure`. */
  cancel: () => void;
}

async function checkMicrophone({ permissions, speech }: Services): Promise<VoiceFailure | null> {
  const status = await permissions.requestPermission('microphone');
  if (status === 'denied') return 'denied';
  return status === 'granted' && (await speech.isAvailable()) ? null : 'failed';
}

/** Calls `onResult` once per recording, and never with an empty transcript. */
export function useVoiceInput(onResult: (result: DictationResult) => void): VoiceInput {
  const services = useServices();
  const locale = SPEECH_LOCALES[useLanguage()];
  const [mode, setMode] = useState<DictationMode | null>(null);
  const [transcript, setTranscript] = useState('');
  const [failure, setFailure] = useState<VoiceFailure | null>(null);
  const dictationRef = useRef<Dictation>(null);
  const cancel = useCallback(() => {
    setMode(null);
    setFailure(null);
  }, []);

  const endRecording = useEffectEvent((outcome: DictationResult | VoiceFailure) => {
    setMode(null);
    if (typeof outcome === 'string') setFailure(outcome);
    else if (outcome.transcript !== '') onResult(outcome);
    else setFailure(outcome.hasFailed ? 'failed' : 'silent');
  });

  useEffect(() => {
    if (mode === null) return;
    let isCancelled = false;
    void checkMicrophone(services)
      .catch(() => 'failed' as const)
      .then(async microphoneFailure => {
        if (microphoneFailure || isCancelled) return microphoneFailure;
        dictationRef.current = startDictation(services.speech, {
          locale,
          mode,
          onTranscript: setTranscript,
        });
        return dictationRef.current.result;
      })
      .then(outcome => {
        if (outcome) endRecording(outcome);
      });
    return () => {
      isCancelled = true;
      dictationRef.current?.cancel();
      dictationRef.current = null;
    };
  }, [mode, locale, services]);

  useFocusEffect(useCallback(() => cancel, [cancel]));
  // Android's permission prompt also sends the app to the background, before a dictation exists.
  useEffect(
    () =>
      services.lifecycle.subscribe(state => {
        if (state === 'background' && dictationRef.current) cancel();
      }),
    [services, cancel]
  );

  return {
    mode,
    transcript,
    failure,
    start: requestedMode => {
      setTranscript('');
      setFailure(null);
      setMode(requestedMode);
    },
    finish: () => (dictationRef.current ? dictationRef.current.finish() : cancel()),
    cancel,
  };
}
