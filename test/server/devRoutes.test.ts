import { expect, it } from 'vitest';

import { startServerForFile } from '../support/server/hooks';

const server = await startServerForFile();

it('prepares a profile, consents and an exact balance for a test login', async () => {
  const { email } = await server.signIn(undefined, { profile: { weightKg: 70 }, credits: 500 });
  server.clock.advance(1);
  const user = await server.signIn(email, { profile: { language: 'vi' }, credits: 3 });

  expect(user.account).toMatchObject({ credits: 3, consents: { ai: true } });
  expect(await user.pullChanges()).toMatchObject([{ payload: { weightKg: 70, language: 'vi' } }]);
});

it.each(['VND', 'USD'])(
  'stores sample data up to today in %s, without duplicates',
  async baseCurrency => {
    const user = await server.signIn(undefined, { profile: { baseCurrency } });
    await server.dev.pushSampleData({ email: user.email, today: '2027-03-01' });
    const changes = await user.pullChanges();
    await server.dev.pushSampleData({ email: user.email, today: '2027-03-01' });

    const transactions = changes.filter(({ entity }) => entity === 'transaction');
    expect(
      transactions
        .map(({ payload }) => payload.date)
        .sort()
        .at(-1)
    ).toBe('2027-03-01');
    expect(transactions[0].payload).toMatchObject({ currency: baseCurrency });
    expect(await user.pullChanges()).toHaveLength(changes.length);
  }
);

it('switches canned replies on for one user', async () => {
  const [user, otherUser] = [await server.signIn(), await server.signIn()];
  await server.dev.setAssistantMode({ email: user.email, mode: 'canned' });

  expect((await user.sendChat({ text: 'hello' })).body.actions).toHaveLength(2);
  expect((await otherUser.sendChat({ text: 'hello' })).body.actions).toEqual([]);
});

it.each([
  ['insufficient_credits', 402],
  ['server_error', 500],
  ['timeout', 504],
] as const)('fails a scan in mode %s with %i, free of charge', async (mode, expectedStatus) => {
  const user = await server.signIn();
  await server.dev.setAssistantMode({ email: user.email, mode });

  expect((await user.sendChat({ image: Buffer.from('image') })).status).toBe(expectedStatus);
  expect((await user.getAccount()).credits).toBe(30);
});
