import type { Page } from '@playwright/test';

import { getButton } from './controls';
import type { Phone } from './phone';

export function getDrafts(page: Page) {
  return page.getByRole('group', { name: 'Draft', exact: true });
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
