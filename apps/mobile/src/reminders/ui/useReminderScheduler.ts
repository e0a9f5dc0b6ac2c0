import { useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../i18n';
import { useSession, type BackgroundTask } from '../../state';
import { createReminderScheduler } from '../scheduler';
import { useNotificationPermission } from './useNotificationPermission';

/** Runs one scheduler per session, so that two plans are never applied at the same time. */
export function useReminderScheduler(): void {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const session = useSession();
  const { status } = useNotificationPermission();
  const getLocalization = useEffectEvent(() => ({ t, formatters }));
  const schedulerRef = useRef<BackgroundTask>(null);

  useEffect(() => schedulerRef.current?.requestRun(), [t, formatters, status]);
  useEffect(() => {
    schedulerRef.current = createReminderScheduler(session, () => getLocalization());
    return schedulerRef.current.start(session.taskErrors.emit);
  }, [session]);
}
