import { ConfirmDialog } from '@homnay/design';
import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

interface UnsavedChangesGuardProps {
  hasUnsavedChanges: boolean;
}

/** Asks before a Back button or gesture removes the screen. */
export function UnsavedChangesGuard({ hasUnsavedChanges }: UnsavedChangesGuardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasUnsavedChanges, ({ data }) => setBlockedAction(data.action));

  return (
    <ConfirmDialog
      visible={blockedAction !== null}
      title={t('common.unsavedChanges.title')}
      message={t('common.unsavedChanges.message')}
      confirmLabel={t('common.unsavedChanges.discard')}
      cancelLabel={t('common.unsavedChanges.keepEditing')}
      destructive
      onClose={() => setBlockedAction(null)}
      onConfirm={() => {
        if (blockedAction) navigation.dispatch(blockedAction);
      }}
    />
  );
}
