import { randomUUID } from 'node:crypto';

import { expect, it, vi } from 'vitest';

import { createTestSession } from '../../../../test/support/phone';
import { ApiError } from '../api';
import { saveAccount } from '../profile';
import { reportCrash } from './crashReport';

async function collectReports(hasConsent: boolean, error?: Error) {
  const session = await createTestSession();
  const sendReport = vi.spyOn(session.api, 'reportCrash').mockResolvedValue();
  const account = {
    id: randomUUID(),
    email: 'a@example.com',
    plan: 'free',
    planExpiresAt: null,
    credits: 0,
  } as const;
  await session.store.runTransaction(({ db }) =>
    saveAccount(db, { ...account, consents: { ai: true, diagnostics: hasConsent } })
  );
  await reportCrash(session, error ?? new TypeError('Cannot parse "lunch\n    at Pho Hoa"'));
  return sendReport.mock.calls.flat();
}

it('sends nothing without consent', async () => {
  expect(await collectReports(false)).toEqual([]);
});

it('sends nothing for a failed request', async () => {
  expect(await collectReports(true, new ApiError('unreachable', 'GET /rates failed'))).toEqual([]);
});

it('sends the stack frames and no part of the message', async () => {
  const [report] = await collectReports(true);
  expect(report.errorName).toBe('TypeError');
  expect(report.stackFrames[0]).toContain('collectReports');
  expect(JSON.stringify(report)).not.toMatch(/lunch|Pho Hoa/);
});
