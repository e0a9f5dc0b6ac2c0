import { renderSample } from '../../dev/samples';
import { buildTestRelationship } from '../support/dailyLife';
import { expect, getButton, test } from './support';

test('acceptance 9: a relationship starting today is on day 1, 366 days from its anniversary', async ({
  signIn,
}) => {
  const phone = await signIn({ now: '2027-03-10T10:00' });
  const { page } = phone;
  await getButton(page, /Love counter/).click();
  await getButton(page, 'Set up').click();
  await page.getByRole('textbox', { name: 'nickname' }).fill('Minh');
  async function saveStartDate(date: string) {
    await getButton(page, /Start date/).click();
    await phone.pickDateTime(date);
    await getButton(page, 'Save').click();
  }

  await saveStartDate('2027-03-11');
  await expect(page.getByRole('alert')).toHaveText('The start date cannot be in the future');
  await saveStartDate('2027-03-10');

  await expect(page.getByText('Day 1', { exact: true })).toBeVisible();
  await expect(page.getByText('Anniversary in 366 days').filter({ visible: true })).toBeVisible();
});

test('adds and deletes a milestone with a photo, which outlasts the counter', async ({
  signIn,
}) => {
  const phone = await signIn({ records: { relationship: [buildTestRelationship('2025-11-14')] } });
  const { page } = phone;
  const memory = getButton(page, /Milestone First trip/);
  async function confirmDeletion() {
    await getButton(page, 'Delete').click();
    await getButton(page.getByRole('dialog'), 'Delete').click();
  }

  await getButton(page, /You and Minh/).click();
  await getButton(page, 'Add a memory').click();
  await page.getByRole('textbox', { name: 'Title' }).fill('First trip');
  await page.getByRole('switch', { name: 'Milestone' }).click();
  await phone.queuePhotos(await renderSample('note'));
  await getButton(page, 'Add a photo').click();
  await getButton(page, 'Choose from library').click();
  await expect(getButton(page, 'Remove photo')).toBeVisible();
  await getButton(page, 'Save').click();
  await expect(memory.locator('img')).toBeAttached();

  await getButton(page, 'Edit love counter').click();
  await confirmDeletion();
  await expect(getButton(page, 'Set up')).toBeVisible();

  await memory.click();
  await confirmDeletion();
  await expect(page.getByText('No memories yet')).toBeVisible();
});
