import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { readChatContext } from '../actions';
import { useLanguage } from '../i18n';
import { createBackgroundTask, triggerOnEvent, triggerOnReconnect, useSession } from '../state';
import { processNextScan } from './queue';
import { deleteObsoleteScans } from './scans';

/** The queue, and the tables of the cached account. */
const TRIGGER_TABLES = ['scan', 'localValue', 'pendingRevocation'];

/** Scans the queued photos one at a time: the commit of each result triggers the next run. */
export function useScanQueue(): void {
  const session = useSession();
  const { t } = useTranslation();
  const language = useLanguage();
  const readContext = useEffectEvent(() => readChatContext(session, { language, t }));

  useEffect(() => {
    const { store, taskErrors } = session;
    store.runTransaction(({ db }) => deleteObsoleteScans(db)).catch(taskErrors.emit);
    return createBackgroundTask(
      signal => processNextScan({ ...session, readContext: () => readContext() }, signal),
      [
        triggerOnReconnect(session),
        triggerOnEvent(store.commits, ({ tables }) =>
          TRIGGER_TABLES.some(table => tables.has(table))
        ),
      ]
    ).start(taskErrors.emit);
  }, [session]);
}
