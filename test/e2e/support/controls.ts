import type { FrameLocator, Locator, Page } from '@playwright/test';

/** A string must equal the whole accessible name. */
export function getButton(scope: Page | Locator | FrameLocator, name: string | RegExp) {
  return scope.getByRole('button', { name, exact: true });
}

export function openTab(page: Page, name: string) {
  return page.getByRole('tab', { name }).click();
}
