import { useEffect } from 'react';

import { parseBudgetAlertId } from '../../finance';
import { useRootNavigation } from '../../routes';
import { useServices } from '../../state';
import { parseReminderId } from '../notificationId';

function openNotification(navigation: ReturnType<typeof useRootNavigation>, id: string): void {
  const budgetAlert = parseBudgetAlertId(id);
  if (budgetAlert) {
    navigation.navigate('Budgets', budgetAlert, { pop: true });
    return;
  }
  const key = parseReminderId(id);
  switch (key?.kind) {
    case 'water':
      navigation.popTo('Tabs', { screen: 'Water' });
      break;
    case 'event':
      navigation.popTo('Tabs', { screen: 'Calendar', params: { date: key.date } });
      break;
    case 'anniversary':
    case 'dayMark':
      navigation.navigate('LoveCounter', undefined, { pop: true });
      break;
    default:
      navigation.popTo('Tabs', { screen: 'Home' });
  }
}

/** Opens the screen of a pressed notification. */
export function useNotificationRouting(): void {
  const { notifier } = useServices();
  const navigation = useRootNavigation();
  useEffect(
    () => notifier.presses.subscribe(id => openNotification(navigation, id)),
    [notifier, navigation]
  );
}
