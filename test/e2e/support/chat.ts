import type { Page } from '@playwright/test';

import { getButton } from './controls';

export function getMessageField(page: Page) {
  return page.getByRole('textbox', { name: 'Message Homnay' });
}

export function getSavedEntries(page: Page) {
  return page.getByRole('group', { name: 'Saved entry' });
}

export async function sendMessage(page: Page, text: string) {
  await getMessageField(page).fill(text);
  await getButton(page, 'Send').click();
}
