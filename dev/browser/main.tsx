import './base.css';

import { createRoot } from 'react-dom/client';

import { API_PATH } from './paths';
import { acquireDeviceLock, forwardSignInToken, isDeviceLocked, receiveSignInTokens } from './tabs';

/** A narrower window, such as the phone frame, shows only the app. panel.css has the same width. */
const PANEL_MIN_WIDTH = 900;

const container = document.body.appendChild(
  Object.assign(document.createElement('div'), { id: 'root' })
);
const root = createRoot(container);

function showNotice(message: string): void {
  root.render(<p className="notice">{message}</p>);
}

async function openMailedLink(): Promise<void> {
  await forwardSignInToken(new URLSearchParams(location.search).get('token') ?? '');
  showNotice('The link was passed to Homnay. Continue in the tab that runs the app.');
}

async function mountPanel(): Promise<void> {
  const { DevHost } = await import('./panel');
  root.render(<DevHost />);
}

async function mountApp(): Promise<void> {
  const [{ App }, { createDevice }] = await Promise.all([
    import('../../apps/mobile/src/App'),
    import('./device'),
  ]);
  if (await isDeviceLocked())
    showNotice('Homnay is open in another tab. Close it to continue here.');
  await acquireDeviceLock();

  document.body.classList.toggle('framed', window.frameElement !== null);
  const device = createDevice(location.origin + API_PATH);
  receiveSignInTokens(device.openSignInLink);
  window.device = device;
  window.frameElement?.dispatchEvent(new Event('deviceready'));
  root.render(<App services={device.services} />);
}

if (location.pathname === '/auth/open') void openMailedLink();
else void (window.innerWidth < PANEL_MIN_WIDTH || window.frameElement ? mountApp() : mountPanel());
