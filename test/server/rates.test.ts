import { rateTableSchema } from '@homnay/contracts';
import { expect, it } from 'vitest';

import { startServerForTest, startUpstreamForTest } from '../support/server/hooks';

const HOUR_MS = 60 * 60_000;

it('serves the bundled snapshot, with ISO currencies only', async () => {
  const server = await startServerForTest();
  const { base, rates } = rateTableSchema.parse((await server.anonymous.send('GET /rates')).body);

  expect(rates[base]).toBe('1');
  expect(Number(rates.VND)).toBeGreaterThan(20_000);
  expect(rates).not.toHaveProperty('BTC');
});

it('refreshes from ratesUrl hourly, and keeps the last table when that fails', async () => {
  const responses = [
    JSON.stringify({ date: '2027-01-07', usd: { vnd: 26_000, kwd: 3e-7, eur: 0 } }),
    'Bad Gateway',
  ];
  const ratesUrl = await startUpstreamForTest((_request, response) =>
    response.end(responses.shift())
  );
  const server = await startServerForTest({ ratesUrl });
  const expected = {
    date: '2027-01-07',
    base: 'USD',
    rates: { USD: '1', VND: '26000', KWD: '0.0000003' },
  };

  for (const [elapsedMs, remainingResponseCount] of [
    [0, 1],
    [HOUR_MS - 1, 1],
    [1, 0],
  ]) {
    server.clock.advance(elapsedMs);
    expect((await server.anonymous.send('GET /rates')).body).toEqual(expected);
    expect(responses).toHaveLength(remainingResponseCount);
  }
});
