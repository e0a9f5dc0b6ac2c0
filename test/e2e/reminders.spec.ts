import { buildTestEvent, buildTestRelationship } from '../support/dailyLife';
import { expect, getButton, openTab, test, type Phone } from './support';

async function findPendingId(phone: Phone, title: string) {
  const { pending } = await phone.listNotifications();
  return pending.find(notification => notification.title === title)?.id ?? '';
}

async function pressReminder(phone: Phone, title: string) {
  await expect.poll(() => findPendingId(phone, title)).not.toBe('');
  await phone.pressNotification(await findPendingId(phone, title));
}

async function openWaterSettings({ page }: Phone) {
  await openTab(page, 'Water');
  await getButton(page, 'Goal and reminders').click();
}

test('a pressed notification opens its screen', async ({ signIn }) => {
  const phone = await signIn({
    now: '2027-03-10T08:00',
    records: {
      event: [buildTestEvent({ title: 'Dentist', start: '2027-04-01T15:30', reminderMin: 1440 })],
      relationship: [buildTestRelationship('2025-11-14')],
    },
  });
  const { page } = phone;

  await pressReminder(phone, 'Happy anniversary');
  await expect(page.getByText('Day 482')).toBeVisible();

  await pressReminder(phone, 'Dentist');
  await expect(page.getByRole('heading', { name: 'Thursday, April 1' })).toBeVisible();

  await pressReminder(phone, 'Time for some water');
  await expect(page.getByRole('tab', { name: 'Water', selected: true })).toBeVisible();

  await phone.pressNotification('budget:2027-02:expense:food:80');
  await expect(page.getByRole('heading', { name: 'Budgets', exact: true })).toBeVisible();
  await expect(page.getByText('February 2027')).toBeVisible();
});

test("the calendar rolls over at midnight after today's reminder opened it", async ({ signIn }) => {
  const phone = await signIn({
    now: '2027-03-10T23:00',
    records: { event: [buildTestEvent({ title: 'Call', start: '2027-03-10T23:30' })] },
  });
  await pressReminder(phone, 'Call');
  await expect(phone.page.getByRole('heading', { name: 'Wednesday, March 10' })).toBeVisible();

  await phone.setLifecycle('background');
  await phone.advanceClock(61 * 60_000);
  await phone.setLifecycle('active');

  await expect(phone.page.getByRole('heading', { name: 'Thursday, March 11' })).toBeVisible();
});

test('explains a denied permission, and schedules once it is granted', async ({ signIn }) => {
  const phone = await signIn({ settings: { notifications: 'denied' } });
  const settingsLink = getButton(phone.page, 'Open Settings');
  await openWaterSettings(phone);
  await expect(settingsLink).toBeVisible();
  expect((await phone.listNotifications()).pending).toEqual([]);

  await phone.setLifecycle('background');
  await phone.updateSettings({ notifications: 'granted' });
  await phone.setLifecycle('active');

  await expect(settingsLink).toBeHidden();
  await expect.poll(() => findPendingId(phone, 'Time for some water')).not.toBe('');
});

test('reschedules in the new language', async ({ signIn }) => {
  const phone = await signIn();
  await getButton(phone.page, 'Settings').click();
  await getButton(phone.page, /Language/).click();
  await phone.page.getByRole('radio', { name: 'Tiếng Việt' }).click();

  await expect.poll(() => findPendingId(phone, 'Đến giờ uống nước rồi')).not.toBe('');
  expect(await findPendingId(phone, 'Time for some water')).toBe('');
});
