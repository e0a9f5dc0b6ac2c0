import { LANGUAGES, PERSONALITIES, type Payload } from '@homnay/contracts';
import { ListGroup, ListRow } from '@homnay/design';
import { Coins, Languages, Smile } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDisclosure, useSaveMutation } from '../../components';
import { CurrencySheet } from '../../forms';
import { LANGUAGE_NAMES, useChangeLanguage, useFormatters, useLanguage } from '../../i18n';
import { saveProfile, useProfile } from '../../profile';
import { useSession } from '../../state';
import { OptionRow } from './OptionRow';

export function PreferenceSettings(): ReactElement {
  const { t } = useTranslation();
  const { formatCurrencyName } = useFormatters();
  const { store } = useSession();
  const profile = useProfile();
  const currentLanguage = useLanguage();
  const changeLanguage = useChangeLanguage();
  const currencySheet = useDisclosure();
  const { mutate: updateProfile } = useSaveMutation(async (fields: Partial<Payload<'profile'>>) => {
    if (fields.language) await changeLanguage(fields.language);
    await saveProfile(store, { ...profile, ...fields });
  });

  return (
    <>
      <ListGroup title={t('settings.groups.preferences')}>
        <OptionRow
          icon={Smile}
          title={t('settings.personality')}
          options={PERSONALITIES.map(value => ({
            value,
            label: t(`settings.personalities.${value}`),
            description: t(`assistant.${value}.actionsDone`),
          }))}
          value={profile.personality}
          onSelect={personality => updateProfile({ personality })}
        />
        <OptionRow
          icon={Languages}
          title={t('settings.language')}
          options={LANGUAGES.map(value => ({ value, label: LANGUAGE_NAMES[value] }))}
          value={currentLanguage}
          onSelect={language => updateProfile({ language })}
        />
        <ListRow
          icon={Coins}
          title={t('profile.baseCurrency')}
          subtitle={formatCurrencyName(profile.baseCurrency)}
          chevron
          onPress={currencySheet.open}
        />
      </ListGroup>
      <CurrencySheet
        {...currencySheet.overlayProps}
        title={t('profile.baseCurrency')}
        value={profile.baseCurrency}
        onSelect={baseCurrency => updateProfile({ baseCurrency })}
      />
    </>
  );
}
