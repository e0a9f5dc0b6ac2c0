import type { Consent } from '@homnay/contracts';
import { SwitchRow } from '@homnay/design';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSaveMutation } from '../../components';
import { useSession } from '../../state';
import { setConsent } from '../account';
import { useAccount } from '../contexts';

interface ConsentSwitchProps {
  consent: Consent;
}

export function ConsentSwitch({ consent }: ConsentSwitchProps): ReactElement {
  const { t } = useTranslation();
  const session = useSession();
  const { consents } = useAccount();
  const mutation = useSaveMutation((isGranted: boolean) => setConsent(session, consent, isGranted));
  return (
    <SwitchRow
      label={t(`profile.consents.${consent}.title`)}
      description={t(`profile.consents.${consent}.description`)}
      value={mutation.isPending ? mutation.variables : consents[consent]}
      disabled={mutation.isPending}
      onChange={mutation.mutate}
    />
  );
}
