import bundledRates from '@fawazahmed0/currency-api/v1/currencies/usd.min.json' with { type: 'json' };
import { calendarDateSchema, exchangeRateSchema, type RateTable } from '@homnay/contracts';
import { isCurrencyCode } from '@homnay/core';
import { z } from 'zod';

import type { Services } from '../services';

const REFRESH_INTERVAL_MS = 60 * 60_000;
const FETCH_TIMEOUT_MS = 5000;

export type GetRateTable = () => Promise<RateTable>;

// String() would write a small rate with an exponent.
const decimalFormat = new Intl.NumberFormat('en', {
  useGrouping: false,
  maximumSignificantDigits: 15,
});

/** The format of @fawazahmed0/currency-api, which also lists cryptocurrencies. */
const rateFileSchema = z.object({
  date: calendarDateSchema,
  usd: z.record(z.string(), z.number()),
});

function parseRateFile(content: unknown): RateTable {
  const { date, usd } = rateFileSchema.parse(content);
  const entries = Object.entries(usd)
    .map(([code, rate]) => [code.toUpperCase(), decimalFormat.format(rate)] as const)
    .filter(([code, rate]) => isCurrencyCode(code) && exchangeRateSchema.safeParse(rate).success);
  return { date, base: 'USD', rates: { ...Object.fromEntries(entries), USD: '1' } };
}

async function fetchRateTable(ratesUrl: string): Promise<RateTable> {
  const response = await fetch(ratesUrl, { signal: AbortSignal.timeout(FETCH_TIMEOUT_MS) });
  return parseRateFile(await response.json());
}

/** Serves the last table that `ratesUrl` returned, and until then the bundled snapshot. */
export function createRateSource(
  ratesUrl: string | undefined,
  { clock, logger }: Pick<Services, 'clock' | 'logger'>
): GetRateTable {
  let table = Promise.resolve(parseRateFile(bundledRates));
  let refreshedAt = -Infinity;

  return () => {
    const now = clock.now().getTime();
    if (ratesUrl && now - refreshedAt >= REFRESH_INTERVAL_MS) {
      const previousTable = table;
      refreshedAt = now;
      table = fetchRateTable(ratesUrl).catch((error: unknown) => {
        logger.warn({ error }, 'RATES_URL returned no rate table');
        return previousTable;
      });
    }
    return table;
  };
}
