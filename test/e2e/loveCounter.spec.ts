import { renderSample } from '../../dev/samples';
import { buildTestRelationship } from '../support/dailyLife';
import { expect, test } from './support';

test('acceptance 9: a relationship starting today is on day 1, 366 days from its anniversary', async ({
  signIn,
}) => {
  const phone = await signIn({ now: '2027-03-10T10:00' });
  const { page } = phone;
  await page.getByRole('button', { name: 'Love counter' }).click();
  await page.getByRole('button', { name: 'Set up' }).click();
  await page.getByRole('textbox', { name: 'nickname' }).fill('Minh');
  async function saveStartDate(date: string) {
    await page.getByRole('button', { name: 'Start date' }).click();
    await phone.pickDateTime(date);
    await page.getByRole('button', { name: 'Save' }).click();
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
  const memory = page.getByRole('button', { name: /Milestone First trip/ });
  async function confirmDeletion() {
    await page.getByRole('button', { name: 'Delete' }).click();
    await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
  }

  await page.getByRole('button', { name: 'You and Minh' }).click();
  await page.getByRole('button', { name: 'Add a memory' }).click();
  await page.getByRole('textbox', { name: 'Title' }).fill('First trip');
  await page.getByRole('switch', { name: 'Milestone' }).click();
  await phone.queuePhotos(await renderSample('note'));
  await page.getByRole('button', { name: 'Add a photo' }).click();
  await page.getByRole('button', { name: 'Choose from library' }).click();
  await expect(page.getByRole('button', { name: 'Remove photo' })).toBeVisible();
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(memory.locator('img')).toBeAttached();

  await page.getByRole('button', { name: 'Edit love counter' }).click();
  await confirmDeletion();
  await expect(page.getByRole('button', { name: 'Set up', exact: true })).toBeVisible();

  await memory.click();
  await confirmDeletion();
  await expect(page.getByText('No memories yet')).toBeVisible();
});
