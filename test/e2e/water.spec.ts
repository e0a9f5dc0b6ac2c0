import { expect, getButton, openTab, test } from './support';

const HOUR_MS = 60 * 60_000;

test('acceptance 1: weight 70 and medium activity give a goal of 2550 ml', async ({ signIn }) => {
  const { page } = await signIn({ profile: { weightKg: 70, activity: 'medium' } });
  await openTab(page, 'Water');

  await expect(page.getByText('Goal 2,550 ml')).toBeVisible();
  await expect(page.getByText('Still to drink2,550 ml')).toBeVisible();
});

test('logs drinks with one tap and totals water, caffeine and alcohol', async ({ signIn }) => {
  const { page } = await signIn({ profile: { weightKg: null }, now: '2027-03-10T09:00' });
  await openTab(page, 'Water');
  const caffeineNotice = page.getByText('more than 400 mg of caffeine');

  await getButton(page, 'Add Wine, 150 ml').click();
  await getButton(page, 'Add Coffee, 240 ml').click({ clickCount: 4 });
  await expect(page.getByText('380 mg')).toBeVisible();
  await expect(page.getByText('1.8 units')).toBeVisible();
  await expect(page.getByText('Still to drink1,187 ml')).toBeVisible();
  await expect(caffeineNotice).toBeHidden();

  await getButton(page, 'Add Coffee, 240 ml').click();
  await expect(caffeineNotice).toBeVisible();
});

test('refuses a custom volume out of range, then saves and edits a valid one', async ({
  signIn,
}) => {
  const { page } = await signIn({ profile: { weightKg: null }, now: '2027-03-10T09:00' });
  await openTab(page, 'Water');
  const amount = page.getByRole('textbox', { name: 'Amount' });
  const save = getButton(page, 'Save');

  await getButton(page, 'Custom amount').click();
  await amount.fill('2001');
  await save.click();
  await expect(page.getByRole('alert')).toContainText('between 10 and 2,000 ml');
  await expect(amount).toHaveValue('2001');

  await amount.fill('1.500');
  await save.click();
  await getButton(page, /^Water .* 1,500 ml/).click();
  await amount.fill('2000');
  await save.click();
  await expect(page.getByText('Goal reached', { exact: true })).toBeVisible();
  await expect(getButton(page, /^Delete Water/)).toHaveCount(1);
});

test('deletes a drink with its button or a swipe, and restores it with Undo', async ({
  signIn,
}) => {
  const { page } = await signIn({ now: '2027-03-10T09:00' });
  await openTab(page, 'Water');
  const row = getButton(page, /^Tea /);
  await getButton(page, /Add Tea/).click();

  await getButton(page, /^Delete Tea at/).click();
  await expect(row).toBeHidden();
  await getButton(page, 'Undo').click();

  await row.dragTo(row, {
    sourcePosition: { x: 220, y: 20 },
    targetPosition: { x: 100, y: 20 },
    steps: 10,
  });
  await getButton(page, 'Delete').click();
  await expect(page.getByText('Nothing yet today')).toBeVisible();
});

test('refuses a goal and an interval out of range, then overrides the goal', async ({ signIn }) => {
  const { page } = await signIn();
  await openTab(page, 'Water');
  await getButton(page, 'Goal and reminders').click();
  const goal = page.getByRole('textbox', { name: 'Daily goal' });
  const interval = page.getByRole('textbox', { name: 'Remind every' });

  await goal.fill('999');
  await interval.fill('241');
  await getButton(page, 'Save').click();
  await expect(goal).toHaveAccessibleDescription(/between 1,000 and 5,000 ml/);
  await expect(interval).toHaveAccessibleDescription(/between 30 and 240 minutes/);

  await goal.fill('3,000');
  await interval.fill('4h');
  await getButton(page, 'Save').click();
  await expect(page.getByText('Goal 3,000 ml')).toBeVisible();
});

test('starts a new day on foreground and keeps the previous one in the history', async ({
  signIn,
}) => {
  const phone = await signIn({ now: '2027-03-10T22:00' });
  const { page } = phone;
  await openTab(page, 'Water');
  await getButton(page, /Add Water/).click();
  await expect(page.getByRole('img', { name: /Wed: 250 ml$/ })).toBeVisible();

  await phone.setLifecycle('background');
  await phone.advanceClock(10 * HOUR_MS);
  await phone.setLifecycle('active');

  await expect(page.getByText('Nothing yet today')).toBeVisible();
  await openTab(page, '30 days');
  await expect(
    page.getByRole('img', { name: /^2\/10: .*3\/10: 250 ml; 3\/11: 0 ml$/ })
  ).toBeVisible();
});
