import type { Locator, Page } from '@playwright/test';

import type { Phone } from './phone';

export function getButton(scope: Page | Locator, name: string | RegExp) {
  return scope.getByRole('button', { name, exact: true });
}

export function getDrafts(page: Page) {
  return page.getByRole('group', { name: 'Draft', exact: true });
}

export function getSavedEntries(page: Page) {
  return page.getByRole('group', { name: 'Saved entry' });
}

/** Opens the preview from Home or from the chat. */
export async function pickPhotos(phone: Phone, ...photos: Buffer[]) {
  await phone.queuePhotos(...photos);
  await getButton(phone.page, /^Scan (receipt|a photo)$/).click();
  await getButton(phone.page, 'Choose from library').click();
}

export async function submitPhotos(page: Page) {
  await getButton(page, /^Scan for \d+ credits$/).click();
  await getButton(page, 'Scan a photo').waitFor();
}

export async function scanPhotos(phone: Phone, ...photos: Buffer[]) {
  await pickPhotos(phone, ...photos);
  await submitPhotos(phone.page);
}
