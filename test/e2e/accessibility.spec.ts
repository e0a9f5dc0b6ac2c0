import { AxeBuilder } from '@axe-core/playwright';
import type { Locator, Page } from '@playwright/test';

import { renderSample } from '../../dev/samples';
import { buildTestTransaction } from '../support/records';
import {
  expect,
  getButton,
  getDrafts,
  getSavedEntries,
  openTab,
  pickPhotos,
  submitPhotos,
  test,
} from './support';

const BLOCKING_IMPACTS = ['serious', 'critical'];
/** The themes differ only in colour, so one pass runs every rule. */
const THEME_PASSES = [
  { colorScheme: 'dark' as const, runOnly: ['color-contrast'] },
  { colorScheme: 'light' as const },
];
const LONGEST_TITLE = 'W'.repeat(120);
const LARGEST_AMOUNT_MINOR = 999_999_999_999;

test.use({ viewport: { width: 320, height: 640 } });

async function listViolations(page: Page, runOnly?: string[]) {
  const { passes, violations } = await new AxeBuilder({ page })
    // The app has no frames, and the default mode opens a second page for each scan.
    .setLegacyMode()
    .options({ resultTypes: ['violations'], runOnly })
    .analyze();
  // axe reports no violation for text below another element, even a transparent one.
  expect
    .soft(
      passes.map(rule => rule.id),
      'rules that measured an element'
    )
    .toContain('color-contrast');
  return violations
    .filter(({ impact }) => BLOCKING_IMPACTS.includes(impact ?? ''))
    .flatMap(({ id, nodes }) => nodes.map(node => `${id}: ${node.failureSummary} ${node.html}`));
}

/** Measures elements, because a scroll view clips its overflow and never widens the document. */
function listOverflowingTexts(page: Page) {
  return page.locator('[dir=auto], button, input').evaluateAll(elements =>
    elements
      .filter(element => {
        const { left, right } = element.getBoundingClientRect();
        return Math.round(left) < 0 || Math.round(right) > innerWidth;
      })
      .map(element => element.ariaLabel ?? element.textContent)
  );
}

/** Waits for `content`, then checks the whole page. */
async function auditScreen(content: Locator) {
  const page = content.page();
  await expect(content.filter({ visible: true }).first()).toBeVisible();
  await expect(page.getByRole('progressbar', { name: 'Loading', exact: true })).toHaveCount(0);
  for (const { colorScheme, runOnly } of THEME_PASSES) {
    await page.emulateMedia({ colorScheme });
    // Media query listeners run in the next frame.
    await page.evaluate(() => new Promise(requestAnimationFrame));
    expect
      .soft(await listViolations(page, runOnly), `${colorScheme}: ${String(content)}`)
      .toEqual([]);
  }
  expect.soft(await listOverflowingTexts(page), `overflow: ${String(content)}`).toEqual([]);
}

function getHeading(page: Page, name: string | RegExp) {
  return page.getByRole('heading', { name, exact: true });
}

async function auditTab(page: Page, name: string) {
  await openTab(page, name);
  await auditScreen(getHeading(page, name));
}

/** Presses a button and audits the screen or overlay that it opens. */
async function auditDestination(page: Page, buttonName: string | RegExp, title = buttonName) {
  await getButton(page, buttonName).last().click();
  await auditScreen(getHeading(page, title));
}

async function pressButtons(page: Page, ...names: string[]) {
  for (const name of names) await getButton(page, name).click();
}

test('onboarding and the empty tabs are accessible', async ({ launchApp, backend }) => {
  const { page, email, openSignInLink } = await launchApp();
  await auditScreen(page.getByText('Welcome to Homnay'));
  await pressButtons(page, 'Continue', 'Send link');
  await auditScreen(page.getByRole('alert'));
  await page.getByRole('textbox', { name: 'E-mail' }).fill(email);
  await pressButtons(page, 'Send link');
  await auditScreen(page.getByText('Check your mail'));
  const [mail] = await backend.listMails(email);
  await page.route('**/sync/pull*', route => route.abort());
  await openSignInLink(mail.token);
  await auditScreen(page.getByText('Your data could not be loaded'));
  await page.unrouteAll();
  await page.reload();
  await auditScreen(getHeading(page, 'About you'));
  await auditDestination(page, 'Continue', 'Reminders');
  await auditDestination(page, 'Skip', 'Your privacy');
  await auditDestination(page, 'Get started', /^Good/);
  for (const name of ['Money', 'Chat']) await auditTab(page, name);
});

