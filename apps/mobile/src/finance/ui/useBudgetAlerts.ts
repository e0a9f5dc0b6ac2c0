import { useToast } from '@homnay/design';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../i18n';
import type { Services } from '../../native';
import { useRootNavigation } from '../../routes';
import { useSession } from '../../state';
import { formatBudgetAlertId } from '../budgetAlertId';
import { createBudgetMonitor } from '../budgetMonitor';
import type { BudgetStatus } from '../budgets';
import { useFinanceLabels } from './useFinanceLabels';

interface AlertMessage {
  id: string;
  title: string;
  body: string;
}

async function sendNotifications(
  { clock, notifier }: Services,
  messages: AlertMessage[]
): Promise<void> {
  if ((await notifier.permission()) !== 'granted') return;
  for (const { id, title, body } of messages) await notifier.schedule(id, clock.now(), title, body);
}

/** Announces each threshold that an expense passes, in the app and as a notification. */
export function useBudgetAlerts(): void {
  const { t } = useTranslation();
  const { formatMoney, formatMonth } = useFormatters();
  const { getCategoryName } = useFinanceLabels();
  const navigation = useRootNavigation();
  const session = useSession();
  const showToast = useToast();

  function buildMessage(budget: BudgetStatus): AlertMessage {
    const { categoryId, currency, month, threshold } = budget;
    const titleKey = threshold === 100 ? 'overLimit' : 'nearLimit';
    return {
      id: formatBudgetAlertId(budget),
      title: t(`finance.budgets.alerts.${titleKey}`, { category: getCategoryName(categoryId) }),
      body: t('finance.budgets.alerts.body', {
        spent: formatMoney(budget.spentMinor, currency),
        limit: formatMoney(budget.limitMinor, currency),
        month: formatMonth(month),
      }),
    };
  }

  const announceAlerts = useEffectEvent(async (budgets: BudgetStatus[]) => {
    const month = budgets[0]?.month;
    if (month === undefined) return;
    const messages = budgets.map(buildMessage);
    showToast({
      message: messages.map(({ title, body }) => `${title}\n${body}`).join('\n\n'),
      action: {
        label: t('finance.budgets.alerts.view'),
        onPress: () => navigation.navigate('Budgets', { month }),
      },
    });
    await sendNotifications(session, messages);
  });

  useEffect(() => {
    const monitor = createBudgetMonitor(session.store, budgets => announceAlerts(budgets));
    return monitor.start(session.taskErrors.emit);
  }, [session]);
}
