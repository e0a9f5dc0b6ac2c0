import type { Page } from '@playwright/test';

import { buildTestEvent } from '../support/dailyLife';
import { expect, getButton, openTab, test, type Phone } from './support';

const NOW = '2027-03-10T08:30';
const WEEKLY_EVENT = buildTestEvent({
  title: 'Yoga',
  start: '2027-03-03T18:00',
  end: '2027-03-03T19:00',
  repeat: 'weekly',
});

async function openCalendar(phone: Phone) {
  await openTab(phone.page, 'Calendar');
  return phone;
}

async function pickValue(phone: Phone, label: string, value: string) {
  await getButton(phone.page, new RegExp(`^${label},`)).click();
  await phone.pickDateTime(value);
}

async function startNewEvent(page: Page, title: string) {
  await getButton(page, 'Add event').first().click();
  await page.getByRole('textbox', { name: 'Title' }).fill(title);
}

test('acceptance 8: a monthly event on 31 January shows on 28 February', async ({ signIn }) => {
  const { page } = await openCalendar(await signIn({ now: '2027-01-31T09:00' }));
  await startNewEvent(page, 'Pay rent');
  await getButton(page, /^Repeat,/).click();
  await page.getByRole('radio', { name: 'Every month' }).click();
  await getButton(page, 'Save').click();

  await getButton(page, 'Next month').click();
  await getButton(page, /February 28, 1 event/).click();

  await expect(getButton(page, /^Pay rent .* Every month/)).toBeVisible();
  await expect(getButton(page, /, 1 event$/)).toHaveCount(1);
});

test('refuses an end before the start, then saves a multi-day all-day event', async ({
  signIn,
}) => {
  const phone = await openCalendar(await signIn({ now: NOW }));
  const { page } = phone;
  await startNewEvent(page, 'Trip');
  await pickValue(phone, 'End time', '08:00');
  await getButton(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText('The end cannot be before the start');

  await page.getByRole('switch', { name: 'All day' }).click();
  await expect(page.getByRole('alert')).toBeHidden();
  await pickValue(phone, 'End date', '2027-03-12');
  await pickValue(phone, 'Start date', '2027-03-20');
  await getButton(page, 'Save').click();

  await getButton(page, /March 22, 1 event/).click();
  await expect(getButton(page, 'Trip Mar 20, 2027 – Mar 22, 2027')).toBeVisible();
  await expect(getButton(page, /, 1 event$/)).toHaveCount(3);
});

test('edits one occurrence, and then the rest of the series', async ({ signIn }) => {
  const phone = await openCalendar(await signIn({ now: NOW, records: { event: [WEEKLY_EVENT] } }));
  const { page } = phone;
  await getButton(page, /^Yoga/).click();
  await page.getByRole('textbox', { name: 'Title' }).fill('Pilates');
  await getButton(page, 'Save').click();
  await getButton(page, 'Only this one').click();

  await getButton(page, /March 17/).click();
  await getButton(page, /^Yoga/).click();
  await pickValue(phone, 'Start time', '07:00');
  await pickValue(phone, 'Repeat until', '2027-03-24');
  await getButton(page, 'Save').click();
  await expect(getButton(page, 'All events')).toBeVisible();
  await expect(getButton(page, 'Only this one')).toBeHidden();
  await getButton(page, 'All events').click();

  await getButton(page, /March 3, 1 event/).click();
  await expect(getButton(page, /^Yoga 7:00\sAM – 8:00\sAM/)).toBeVisible();
  await expect(getButton(page, /March 31, 0 events/)).toBeVisible();
  await getButton(page, /March 10, 1 event/).click();
  await expect(getButton(page, /^Pilates 6:00\sPM – 7:00\sPM$/)).toBeVisible();
});

test('moves the last occurrence past the end date of its series', async ({ signIn }) => {
  const event = [{ ...WEEKLY_EVENT, repeatUntil: '2027-03-10' }];
  const phone = await openCalendar(await signIn({ now: NOW, records: { event } }));
  const { page } = phone;
  await getButton(page, /^Yoga/).click();
  await pickValue(phone, 'Start date', '2027-03-12');
  await getButton(page, 'Save').click();
  await getButton(page, 'Only this one').click();

  await expect(getButton(page, /March 12, 1 event/)).toBeVisible();
  await expect(getButton(page, /, 1 event$/)).toHaveCount(2);
});

test('deletes one occurrence, and then the series', async ({ signIn }) => {
  const { page } = await openCalendar(
    await signIn({ now: NOW, records: { event: [WEEKLY_EVENT] } })
  );
  await getButton(page, /^Yoga/).click();
  await getButton(page, 'Delete').click();
  await getButton(page, 'Only this one').click();
  await expect(page.getByText('No events on this day')).toBeVisible();
  await expect(getButton(page, /, 1 event$/)).toHaveCount(4);

  await getButton(page, /March 17/).click();
  await getButton(page, /^Yoga/).click();
  await getButton(page, 'Delete').click();
  await getButton(page, 'All events').click();
  await expect(getButton(page, /, 0 events$/)).toHaveCount(31);
});
