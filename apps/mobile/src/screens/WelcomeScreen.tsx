import { LANGUAGES } from '@homnay/contracts';
import { Button, Column, IconTile, RadioGroup, Row, Screen, spacing, Text } from '@homnay/design';
import { Calendar, Droplet, Heart, ScanLine } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { LANGUAGE_NAMES, useChangeLanguage, useLanguage } from '../i18n';
import { useLinkVerification } from '../onboarding';
import { SessionEndNotice, SignInError } from '../onboarding/ui';
import type { SignInScreenProps } from '../routes';

export function WelcomeScreen({ navigation }: SignInScreenProps<'Welcome'>): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const changeLanguage = useChangeLanguage();
  const verification = useLinkVerification();
  return (
    <Screen
      title={t('onboarding.welcome.title')}
      footer={
        <>
          <Text variant="caption" tone="muted" align="center">
            {t('onboarding.welcome.free')}
          </Text>
          <Button
            label={t('common.continue')}
            onPress={() => navigation.navigate('SignIn', { email: '' })}
          />
        </>
      }
    >
      <SessionEndNotice />
      <SignInError mutation={verification} />
      <Column gap="lg" justify="center" style={styles.introduction}>
        <Row gap="sm">
          <IconTile icon={ScanLine} size="lg" tone="success" />
          <IconTile icon={Droplet} size="lg" />
          <IconTile icon={Calendar} size="lg" tone="warning" />
          <IconTile icon={Heart} size="lg" tone="danger" />
        </Row>
        <Text variant="display">{t('onboarding.welcome.headline')}</Text>
        <Text variant="bodyLarge" tone="muted">
          {t('onboarding.welcome.tagline')}
        </Text>
      </Column>
      <RadioGroup
        label={t('onboarding.welcome.language')}
        options={LANGUAGES.map(value => ({ value, label: LANGUAGE_NAMES[value] }))}
        value={language}
        onChange={selectedLanguage => void changeLanguage(selectedLanguage)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { flexGrow: 1, paddingVertical: spacing.lg },
});
