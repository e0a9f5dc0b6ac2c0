import { quoteRate, type RateQuote, type RateRequest } from '@homnay/core';
import { useEffect } from 'react';

import { useProfile } from '../profile';
import {
  createBackgroundTask,
  triggerOnForeground,
  triggerOnReconnect,
  useIsOnline,
  useSession,
  useStoreQuery,
} from '../state';
import { readRateContext, saveRateTable } from './rateCache';

export type QuoteRate = (request: RateRequest) => RateQuote | null;

/** Returns a function that gives the rate with which a transaction would be saved now. */
export function useQuoteRate(): QuoteRate {
  const { baseCurrency } = useProfile();
  const isOnline = useIsOnline();
  const { data: context } = useStoreQuery(['rateContext'], readRateContext);
  return request => quoteRate(request, context ?? { baseCurrency, rateTable: null }, isOnline);
}

export function useRateRefresh(): void {
  const session = useSession();
  useEffect(() => {
    const { api, isOnline, store } = session;
    async function refreshRates(): Promise<void> {
      if (isOnline.getValue()) await saveRateTable(store, await api.fetchRates());
    }
    const triggers = [triggerOnForeground(session), triggerOnReconnect(session)];
    return createBackgroundTask(refreshRates, triggers).start(session.taskErrors.emit);
  }, [session]);
}
