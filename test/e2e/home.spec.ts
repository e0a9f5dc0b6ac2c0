import { buildTestEvent, buildTestRelationship } from '../support/dailyLife';
import { buildTestTransaction } from '../support/records';
import { expect, getButton, openTab, test } from './support';

test('shows the empty states, and each card opens its screen', async ({ signIn }) => {
  const { page } = await signIn();
  for (const [card, tab] of [
    [/No events today/, 'Calendar'],
    [/^Water/, 'Water'],
    ['Chat', 'Chat'],
  ] as const) {
    await getButton(page, card).click();
    await expect(page.getByRole('tab', { name: tab, selected: true })).toBeVisible();
    await openTab(page, 'Home');
  }

  await getButton(page, /Add your first wallet/).click();
  await expect(page.getByRole('heading', { name: 'New wallet' })).toBeVisible();
});

test('the schedule card returns the calendar to today', async ({ signIn }) => {
  const { page } = await signIn({ now: '2027-03-10T10:00' });
  const schedule = getButton(page, /No events today/);
  await schedule.click();
  await getButton(page, 'Next month').click();
  await openTab(page, 'Home');
  await schedule.click();

  await expect(page.getByRole('heading', { name: 'Wednesday, March 10' })).toBeVisible();
});

test('compares the month’s income with its expenses', async ({ signIn }) => {
  const { page } = await signIn({ now: '2027-03-20T10:00', hasSampleData: true });
  await getButton(page, /^March Income [1-9][\d,]+\s₫.*Expenses .*[1-9][\d,]+\s₫/).click();

  await expect(page.getByRole('tab', { name: 'Money', selected: true })).toBeVisible();
});

test('counts the transactions of a deleted wallet, and says when a rate is missing', async ({
  signIn,
}) => {
  const transaction = [
    buildTestTransaction({ amountMinor: 50_000 }),
    buildTestTransaction({ id: 'unconvertible', currency: 'XTS', baseCurrency: 'XTS' }),
  ];
  const { page } = await signIn({ now: '2027-03-20T10:00', records: { transaction } });

  await expect(getButton(page, /^March/)).toHaveText(
    /Expenses≈\s50,000\s₫Some amounts are left out/
  );
});

test('lists today’s events by start time and rolls over at midnight', async ({ signIn, page }) => {
  await page.clock.install();
  await signIn({
    now: '2027-03-10T23:50',
    records: {
      relationship: [buildTestRelationship('2025-11-14')],
      event: [
        buildTestEvent({ id: 'a', title: 'Dentist', start: '2027-03-10T15:30' }),
        buildTestEvent({ id: 'b', title: 'Planning', start: '2027-03-03T10:00', repeat: 'weekly' }),
        buildTestEvent({ id: 'c', title: 'Birthday', start: '2027-03-11T00:00', allDay: true }),
      ],
    },
  });
  const schedule = getButton(page, /^Today/);
  await expect(page.getByRole('heading', { name: 'Good evening' })).toBeVisible();
  await expect(schedule).toHaveText(/10:00\sAMPlanning3:30\sPMDentist$/);
  await expect(getButton(page, /482 days Anniversary in 249 days/)).toBeVisible();

  await page.clock.fastForward('10:00');

  await expect(page.getByText('Thursday, March 11')).toBeVisible();
  await expect(schedule).toHaveText('TodayAll dayBirthday');
  await expect(getButton(page, /483 days Anniversary in 248 days/)).toBeVisible();
});