test('the money screens are accessible', async ({ signIn }) => {
  const transaction = buildTestTransaction({
    amountMinor: LARGEST_AMOUNT_MINOR,
    note: LONGEST_TITLE,
  });
  const { page } = await signIn({
    hasSampleData: true,
    records: { transaction: [transaction] },
    now: `${transaction.date}T09:00`,
  });
  await auditScreen(getHeading(page, 'Good morning'));
  await auditTab(page, 'Money');
  await auditDestination(page, /^WWW/, 'Edit transaction');
  await auditDestination(page, /^Currency/, 'Currency');
  await pressButtons(page, 'Close');
  await auditDestination(page, 'Delete', 'Delete this transaction?');
  await pressButtons(page, 'Cancel', 'Back');
  for (const [listTitle, editorTitle] of [
    ['Wallets', 'New wallet'],
    ['Categories', 'New category'],
    ['Budgets', 'New budget'],
  ] as const) {
    await pressButtons(page, 'Manage');
    await auditDestination(page, listTitle);
    await auditDestination(page, editorTitle);
    await pressButtons(page, 'Back', 'Back');
  }
  await pressButtons(page, 'Search transactions');
  await auditScreen(page.getByText('Search every month'));
});

test('the water, calendar and love counter screens are accessible', async ({ signIn }) => {
  const { page } = await signIn({ hasSampleData: true, settings: { notifications: 'denied' } });
  await auditDestination(page, /^You and/, 'Love counter');
  await auditDestination(page, 'Add a memory', 'New memory');
  await pressButtons(page, 'Back', 'Edit love counter');
  await auditScreen(getButton(page, 'Save'));
  await pressButtons(page, 'Back', 'Back');
  await auditTab(page, 'Water');
  await auditDestination(page, 'Custom amount', 'Add a drink');
  await pressButtons(page, 'Close');
  await auditDestination(page, 'Goal and reminders');
  await pressButtons(page, 'Back');
  await openTab(page, 'Calendar');
  await auditDestination(page, 'Add event', 'New event');
  await page.getByRole('textbox', { name: 'Title' }).fill(LONGEST_TITLE);
  await pressButtons(page, 'Save');
  await auditScreen(getButton(page, /^WWW/));
});

test('settings, the Paywall and the lock screen are accessible', async ({ signIn }) => {
  const { page, updateSettings } = await signIn({ settings: { biometrics: 'success' } });
  await auditDestination(page, 'Settings');
  for (const name of [/^Profile/, /^Plans and credits/]) {
    await auditDestination(page, name);
    await pressButtons(page, 'Back');
  }
  const lockSwitch = page.getByRole('switch', { name: 'App lock' });
  await lockSwitch.click();
  await expect(lockSwitch).toBeChecked();
  await updateSettings({ biometrics: 'cancelled' });
  await page.reload();
  await auditScreen(getButton(page, 'Unlock'));
});

test('the chat and scan screens are accessible', { tag: '@scan' }, async ({ signIn }) => {
  const phone = await signIn();
  const { page } = phone;
  await auditTab(page, 'Chat');
  await pressButtons(page, 'Lunch 45k', 'Send');
  await expect(getSavedEntries(page)).toBeVisible();
  await pickPhotos(phone, await renderSample('groceryVi'));
  await auditScreen(getHeading(page, '1 photo'));
  await submitPhotos(page);
  await auditScreen(getDrafts(page));
  await auditDestination(page, 'Review', 'Review receipt');
  await auditDestination(page, 'Split', 'Split receipt');
});
