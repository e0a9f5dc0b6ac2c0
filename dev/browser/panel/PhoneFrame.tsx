import { useEffect, useRef, type ReactElement } from 'react';

import { useObservable } from '../../../apps/mobile/src/state';
import type { Device } from '../device';
import type { DeviceProps } from './controls';
import { useDeviceTime } from './hooks';

interface PhoneFrameProps {
  device?: Device;
  onDeviceReady: (device?: Device) => void;
}

function StatusBar({ device }: DeviceProps): ReactElement {
  const time = useDeviceTime(device, now =>
    now.toLocaleTimeString('en-GB', { timeStyle: 'short' })
  );
  const isOnline = useObservable(device.services.isOnline);
  return (
    <div className="status-bar" aria-hidden>
      <span>{time}</span>
      <span className="camera-cutout" />
      <span>{isOnline ? '5G' : 'Offline'}</span>
    </div>
  );
}

/** The iframe gives the app a window of the phone's size, which also contains its modals. */
export function PhoneFrame({ device, onDeviceReady }: PhoneFrameProps): ReactElement {
  const frameRef = useRef<HTMLIFrameElement>(null);
  useEffect(() => {
    const frame = frameRef.current;
    const handleReady = (): void => onDeviceReady(frame?.contentWindow?.device);
    frame?.addEventListener('deviceready', handleReady);
    return () => frame?.removeEventListener('deviceready', handleReady);
  }, [onDeviceReady]);

  return (
    <div className="phone">
      <iframe ref={frameRef} title="Phone" src="/" allow="camera; microphone" />
      {device && <StatusBar device={device} />}
      <div className="home-indicator" />
    </div>
  );
}
