import { rateTableSchema } from '@homnay/contracts';
import { expect, it } from 'vitest';

import type { Services } from '../native';
import { sendRequest, type ApiRequest } from './transport';

const fetchUntilAborted: Services['fetch'] = (_url, { signal }) =>
  new Promise((_resolve, reject) => signal?.addEventListener('abort', () => reject(signal.reason)));

function requestRates(fetch: Services['fetch'], request?: Partial<ApiRequest>) {
  return sendRequest(
    { apiBaseUrl: 'http://localhost', fetch },
    { method: 'GET', path: '/rates', ...request },
    rateTableSchema
  );
}

it('rejects with timeout when timeoutMs passes', async () => {
  await expect(requestRates(fetchUntilAborted, { timeoutMs: 1 })).rejects.toMatchObject({
    code: 'timeout',
  });
});

it('rejects with cancelled when the caller aborts', async () => {
  const signal = AbortSignal.timeout(1);
  await expect(requestRates(fetchUntilAborted, { signal })).rejects.toMatchObject({
    code: 'cancelled',
  });
});

it.each([200, 401, 410, 502])(
  'rejects with upstream_failed for a proxy page with status %i',
  async status => {
    await expect(
      requestRates(async () => new Response('<html>', { status }))
    ).rejects.toMatchObject({
      code: 'upstream_failed',
    });
  }
);
