import { randomUUID } from 'node:crypto';

import type { Payload } from '@homnay/contracts';
import { toCalendarDate } from '@homnay/core';
import { test as baseTest, expect, type BrowserContext } from '@playwright/test';

import { API_PATH } from '../../../dev/browser/paths';
import { createBackend, type Backend, type RecordsByEntity } from './backend';
import { launchPhone, type LaunchOptions, type Phone } from './phone';

/** Chromium logs every failed request, including those that the app handles. */
const NETWORK_LOG_PREFIX = 'Failed to load resource';

interface SignInOptions extends LaunchOptions {
  profile?: Partial<Payload<'profile'>>;
  credits?: number;
  hasAiConsent?: boolean;
  hasDiagnosticsConsent?: boolean;
  hasSampleData?: boolean;
  records?: RecordsByEntity;
}

interface Fixtures {
  /** A test fails unless this is empty at its end. One that expects an error removes it. */
  consoleErrors: string[];
  backend: Backend;
  /** Opens the app signed out. */
  launchApp: (options?: LaunchOptions) => Promise<Phone>;
  /** Opens the app on Home, as a new user. */
  signIn: (options?: SignInOptions) => Promise<Phone>;
  /** Opens the app on Home in another browser profile, as the user with this address. */
  signInOnSecondPhone: (user: { email: string }, options?: LaunchOptions) => Promise<Phone>;
}

function generateEmail() {
  return `user-${randomUUID().slice(0, 8)}@homnay.test`;
}

function collectErrors(context: BrowserContext, errors: string[]) {
  context.on('weberror', webError =>
    errors.push(webError.error().stack ?? webError.error().message)
  );
  context.on('console', message => {
    if (message.type() === 'error' && !message.text().startsWith(NETWORK_LOG_PREFIX)) {
      errors.push(message.text());
    }
  });
}

async function openHome(phone: Phone, token: string) {
  await phone.signInWithToken(token);
  await expect(phone.page.getByRole('tablist'), 'the tab bar after sign-in').toBeVisible();
  return phone;
}

export const test = baseTest.extend<Fixtures>({
  consoleErrors: [
    async ({ context }, use) => {
      const errors: string[] = [];
      collectErrors(context, errors);
      await use(errors);
      expect(errors, 'errors in the browser console').toEqual([]);
    },
    { auto: true },
  ],

  backend: ({ baseURL }, use) => use(createBackend(`${baseURL}${API_PATH}`)),

  launchApp: ({ page }, use) => use((options = {}) => launchPhone(page, generateEmail(), options)),

  signIn: ({ page, backend }, use) =>
    use(async (options = {}) => {
      const { credits = 100, hasAiConsent = true, hasDiagnosticsConsent = false } = options;
      const email = generateEmail();
      const { token } = await backend.createTestLogin({
        email,
        credits,
        records: options.records,
        profile: { language: 'en', baseCurrency: 'VND', ...options.profile },
        consents: { ai: hasAiConsent, diagnostics: hasDiagnosticsConsent },
      });
      if (options.hasSampleData) {
        await backend.pushSampleData({
          email,
          today: toCalendarDate(new Date(options.now ?? Date.now())),
        });
      }
      const launchOptions = { language: options.profile?.language, ...options };
      return openHome(await launchPhone(page, email, launchOptions), token);
    }),

  signInOnSecondPhone: async ({ browser, backend, consoleErrors }, use) => {
    const context = await browser.newContext();
    collectErrors(context, consoleErrors);
    await use(async ({ email }, options = {}) => {
      const { token } = await backend.createTestLogin({ email });
      return openHome(await launchPhone(await context.newPage(), email, options), token);
    });
    await context.close();
  },
});
