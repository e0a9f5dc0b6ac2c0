import { readFileSync } from 'node:fs';

import type { Language } from '@homnay/contracts';
import type { Page } from '@playwright/test';

import type { AuthenticationResult, LifecycleState } from '../../../apps/mobile/src/native';
import type { Device } from '../../../dev/browser/device';
import { SETTINGS_STORAGE_KEY, type DeviceSettings } from '../../../dev/browser/device/settings';

const SAFE_AREA_INSETS = { top: 47, bottom: 34 };

export interface LaunchOptions {
  /** The app's language, as if the user had chosen it on this phone. */
  language?: Language;
  settings?: Partial<DeviceSettings>;
  /** The phone's local time at launch, such as `2027-01-31T09:00`. The clock keeps running. */
  now?: string;
}

export type Phone = ReturnType<typeof createPhone>;

function createPhone(page: Page, email: string) {
  async function controlDevice<Argument, Result>(
    control: (device: Device, argument: Argument) => Result,
    argument?: Argument
  ) {
    const device = await page.waitForFunction(() => window.device);
    return device.evaluate(control, argument) as Promise<Awaited<Result>>;
  }

  const biometricPrompt = page.getByRole('dialog', { name: 'Biometric prompt' });

  return {
    page,
    /** Unique to the test. */
    email,
    biometricPrompt,

    answerBiometricPrompt: (result: AuthenticationResult) =>
      biometricPrompt.locator(`button[value=${result}]`).click(),

    updateSettings: (settings: Partial<DeviceSettings>) =>
      controlDevice((device, patch) => device.settings.updateValue(patch), settings),

    setLifecycle: (state: LifecycleState) =>
      controlDevice((device, value) => device.lifecycle.setValue(value), state),

    /** Moves `services.clock`. Timers do not fire early. */
    advanceClock: (durationMs: number) =>
      controlDevice((device, value) => device.advanceClock(value), durationMs),

    /** Makes image bytes or file paths the next result of the camera or the library. */
    queuePhotos: (...photos: (Buffer | string)[]) => {
      const uris = photos
        .map(photo => (typeof photo === 'string' ? readFileSync(photo) : photo))
        .map(bytes => `data:image/jpeg;base64,${bytes.toString('base64')}`);
      return controlDevice((device, value) => device.queuedPhotoUris.setValue(value), uris);
    },

    /** Appends `text` to the transcript of the current recognition, or else of the next one. */
    dictateText: (text: string) =>
      controlDevice((device, value) => device.queuedSpeech.setValue(value), text),

    listNotifications: () => controlDevice(device => device.notifications.getValue()),

    pressNotification: (id: string) =>
      controlDevice((device, value) => device.pressNotification(value), id),

    openSignInLink: (token: string) =>
      controlDevice((device, value) => device.openSignInLink(value), token),

    /** Opens a sign-in link as if the app had requested it. */
    signInWithToken: (token: string) =>
      controlDevice((device, login) => device.signIn(login.email, login.token), { email, token }),

    /** Enters `YYYY-MM-DD` or `HH:mm` in the open picker and confirms it. */
    async pickDateTime(value: string) {
      const input = page.locator('.picker-input');
      await input.fill(value);
      await page.getByRole('dialog').filter({ has: input }).getByRole('button').last().click();
      await input.waitFor({ state: 'detached' });
    },
  };
}

export async function launchPhone(page: Page, email: string, options: LaunchOptions) {
  const { language, settings, now } = options;
  const clockOffsetMs = now ? new Date(now).getTime() - Date.now() : 0;
  const initialStorage = {
    [SETTINGS_STORAGE_KEY]: JSON.stringify({ clockOffsetMs, ...settings }),
    ...(language && { 'preferences:language': language }),
  };
  await page.addInitScript(items => {
    if (location.protocol !== 'http:') return;
    for (const [key, value] of Object.entries(items)) localStorage[key] ??= value;
  }, initialStorage);
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets: SAFE_AREA_INSETS });
  await page.goto('/');
  return createPhone(page, email);
}
