export { expect } from '@playwright/test';

export type { Backend, RecordsByEntity } from './backend';
export { test } from './fixtures';
export type { Phone } from './phone';
