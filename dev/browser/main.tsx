import './base.css';

import { createRoot } from 'react-dom/client';

import type { Device } from './device';
import { API_PATH, INBOX_PATH, TEST_LOGIN_PATH } from './paths';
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

async function mountInbox(): Promise<void> {
  const { InboxPage } = await import('./panel');
  root.render(<InboxPage />);
}

async function mountApp(): Promise<Device> {
  showNotice('Loading Homnay…');
  const [{ App }, { createDevice }] = await Promise.all([
    import('../../apps/mobile/src/App'),
    import('./device'),
  ]);
  if (await isDeviceLocked()) {
    showNotice('Homnay is open in another tab. Close it to continue here.');
  }
  await acquireDeviceLock();

  document.body.classList.toggle('framed', window.frameElement !== null);
  const device = createDevice(location.origin + API_PATH);
  receiveSignInTokens(device.openSignInLink);
  window.device = device;
  window.frameElement?.dispatchEvent(new Event('deviceready'));
  root.render(<App services={device.services} />);
  return device;
}

async function mountSignedInApp(): Promise<void> {
  const [{ signInTestUser }, device] = await Promise.all([import('./panel'), mountApp()]);
  history.replaceState(null, '', '/');
  await signInTestUser(device);
}

const PAGES: Partial<Record<string, () => Promise<void>>> = {
  '/auth/open': openMailedLink,
  [INBOX_PATH]: mountInbox,
  [TEST_LOGIN_PATH]: mountSignedInApp,
};

const hasPanel = window.innerWidth >= PANEL_MIN_WIDTH && !window.frameElement;
const mountPage = PAGES[location.pathname] ?? (hasPanel ? mountPanel : mountApp);
void mountPage();
