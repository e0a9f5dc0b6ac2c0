import type { ReactElement } from 'react';

import { useObservable } from '../../../apps/mobile/src/state';
import { Card, InputForm, SelectRow, type DeviceProps } from './controls';

const SPEECH_LABELS = {
  typed: 'Typed here',
  browser: 'Browser speech',
  unavailable: 'Unavailable',
};

export function SpeechCard({ device }: DeviceProps): ReactElement {
  const { speech } = useObservable(device.settings);
  const queuedSpeech = useObservable(device.queuedSpeech);
  return (
    <Card title="Speech">
      <SelectRow
        label="Recognizer"
        value={speech}
        optionLabels={SPEECH_LABELS}
        onChange={value => device.settings.updateValue({ speech: value })}
      />
      {speech === 'typed' && (
        <InputForm
          label="Text to dictate"
          type="text"
          defaultValue="coffee 30k this morning"
          submitLabel="Dictate"
          onSubmit={device.queuedSpeech.setValue}
        />
      )}
      <output>{queuedSpeech && 'Now use the microphone in the chat.'}</output>
    </Card>
  );
}
