import './panel.css';

import { useState, type ReactElement } from 'react';

import type { Device } from '../device';
import { AccountCard } from './AccountCard';
import { ClockCard } from './ClockCard';
import { DeviceCard } from './DeviceCard';
import { InboxCard } from './InboxCard';
import { NotificationsCard } from './NotificationsCard';
import { PhoneFrame } from './PhoneFrame';
import { QuickStart } from './QuickStart';
import { SamplesCard } from './SamplesCard';
import { SpeechCard } from './SpeechCard';

export function DevHost(): ReactElement {
  const [device, setDevice] = useState<Device>();
  return (
    <div className="host">
      <PhoneFrame device={device} onDeviceReady={setDevice} />
      <main className="panel">
        <header>
          <h1>Homnay</h1>
          <p>Development panel. Nothing outside the phone ships with the app.</p>
        </header>
        <QuickStart />
        {device && (
          <div className="columns">
            <div>
              <AccountCard device={device} />
              <InboxCard />
              <SamplesCard device={device} />
            </div>
            <div>
              <DeviceCard device={device} />
              <SpeechCard device={device} />
              <ClockCard device={device} />
              <NotificationsCard device={device} />
            </div>
          </div>
        )}
      </main>
    </div>
  );
}

/** The inbox alone, for when the app runs in a narrow window with no panel. */
export function InboxPage(): ReactElement {
  return (
    <main className="panel inbox-page">
      <InboxCard />
    </main>
  );
}
