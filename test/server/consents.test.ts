import { expect, it } from 'vitest';

import { buildList, CRASH_REPORT } from '../support/server/fixtures';
import { startServerForFile } from '../support/server/hooks';

const server = await startServerForFile();

it('sets each consent on its own', async () => {
  const user = await server.signIn();
  const granted = await user.send('PUT /account/consents/diagnostics', { isGranted: true });
  expect(granted.body.consents).toEqual({ ai: true, diagnostics: true });

  await user.send('PUT /account/consents/ai', { isGranted: false });
  expect((await user.getAccount()).consents).toEqual({ ai: false, diagnostics: true });
});

it('stores a crash report only with consent, and without unknown fields', async () => {
  const user = await server.signIn();
  const report = { ...CRASH_REPORT, message: 'Cannot parse "rent 5tr"' };
  expect((await user.send('POST /diagnostics/crashes', report)).status).toBe(403);

  await user.send('PUT /account/consents/diagnostics', { isGranted: true });
  expect((await user.send('POST /diagnostics/crashes', report)).status).toBe(204);
  const storedReports = await server.services.database.crashReport.findMany({
    where: { userId: user.id },
    omit: { id: true, userId: true, createdAt: true },
  });
  expect(storedReports).toEqual([CRASH_REPORT]);
});

it('limits a user to 20 crash reports an hour', async () => {
  const user = await server.signIn(undefined, { consents: { diagnostics: true } });
  const responses = await Promise.all(
    buildList(21, () => user.send('POST /diagnostics/crashes', CRASH_REPORT))
  );
  expect(responses.map(({ status }) => status).sort()).toEqual([...Array(20).fill(204), 429]);
});
