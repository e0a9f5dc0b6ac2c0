import type { Change } from '@homnay/contracts';
import { IconButton, ListRow } from '@homnay/design';
import { CloudAlert, CloudCheck, CloudUpload, RefreshCw } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryContent, useSaveMutation } from '../../components';
import { useFormatters } from '../../i18n';
import { PhotoThumbnail } from '../../media/ui';
import { useIsOnline, useObservable, useSession, useStoreQuery } from '../../state';
import {
  hasSkippedChanges,
  readSyncBacklog,
  requeueRejectedItems,
  useSyncEngine,
  type SyncBacklog,
} from '../../sync';

function RejectedChangeRow({ entity, payload }: Change): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const labels: string[] = [t(`settings.entities.${entity}`)];
  if (payload && 'title' in payload) labels.push(payload.title);
  if (payload && 'name' in payload && payload.name !== null) labels.push(payload.name);
  if (payload && 'date' in payload) labels.push(formatDate(payload.date));
  return (
    <ListRow
      icon={CloudAlert}
      iconTone="danger"
      title={labels.join(' · ')}
      subtitle={t('settings.sync.rejected')}
    />
  );
}

function BacklogRows({
  unsyncedCount,
  rejectedChanges,
  rejectedMediaUrls,
}: SyncBacklog): ReactElement {
  const { t } = useTranslation();
  const { store } = useSession();
  const isOnline = useIsOnline();
  const { recordTask, photoTask } = useSyncEngine();
  const taskStatuses = [useObservable(recordTask.status), useObservable(photoTask.status)];
  const { data: isOutdated } = useStoreQuery(['hasSkippedChanges'], hasSkippedChanges);
  const retry = useSaveMutation(async () => {
    await requeueRejectedItems(store);
    recordTask.requestRun();
    photoTask.requestRun();
  });

  const status = isOnline ? taskStatuses.find(taskStatus => taskStatus !== 'idle') : 'offline';
  const notices = [
    unsyncedCount > 0 && t('settings.sync.pending', { count: unsyncedCount }),
    status && t(`settings.sync.${status}`),
    isOutdated && t('settings.sync.outdated'),
  ].filter(Boolean);

  return (
    <>
      <ListRow
        icon={notices.length > 0 ? CloudUpload : CloudCheck}
        title={t('settings.sync.title')}
        subtitle={notices.join('\n') || t('settings.sync.synced')}
        trailing={
          <IconButton
            icon={RefreshCw}
            iconSize="md"
            label={t('settings.sync.now')}
            disabled={!isOnline}
            onPress={() => retry.mutate()}
          />
        }
      />
      {rejectedChanges.map(change => (
        <RejectedChangeRow key={`${change.entity}:${change.id}`} {...change} />
      ))}
      {rejectedMediaUrls.map(mediaUrl => (
        <ListRow
          key={mediaUrl}
          icon={CloudAlert}
          iconTone="danger"
          title={t('common.photos.title')}
          subtitle={t('settings.sync.rejected')}
          trailing={<PhotoThumbnail mediaUrl={mediaUrl} size={44} />}
        />
      ))}
    </>
  );
}

export function SyncStatus(): ReactElement {
  const query = useStoreQuery(['syncBacklog'], readSyncBacklog);
  return (
    <QueryContent query={query} skeletonRowCount={1}>
      {backlog => <BacklogRows {...backlog} />}
    </QueryContent>
  );
}
