import { toCalendarDate } from '@homnay/core';
import type { ReactElement } from 'react';

import { useObservable } from '../../../apps/mobile/src/state';
import { SAMPLE_IDS, SAMPLE_LABELS } from '../../samples/catalog';
import { getSampleUri } from '../paths';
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
    <Card title="Sample photos" hint="The app’s camera or library returns your selection next.">
      <div className="samples">
        {SAMPLE_IDS.map(id => {
          const uri = getSampleUri(id, today);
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
      <output>{queuedUris.length > 0 && 'Now press Scan receipt in the app.'}</output>
    </Card>
  );
}
