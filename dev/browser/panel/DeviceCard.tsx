import type { ReactElement } from 'react';

import { useObservable } from '../../../apps/mobile/src/state';
import { Card, SelectRow, type DeviceProps } from './controls';

const PERMISSIONS = [
  ['camera', 'Camera permission'],
  ['microphone', 'Microphone permission'],
  ['notifications', 'Notification permission'],
] as const;

const PERMISSION_LABELS = {
  granted: 'Granted',
  denied: 'Denied',
  undetermined: 'Ask',
  unavailable: 'Unavailable',
};
const BIOMETRICS_LABELS = {
  prompt: 'Ask',
  success: 'Succeeds',
  cancelled: 'Is cancelled',
  failed: 'Fails',
  notEnrolled: 'Not enrolled',
};
const BILLING_LABELS = {
  purchased: 'Succeeds',
  cancelled: 'Is cancelled',
  failed: 'Fails',
  unavailable: 'Store unavailable',
};

export function DeviceCard({ device }: DeviceProps): ReactElement {
  const settings = useObservable(device.settings);
  const { updateValue } = device.settings;
  return (
    <Card title="Device">
      <label className="row">
        Offline
        <input
          type="checkbox"
          role="switch"
          checked={!settings.isOnline}
          onChange={event => updateValue({ isOnline: !event.target.checked })}
        />
      </label>
      {PERMISSIONS.map(([permission, label]) => (
        <SelectRow
          key={permission}
          label={label}
          value={settings[permission]}
          optionLabels={PERMISSION_LABELS}
          onChange={status => updateValue({ [permission]: status })}
        />
      ))}
      <SelectRow
        label="Biometrics"
        value={settings.biometrics}
        optionLabels={BIOMETRICS_LABELS}
        onChange={biometrics => updateValue({ biometrics })}
      />
      <SelectRow
        label="Purchase"
        value={settings.billing}
        optionLabels={BILLING_LABELS}
        onChange={billing => updateValue({ billing })}
      />
    </Card>
  );
}
