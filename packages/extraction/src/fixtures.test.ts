import { readdirSync, readFileSync } from 'node:fs';

import { scanDraftSchema } from '@homnay/contracts';
import { describe, expect, it } from 'vitest';

import { layOutRows } from '../../../test/support/ocrLayout';
import { extractDraft } from './extractDraft';

// A fixture is `=== name`, a line of JSON with the expected values, and the printed rows. All names
// and numbers are invented. The user is a traveller from Vietnam unless `context` says otherwise.
const FIXTURE_DIRECTORY = new URL('../fixtures/', import.meta.url);
const DEFAULT_CONTEXT = { baseCurrency: 'VND', region: 'VN', today: '2027-03-10' };

function readFixtures(fileName) {
  const sections = readFileSync(new URL(fileName, FIXTURE_DIRECTORY), 'utf8').split(/^=== /m);
  return sections.slice(1).map(section => {
    const [name, json, ...rows] = section.trim().split(/\r?\n/);
    const { context, ...expected } = JSON.parse(json);
    return { name, rows, expected, context: { ...DEFAULT_CONTEXT, ...context } };
  });
}

function summarizeDraft(draft) {
  const values = Object.entries(draft).map(([key, field]) => [
    key,
    field?.alternatives ? field.value : field,
  ]);
  return {
    ...Object.fromEntries(values),
    isConfident: draft.total?.isConfident,
    items: draft.lineItems?.map(item => item.amountMinor),
    names: draft.lineItems?.map(item => item.name),
    quantities: draft.lineItems?.map(item => item.quantity),
  };
}

describe.each(readdirSync(FIXTURE_DIRECTORY))('%s', fileName => {
  it.each(readFixtures(fileName))('reads $name', ({ rows, expected, context }) => {
    const draft = scanDraftSchema.parse(extractDraft(layOutRows(rows), context));
    const defaults = expected.total
      ? { kind: 'receipt', transactionType: 'expense', isConfident: true }
      : {};

    expect(summarizeDraft(draft)).toMatchObject({ ...defaults, ...expected });
  });
});
