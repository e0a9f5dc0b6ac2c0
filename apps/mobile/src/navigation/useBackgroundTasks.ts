import { useRateRefresh } from '../finance';
import { useBudgetAlerts } from '../finance/ui';
import { useDiscardSignInLinks } from '../onboarding';
import { useNotificationRouting, useReminderScheduler } from '../reminders/ui';
import { useScanQueue } from '../scan';

/** Starts the work that runs for as long as a user is signed in, whichever screen is open. */
export function useBackgroundTasks(): void {
  useBudgetAlerts();
  useRateRefresh();
  useScanQueue();
  useReminderScheduler();
  useNotificationRouting();
  useDiscardSignInLinks();
}
