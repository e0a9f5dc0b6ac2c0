export { expect } from '@playwright/test';

export { getMessageField, getSavedEntries, sendMessage } from './chat';
export { getButton, openTab } from './controls';
export { test } from './fixtures';
export type { Phone } from './phone';
export { getDrafts, pickPhotos, scanPhotos, submitPhotos } from './scan';
