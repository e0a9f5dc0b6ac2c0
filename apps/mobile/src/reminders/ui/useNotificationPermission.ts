import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import type { PermissionStatus } from '../../native';
import { triggerOnForeground, useServices } from '../../state';

interface NotificationPermission {
  /** Undefined until the first check has finished. */
  status: PermissionStatus | undefined;
  requestPermission: () => void;
}

/** Checks again on each return to the foreground, since the user may come from the system settings. */
export function useNotificationPermission(): NotificationPermission {
  const { lifecycle, notifier } = useServices();
  const { data: status, refetch } = useQuery({
    queryKey: ['notificationPermission'],
    queryFn: () => notifier.permission(),
  });
  useEffect(() => triggerOnForeground({ lifecycle })(() => void refetch()), [lifecycle, refetch]);
  return {
    status,
    requestPermission: () => void notifier.requestPermission().then(() => refetch()),
  };
}
