import type { ReactElement } from 'react';

import { useObservable } from '../../../apps/mobile/src/state';
import { Card, SelectRow, type DeviceProps } from './controls';
import { formatTimestamp } from './formatTimestamp';
import { useDeviceTime } from './hooks';

const LIFECYCLE_LABELS = { active: 'Foreground', inactive: 'Inactive', background: 'Background' };
const CLOCK_STEPS_MS = { '+61 s': 61_000, '+1 hour': 3_600_000, '+1 day': 86_400_000 };

export function ClockCard({ device }: DeviceProps): ReactElement {
  const lifecycleState = useObservable(device.lifecycle);
  const time = useDeviceTime(device, formatTimestamp);
  return (
    <Card title="Clock and lifecycle" hint={`The phone’s clock reads ${time}.`}>
      <div className="buttons">
        {Object.entries(CLOCK_STEPS_MS).map(([label, durationMs]) => (
          <button key={label} onClick={() => device.advanceClock(durationMs)}>
            {label}
          </button>
        ))}
        <button onClick={() => device.settings.updateValue({ clockOffsetMs: 0 })}>Reset</button>
      </div>
      <SelectRow
        label="App state"
        value={lifecycleState}
        optionLabels={LIFECYCLE_LABELS}
        onChange={device.lifecycle.setValue}
      />
    </Card>
  );
}
