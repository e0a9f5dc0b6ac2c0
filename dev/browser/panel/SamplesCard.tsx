import { toCalendarDate } from '@homnay/core';
import type { ReactElement } from 'react';

import { useObservable } from '../../../apps/mobile/src/state';
import { SAMPLE_IDS, SAMPLE_LABELS } from '../../samples/catalog';
import { SAMPLES_PATH } from '../paths';
import { Card, type DeviceProps } from './controls';
import { useDeviceTime } from './hooks';

export function SamplesCard({ device }: DeviceProps): ReactElement {
  const queuedUris = useObservable(device.queuedPhotoUris);
  const today = useDeviceTime(device, toCalendarDate);

  function toggleSample(uri: string): void {
    const otherUris = queuedUris.filter(queuedUri => queuedUri !== uri);
    device.queuedPhotoUris.setValue(queuedUris.includes(uri) ? otherUris : [...otherUris, uri]);
  }

  return (
    <Card
      title="Sample photos"
      hint="Select one, then use the camera or the library in the app. With none selected, the webcam or a file chooser opens."
    >
      <div className="samples">
        {SAMPLE_IDS.map(id => {
          const uri = `${location.origin}${SAMPLES_PATH}/${id}?date=${today}`;
          return (
            <button
              key={id}
              aria-pressed={queuedUris.includes(uri)}
              onClick={() => toggleSample(uri)}
            >
              <img src={uri} alt="" />
              {SAMPLE_LABELS[id]}
            </button>
          );
        })}
      </div>
    </Card>
  );
}
