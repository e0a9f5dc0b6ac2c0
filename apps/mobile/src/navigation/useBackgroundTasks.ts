import { useEffect } from 'react';

import { useRateRefresh } from '../finance';
import { useBudgetAlerts } from '../finance/ui';
import { deleteUnusedPhotos } from '../media';
import { useNotificationRouting, useReminderScheduler } from '../reminders/ui';
import { useScanQueue } from '../scan';
import { useSession } from '../state';

/** Starts the work that runs for as long as a user is signed in, whichever screen is open. */
export function useBackgroundTasks(): void {
  const session = useSession();
  useBudgetAlerts();
  useRateRefresh();
  useEffect(() => void deleteUnusedPhotos(session), [session]);
  useScanQueue();
  useReminderScheduler();
  useNotificationRouting();
}
