import type { Payload } from '@homnay/contracts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSaveMutation } from '../components';
import { EditorScreen } from '../forms';
import { saveProfile, useProfile } from '../profile';
import { ProfileFields, useProfileForm } from '../profile/ui';
import { useSession } from '../state';

export function ProfileEditorScreen(): ReactElement {
  const { t } = useTranslation();
  const { store } = useSession();
  const form = useProfileForm(useProfile());
  const { mutate, status } = useSaveMutation((profile: Payload<'profile'>) =>
    saveProfile(store, profile)
  );
  return (
    <EditorScreen title={t('settings.profile')} form={form} status={status} onSubmit={mutate}>
      <ProfileFields control={form.control} />
    </EditorScreen>
  );
}
